import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { legOption, memberOption } from '@/components/roster/options';
import { DetailScreen, ListGroup, ListRow, PickerSheet, Section, Text } from '@/components/ui';
import { canAdjustLeg } from '@/domain/mishaps/adjustments';
import { legsLeftFor } from '@/domain/mishaps/runnerOut';
import { raceStatus, runnerOf } from '@/domain/race';
import { can } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { catalogue, groupTones, type Mishap } from './catalogue';
import { InEffect } from './InEffect';
import { NothingToMend } from './MishapFrame';
import { useLegsAhead, useOpenedAt } from './useRemedyTeam';

export function MishapsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const ahead = useLegsAhead();
  const status = raceStatus(team, useOpenedAt());
  const [asking, setAsking] = useState<'RunnerOut' | 'LegPace' | null>(null);
  if (team.legs.length === 0) return <NothingToMend title={t('mishaps.title')} lacking="course" />;

  const legs = ahead.filter((leg) => canAdjustLeg(team, me, leg, 'paceSecPerKm'));
  // Whoever is running now comes first.
  const runners = [...new Set(legs.flatMap((leg) => runnerOf(team, leg) ?? []))];
  const isMoot: Partial<Record<Mishap, boolean>> = {
    RunnerOut: runners.length === 0,
    LegPace: legs.length === 0,
    LateTap: status === 'planning',
  };
  const offered = (Object.keys(catalogue) as Mishap[]).filter(
    (mishap) => can(me.role, catalogue[mishap].needs) && !isMoot[mishap],
  );
  const groups = [...new Set(offered.map((mishap) => catalogue[mishap].group))];
  const open = (mishap: Mishap) =>
    mishap === 'RunnerOut' || mishap === 'LegPace' ? setAsking(mishap) : navigation.navigate(mishap);

  return (
    <DetailScreen title={t('mishaps.title')}>
      <Text tone="secondary">{t('mishaps.intro')}</Text>
      <InEffect />
      {groups.map((group) => (
        <Section key={group} title={t(`mishaps.groups.${group}`)}>
          <ListGroup>
            {offered
              .filter((mishap) => catalogue[mishap].group === group)
              .map((mishap) => (
                <ListRow
                  key={mishap}
                  icon={catalogue[mishap].icon}
                  tone={groupTones[group]}
                  title={t(`mishaps.${mishap}.title`)}
                  detail={t(`mishaps.${mishap}.detail`)}
                  onPress={() => open(mishap)}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
      {me.role !== 'captain' && <Text tone="secondary">{t(`mishaps.forOthers.${me.role}`)}</Text>}
      {asking === 'RunnerOut' && (
        <PickerSheet
          title={t('mishaps.RunnerOut.pick')}
          options={runners.map((runner) => memberOption(team, runner, format, legsLeftFor(team, runner.id)))}
          onPick={(memberId) => navigation.navigate('RunnerOut', { memberId })}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'LegPace' && (
        <PickerSheet
          title={t('mishaps.LegPace.pick')}
          options={legs.map((leg) => legOption(team, leg, format))}
          onPick={(legId) => navigation.navigate('LegPace', { legId })}
          onClose={() => setAsking(null)}
        />
      )}
    </DetailScreen>
  );
}
