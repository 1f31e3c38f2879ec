import { useTranslation } from 'react-i18next';
import { Button, Row, Text } from '@/components/ui';
import { useExchangeText } from '@/hooks/useExchangeText';
import { useFormat } from '@/hooks/useFormat';
import type { Tap } from './useRecorder';

/** Says why the last tap looks misfiled, without standing in the way of the next one. */
export function TapDoubt({ tap, onMove }: { tap: Tap; onMove(): void }) {
  const { t } = useTranslation();
  const words = { exchange: useExchangeText(tap.exchangeNumber).short, time: useFormat().clock(tap.at) };
  if (!tap.doubt) return null;
  return (
    <Row justify="center">
      <Text variant="small" tone="warning">
        {t(`handoff.doubt.${tap.doubt}`, words)}
      </Text>
      <Button
        label={t('handoff.doubt.move')}
        size="small"
        variant="outline"
        tone="warning"
        onPress={onMove}
      />
    </Row>
  );
}
