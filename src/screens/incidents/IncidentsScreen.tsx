import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getLegOption, getMemberOption } from '@/components/roster/options';
import { DetailScreen, ListGroup, ListRow, PickerSheet, Section, Text } from '@/components/ui';
import { canAdjustLeg } from '@/domain/incidents/adjustments';
import { listUnrunLegs } from '@/domain/incidents/runnerOut';
import { getRaceStatus, getLegRunner } from '@/domain/race';
import { can } from '@/domain/roles';
import { useFormat } from '@/hooks/useFormat';
import { useMe, useTeam } from '@/hooks/useTeam';
import { catalogue, groupTones, type Incident } from './catalogue';
import { InEffect } from './InEffect';
import { EmptyIncident } from './IncidentFrame';
import { useLegsAhead, useOpenedAt } from './useIncidentTeam';

export function IncidentsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const me = useMe();
  const ahead = useLegsAhead();
  const status = getRaceStatus(team, useOpenedAt());
  const [asking, setAsking] = useState<'RunnerOut' | 'LegPace' | null>(null);
  if (team.legs.length === 0) return <EmptyIncident title={t('incidents.title')} lacking="course" />;

  const legs = ahead.filter((leg) => canAdjustLeg(team, me, leg, 'paceSecPerKm'));
  // Whoever is running now comes first.
  const runners = [...new Set(legs.flatMap((leg) => getLegRunner(team, leg) ?? []))];
  const isMoot: Partial<Record<Incident, boolean>> = {
    RunnerOut: runners.length === 0,
    LegPace: legs.length === 0,
    FixTime: status === 'planning',
  };
  const offered = (Object.keys(catalogue) as Incident[]).filter(
    (incident) => can(me.role, catalogue[incident].needs) && !isMoot[incident],
  );
  const groups = [...new Set(offered.map((incident) => catalogue[incident].group))];
  const open = (incident: Incident) =>
    incident === 'RunnerOut' || incident === 'LegPace' ? setAsking(incident) : navigation.navigate(incident);

  return (
    <DetailScreen title={t('incidents.title')}>
      <Text tone="secondary">{t('incidents.intro')}</Text>
      <InEffect />
      {groups.map((group) => (
        <Section key={group} title={t(`incidents.groups.${group}`)}>
          <ListGroup>
            {offered
              .filter((incident) => catalogue[incident].group === group)
              .map((incident) => (
                <ListRow
                  key={incident}
                  icon={catalogue[incident].icon}
                  tone={groupTones[group]}
                  title={t(`incidents.${incident}.title`)}
                  detail={t(`incidents.${incident}.detail`)}
                  onPress={() => open(incident)}
                />
              ))}
          </ListGroup>
        </Section>
      ))}
      {me.role !== 'captain' && <Text tone="secondary">{t(`incidents.forOthers.${me.role}`)}</Text>}
      {asking === 'RunnerOut' && (
        <PickerSheet
          title={t('incidents.RunnerOut.pick')}
          options={runners.map((runner) =>
            getMemberOption(team, runner, format, listUnrunLegs(team, runner.id)),
          )}
          onPick={(memberId) => navigation.navigate('RunnerOut', { memberId })}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'LegPace' && (
        <PickerSheet
          title={t('incidents.LegPace.pick')}
          options={legs.map((leg) => getLegOption(team, leg, format))}
          onPick={(legId) => navigation.navigate('LegPace', { legId })}
          onClose={() => setAsking(null)}
        />
      )}
    </DetailScreen>
  );
}
