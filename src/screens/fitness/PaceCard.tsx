import { useTranslation } from 'react-i18next';
import { Card, IconDisc, Row, Stack, Text } from '@/components/ui';
import { runProblem } from '@/domain/effort';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import type { RecentEffort } from '@/projection';

export function PaceCard({ typed }: { typed: RecentEffort | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const hasLargeText = useHasLargeText();
  const tone = typed && !runProblem(typed) ? 'primary' : 'secondary';
  return (
    <Card raised>
      <Row accessible gap="lg">
        {!hasLargeText && <IconDisc icon="speedometer" tone={tone} size={60} />}
        {typed === null ? (
          <Text tone="secondary" grow>
            {t('fitness.waiting')}
          </Text>
        ) : (
          <Stack gap="none" grow>
            <Text variant="fieldName" tone="secondary">
              {t('fitness.pace')}
            </Text>
            <Text variant="display" tone={tone} testID="effort-pace">
              {format.pace(typed.durationSec / typed.distanceKm)}
            </Text>
          </Stack>
        )}
      </Row>
    </Card>
  );
}
