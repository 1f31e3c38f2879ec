// What the effort being typed would do: its pace, the runner's coming legs and the team's finish.
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  IconDisc,
  ListGroup,
  ListRow,
  Row,
  Section,
  Stack,
  Text,
  TextDisc,
} from '@/components/ui';
import { runProblem } from '@/domain/effort';
import type { Member } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { useProjection } from '@/hooks/useProjection';
import { useTeam } from '@/hooks/useTeam';
import { SECOND_MS } from '@/lib/time';
import { projectWithEffort } from '@/projection';
import { vanTone } from '@/theme';
import { varianceTone } from '../pace/legLook';

const change = (before: number | null = null, after: number | null = null) =>
  before === null || after === null ? 0 : after - before;

function Outcome({ text, changeSec }: { text: string; changeSec: number }) {
  const format = useFormat();
  return (
    <Stack gap="none" align="flex-end">
      <Text variant="strong">{text}</Text>
      {Math.round(changeSec) !== 0 && (
        <Text variant="smallStrong" tone={varianceTone(changeSec)}>
          {format.variance(changeSec)}
        </Text>
      )}
    </Stack>
  );
}

function PaceCard({ secPerKm, isAllowed }: { secPerKm: number | null; isAllowed: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = isAllowed ? 'primary' : 'secondary';
  return (
    <Card raised>
      <Row accessible gap="lg">
        <IconDisc icon="speedometer" tone={tone} size={60} />
        {secPerKm === null ? (
          <Text tone="secondary" grow>
            {t('fitness.waiting')}
          </Text>
        ) : (
          <Stack gap="none" grow>
            <Text variant="fieldName" tone="secondary">
              {t('fitness.pace')}
            </Text>
            <Text variant="display" tone={tone} testID="effort-pace">
              {format.pace(secPerKm)}
            </Text>
          </Stack>
        )}
      </Row>
    </Card>
  );
}

interface Props {
  runner: Member;
  /** Either may be blank or unreadable. */
  distanceKm?: number | null;
  durationSec?: number | null;
}

export function EffortEffect({ runner, distanceKm, durationSec }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const before = useProjection();
  const typed = distanceKm && durationSec ? { distanceKm, durationSec } : null;
  const isAllowed = typed !== null && !runProblem(typed);
  const after = isAllowed ? projectWithEffort(team, runner.id, typed) : before;
  const coming = team.legs.slice(before.reached).filter((leg) => leg.runnerId === runner.id && !leg.skipped);

  return (
    <>
      <PaceCard secPerKm={typed && typed.durationSec / typed.distanceKm} isAllowed={isAllowed} />
      <Section title={t('fitness.legs')}>
        {coming.length === 0 ? (
          <Text tone="secondary">{t('fitness.noLegs')}</Text>
        ) : (
          <ListGroup>
            {coming.map(({ id, number, distanceKm: legKm }) => {
              const { bestSec, bestPaceSecPerKm } = after.legs[number - 1] ?? {};
              return (
                <ListRow
                  key={id}
                  left={<TextDisc text={`${number}`} tone={vanTone(runner.van)} size={36} square />}
                  title={t('pace.leg', { number })}
                  detail={t('fitness.legDetail', {
                    distance: format.distance(legKm),
                    pace: format.pace(bestPaceSecPerKm),
                  })}
                  right={
                    <Outcome
                      text={format.duration(bestSec)}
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
        {coming.length > 0 && before.forms.has(runner.id) && <Banner text={t('fitness.alreadyRun')} />}
      </Section>
    </>
  );
}
