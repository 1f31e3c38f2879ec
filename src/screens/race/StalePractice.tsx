// The practice race keeps real time, so whoever comes back to it hours later finds every runner overdue.
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components/ui';
import { useStores } from '@/hooks/useStores';
import { useIsPractice } from '@/hooks/useTeam';
import { HOUR_MS } from '@/lib/time';
import { useConfirmReset } from './useConfirmReset';
import type { RaceNow } from './useRaceNow';

const STALE_MS = 3 * HOUR_MS;

export function StalePractice({ now, news }: RaceNow) {
  const { t } = useTranslation();
  const { practice } = useStores();
  const confirmReset = useConfirmReset();
  if (!useIsPractice() || now - (news?.lastNewsAt ?? now) < STALE_MS) return null;
  return (
    <Card raised>
      <Text variant="subheading">{t('practice.stale')}</Text>
      <Button
        label={t('practice.reset.title')}
        variant="tonal"
        onPress={async () => (await confirmReset()) && practice.reset()}
      />
    </Card>
  );
}
