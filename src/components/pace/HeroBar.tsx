// The first line of a green header that covers the tabs: the way back, the screen's name and its small buttons.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '@/components/ui';
import { space } from '@/theme';

export function HeroBar({ title, children }: { title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="xs" style={styles.bar}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={navigation.goBack} />
      <Text role="heading" variant="subheading" grow>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { marginHorizontal: -space.md } });
