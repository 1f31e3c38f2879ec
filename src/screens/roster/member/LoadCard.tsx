// A member's whole race: the totals, and the profile of each leg.
import { useTranslation } from 'react-i18next';
import { HillFacts } from '@/components/course/HillFacts';
import { LegProfiles, SketchNote } from '@/components/roster/LegProfiles';
import { Card, IconDisc, Row, Stack, Text } from '@/components/ui';
import type { Member } from '@/domain/entities';
import { useClampedTeam } from '@/hooks/useClampedTeam';
import { useFormat } from '@/hooks/useFormat';
import { describeLegNumbers } from '@/i18n/roster';
import { isPlannedNightLeg } from '@/projection/runningOrder/slots';
import { getWorkload } from '@/projection/workload';
import { getVanTone } from '@/theme';
import { WorkloadFacts } from '../WorkloadFacts';

export function LoadCard({ member }: { member: Member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useClampedTeam();
  const workload = getWorkload(team, member.id);
  const { legs, distanceKm, gainM, lossM } = workload;

  if (legs.length === 0)
    return (
      <Card raised>
        <Row gap="md">
          <IconDisc
            icon={member.isDriver ? 'steering' : 'run'}
            tone={member.isDriver ? 'info' : 'accent'}
            size={48}
          />
          <Text tone="secondary" grow>
            {t(member.isDriver ? 'roster.member.driverHint' : 'roster.member.noLegs')}
          </Text>
        </Row>
      </Card>
    );

  return (
    <Card raised gap="md">
      <Row wrap justify="space-between">
        <Stack gap="none">
          <Text variant="fieldName" tone="secondary">
            {describeLegNumbers(legs, format)}
          </Text>
          <Row align="baseline">
            <Text variant="display" tone="primary">
              {format.distance(distanceKm || null, { bare: true })}
            </Text>
            <Text variant="subheading" tone="secondary">
              {format.unit.distance}
            </Text>
          </Row>
        </Stack>
        <Stack gap="xs">
          <HillFacts gainM={gainM} lossM={lossM} />
        </Stack>
      </Row>
      <LegProfiles
        legs={legs}
        tone={getVanTone(member.van)}
        isNight={({ number }) => isPlannedNightLeg(team, number)}
      />
      <WorkloadFacts workload={workload} show={['longestTurn', 'rest']} />
      <SketchNote legs={legs} />
    </Card>
  );
}
