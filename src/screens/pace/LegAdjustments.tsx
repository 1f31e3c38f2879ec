// The ways to overrule a leg's projection, for whoever may edit its runner's fitness.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, SwitchRow } from '@/components/ui';
import { buildAdjustPatches } from '@/domain/incidents/adjustments';
import { canEditFitness } from '@/domain/roles';
import { useProjection } from '@/hooks/useProjection';
import { useMe, useSave, useTeam } from '@/hooks/useTeam';
import type { ScheduledLeg } from '@/raceDay/schedule';

export function LegAdjustments({ row: { leg, runner, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSave();
  const team = useTeam();
  const me = useMe();
  const { reached } = useProjection();
  if (!runner || !canEditFitness(team, me, runner.id)) return null;

  const { formUse } = times;
  const count = (counts: boolean) =>
    save(
      buildAdjustPatches(leg, 'outOfForm', !counts),
      t(counts ? 'pace.why.countedAgain' : 'pace.why.leftOut', { number: leg.number }),
    );
  return (
    <Section title={t('pace.why.adjust')}>
      <ListGroup>
        {(formUse === 'counted' || formUse === 'leftOut') && (
          <SwitchRow
            icon="heart-pulse"
            title={t('pace.why.countForm')}
            detail={t(`pace.why.formUse.${formUse}`)}
            value={formUse === 'counted'}
            onChange={count}
          />
        )}
        {leg.number > reached && (
          <ListRow
            icon="speedometer-slow"
            title={t(leg.paceSecPerKm === null ? 'pace.why.editPace' : 'pace.why.changePace')}
            detail={t('pace.why.editPaceDetail')}
            onPress={() => navigation.navigate('LegPace', { legId: leg.id })}
          />
        )}
        <ListRow
          icon="timer-outline"
          title={t('pace.why.editFitness')}
          onPress={() => navigation.navigate('Fitness', { memberId: runner.id })}
        />
      </ListGroup>
    </Section>
  );
}
