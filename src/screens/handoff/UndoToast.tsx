import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button, Icon, Row, Text } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import { radius, space, useTheme } from '@/theme';
import type { Tap } from './useRecorder';

/** Sits just above the big button and in its dark colours, where an ordinary notice would dazzle. */
export function UndoToast({ tap, onUndo }: { tap: Tap; onUndo(): unknown }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { short: exchange } = useExchangeText(tap.exchangeNumber);
  const text = t('handoff.saved', { exchange, time: useFormat().clock(tap.at, { seconds: true }) });
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);
  return (
    <Row
      role="status"
      gap="sm"
      style={[styles.toast, { backgroundColor: colors.inset, borderColor: colors.outline }]}
    >
      <Icon name="check-circle" size={24} tone="success" />
      <Text variant="strong" grow>
        {text}
      </Text>
      <Button label={t('storage.undo')} variant="outline" tone="text" haptic="commit" onPress={onUndo} />
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginTop: space.sm,
    padding: space.sm,
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.xl,
  },
});
