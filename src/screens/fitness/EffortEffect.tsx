// What the effort being typed would do to the runner's coming legs and the team's finish.
import { useTranslation } from 'react-i18next';
import { Banner, ListGroup, ListRow, Section, Stack, Text, TextDisc } from '@/components/ui';
import { runProblem } from '@/domain/effort';
import type { Member } from '@/domain/entities';
import { listLegsToRun } from '@/domain/roster/assignments';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { SECOND_MS } from '@/lib/time';
import { projectTeam, projectWithEffort, type RecentEffort } from '@/projection';
import { getVanTone } from '@/theme';
import { getVarianceTone } from '../pace/legLook';

const change = (before: number | null = null, after: number | null = null) =>
  before === null || after === null ? 0 : after - before;

function Outcome({ text, changeSec }: { text: string; changeSec: number }) {
  const format = useFormat();
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="strong">{text}</Text>
      {Math.round(changeSec) !== 0 && (
        <Text variant="smallStrong" tone={getVarianceTone(changeSec)}>
          {format.variance(changeSec)}
        </Text>
      )}
    </Stack>
  );
}

export function EffortEffect({ runner, typed }: { runner: Member; typed: RecentEffort | null }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useClampedTeam();
  const before = projectTeam(team);
  const after = typed && !runProblem(typed) ? projectWithEffort(team, runner.id, typed) : before;
  const coming = listLegsToRun(team).filter((leg) => leg.runnerId === runner.id);
  // Form offsets a change of effort only while its factor is within its bounds.
  const isFormClamped = [before, after].some(({ forms }) => {
    const form = forms.get(runner.id);
    return form?.factor !== form?.meanRatio;
  });

  return (
    <Section title={t('fitness.legs')}>
      {coming.length > 0 && before.forms.has(runner.id) && (
        <Banner text={t(isFormClamped ? 'fitness.formAtLimit' : 'fitness.alreadyRun')} />
      )}
      {coming.length === 0 ? (
        <Text tone="secondary">{t('fitness.noLegs')}</Text>
      ) : (
        <ListGroup>
          {coming.map(({ id, number, distanceKm: legKm }) => {
            const { bestSec, bestPaceSecPerKm } = after.legs[number - 1] ?? {};
            return (
              <ListRow
                key={id}
                left={<TextDisc text={`${number}`} tone={getVanTone(runner.van)} size={36} square />}
                title={t('pace.leg', { number })}
                detail={t('fitness.legDetail', {
                  distance: format.distance(legKm),
                  pace: format.pace(bestPaceSecPerKm),
                })}
                right={
                  <Outcome
                    text={format.elapsed(bestSec && Math.round(bestSec))}
                    changeSec={change(before.legs[number - 1]?.bestSec, bestSec)}
                  />
                }
              />
            );
          })}
          <ListRow
            icon="flag-checkered"
            title={t('fitness.finish')}
            right={
              <Outcome
                text={format.clock(after.finish?.bestArrivalAt, { weekday: true })}
                changeSec={change(before.finish?.bestArrivalAt, after.finish?.bestArrivalAt) / SECOND_MS}
              />
            }
          />
        </ListGroup>
      )}
    </Section>
  );
}
