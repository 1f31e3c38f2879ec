import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { fonts, layout, radius, space, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputLook } from './TextField';

interface Props {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.box}>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...useInputLook()}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text, backgroundColor: colors.inset }]}
      />
      <View style={styles.icon}>
        <Icon name="magnify" />
      </View>
      {!!value && (
        <View style={styles.clear}>
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingHorizontal: layout.touch,
    borderRadius: radius.pill,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  icon: { position: 'absolute', left: space.lg, pointerEvents: 'none' },
  clear: { position: 'absolute', right: space.xs },
});
