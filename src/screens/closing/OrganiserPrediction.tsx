// The team's predicted time and average pace, which organisers ask for to assign start times.
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Section, Text } from '@/components/ui';
import { courseTotals } from '@/domain/course/totals';
import type { Team } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { MINUTE_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { copyText } from '@/services/device/clipboard';
import { Figure } from '../race/Figures';

export function OrganiserPrediction({ team }: { team: Team }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { notices } = useStores();
  const { startAt, finish } = projectTeam(team);
  if (!finish?.likely || finish.actualArrivalAt !== null) return null;

  const totalMinutes = Math.round((finish.likely.at - startAt) / MINUTE_MS);
  const { distanceKm } = courseTotals(team.legs);
  // `format.span` would round two days or more to whole days.
  const time = t('format.hoursAndMinutes', {
    hours: Math.floor(totalMinutes / 60),
    minutes: totalMinutes % 60,
  });
  const pace = format.pace((totalMinutes * 60) / distanceKm);

  async function copyPrediction() {
    const distance = format.distance(distanceKm);
    const isCopied = await copyText(t('closing.organiser.text', { team: team.name, time, distance, pace }));
    const text = t(isCopied ? 'closing.organiser.copied' : 'closing.organiser.copyFailed');
    notices.getState().show({ text, isProblem: !isCopied });
  }

  return (
    <Section title={t('closing.organiser.title')}>
      <Card gap="md">
        <Row wrap>
          <Figure name={t('closing.organiser.time')} value={time} />
          <Figure name={t('closing.organiser.pace')} value={pace} />
        </Row>
        <Text variant="small" tone="secondary">
          {t('closing.organiser.basis')}
        </Text>
        <Button
          variant="tonal"
          icon="content-copy"
          label={t('closing.organiser.copy')}
          onPress={copyPrediction}
        />
      </Card>
    </Section>
  );
}
