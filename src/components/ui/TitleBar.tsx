import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { space } from '@/theme';
import { columnStyle } from './Frame';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  exit?: ReactNode;
  action?: ReactNode;
}

export function TitleBar({ title, subtitle, exit, action }: Props) {
  const hasLargeText = useHasLargeText();
  const isStacked = hasLargeText && !!action;
  const texts = (
    <>
      <Text
        role="heading"
        variant={exit ? 'heading' : 'title'}
        numberOfLines={2}
        adjustsFontSizeToFit={hasLargeText}
      >
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="small" tone="secondary" numberOfLines={2} adjustsFontSizeToFit={hasLargeText}>
          {subtitle}
        </Text>
      )}
    </>
  );
  return (
    <>
      <Row wrap={isStacked} style={[columnStyle, styles.bar, !!exit && styles.barWithExit]}>
        {exit}
        <Stack gap="none" grow>
          {!isStacked && texts}
        </Stack>
        {action}
      </Row>
      {isStacked && <View style={[columnStyle, styles.stackedTitle]}>{texts}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 64, paddingVertical: space.sm },
  barWithExit: { paddingLeft: space.sm },
  stackedTitle: { paddingBottom: space.sm },
});
