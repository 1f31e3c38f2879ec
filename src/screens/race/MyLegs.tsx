// The user's remaining legs, with their start times.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Section, TextDisc } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useMe } from '@/hooks/useTeam';
import { joinWithDots } from '@/i18n/roster';
import { isNightLeg } from '@/projection';
import { getVanTone } from '@/theme';
import type { RaceNow } from './useRaceNow';

/** More than an ultra runner has; the pace chart lists the rest. */
const MAX_LEGS_SHOWN = 8;

export function MyLegs({ now, team, myLegs, nearLeg }: RaceNow) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { van } = useMe();
  const legs = myLegs.filter(({ plan }) => plan !== nearLeg).slice(0, MAX_LEGS_SHOWN);
  if (legs.length === 0) return null;
  return (
    <Section title={t(nearLeg ? 'race.mine.laterTitle' : 'race.mine.title')}>
      <ListGroup>
        {legs.map(({ state, plan: { leg, times, start } }) => {
          const startedKey = start.isExact ? 'started' : 'probablyStarted';
          const upcomingKey = (start.expectedAt ?? now) < now ? 'wasDue' : 'starts';
          return (
            <ListRow
              key={leg.id}
              left={<TextDisc text={`${leg.number}`} tone={getVanTone(van)} size={36} square />}
              title={t(`race.mine.${state === 'running' ? startedKey : upcomingKey}`, {
                number: leg.number,
                time: format.clock(start.expectedAt, { weekday: true }),
              })}
              detail={joinWithDots(
                leg.name,
                format.distance(leg.distanceKm),
                times.bestSec !== null && format.span(times.bestSec),
                isNightLeg(team, leg.number) && t('race.mine.dark'),
              )}
              onPress={() => navigation.navigate('LegBreakdown', { legId: leg.id })}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
