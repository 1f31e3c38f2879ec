import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Van } from '@/domain/entities';
import { radius, space, tint, type Tone, useTheme, getVanTone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'primary', icon }: Props) {
  const { colors } = useTheme();
  // The outer row keeps the tag as narrow as its text in a column, and leaves its alignment in a row alone.
  return (
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: tint(colors[tone]) }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <Text variant="smallStrong" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function VanTag({ van }: { van: Van }) {
  const { t } = useTranslation();
  return <Tag label={t('common.van', { van })} tone={getVanTone(van)} icon="van-passenger" />;
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
  },
});
