// The team's predicted time and average pace, which organisers ask for to assign start times.
import { useTranslation } from 'react-i18next';
import { Button, Card, Row, Section, Text } from '@/components/ui';
import { getCourseTotals } from '@/domain/course/totals';
import type { Team } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import { projectTeam } from '@/projection';
import { copyText } from '@/services/device/clipboard';
import { Figure } from '../race/Figures';

export function OrganiserPrediction({ team }: { team: Team }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { notices } = useStores();
  const { startAt, finish } = projectTeam(team);
  if (!finish?.likely || finish.arrivedAt !== null) return null;

  // `format.span` would round two days or more to whole days.
  function formatTimeTo(at: number): string {
    const totalMinutes = Math.round((at - startAt) / MINUTE_MS);
    return t('format.hoursAndMinutes', { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 });
  }

  const { from, at, to } = finish.likely;
  const { distanceKm } = getCourseTotals(team.legs);
  const time = formatTimeTo(at);
  const pace = format.pace((at - startAt) / SECOND_MS / distanceKm);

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
          {t('closing.organiser.basis', { from: formatTimeTo(from), to: formatTimeTo(to) })}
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
