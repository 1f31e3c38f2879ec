// Which leg this is, who runs it and over what, with a way to the legs either side.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HillFacts } from '@/components/course/HillFacts';
import { HeroBar } from '@/components/pace/HeroBar';
import { getNameVariant } from '@/components/roster/nameVariant';
import { Fact, Facts, IconButton, Text } from '@/components/ui';
import { getStartingRunner, getLegTempC } from '@/domain/race';
import { hasTwoVans } from '@/domain/roster/vans';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { joinWithDots } from '@/i18n/roster';
import type { ScheduledLeg } from '@/raceDay/schedule';
import { StaleForecastTag } from './ForecastNotes';
import { getRunnerName } from './legLook';

export function LegHeader({ row: { leg, runner, times } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const team = useTeam();
  const { legs } = team;
  const name = getRunnerName(runner, format);
  const runners = leg.firstRunnerKm
    ? t('pace.why.sharedBy', { first: getRunnerName(getStartingRunner(team, leg), format), second: name })
    : name;
  const title = leg.skipped ? t('pace.skipped') : runners;
  const subtitle = joinWithDots(
    leg.name,
    !leg.skipped && hasTwoVans(team) && runner && format.van(runner.van),
  );
  const tempC = getLegTempC(leg);
  function turnTo(number: number) {
    const legId = legs[number - 1]?.id;
    return { disabled: !legId, onPress: () => legId && navigation.navigate('LegBreakdown', { legId }) };
  }
  return (
    <>
      <HeroBar title={t('race.header.leg', { number: leg.number, total: legs.length })}>
        <IconButton icon="chevron-left" label={t('pace.why.previous')} {...turnTo(leg.number - 1)} />
        <IconButton icon="chevron-right" label={t('pace.why.next')} {...turnTo(leg.number + 1)} />
      </HeroBar>
      <Text variant={getNameVariant(title)}>{title}</Text>
      {!!subtitle && <Text variant="subheading">{subtitle}</Text>}
      <Facts>
        <Fact icon="map-marker-distance" text={format.distance(leg.distanceKm)} />
        <HillFacts gainM={leg.gainM} lossM={leg.lossM} />
        {times.actualArrivalAt === null && times.bestSec !== null && (
          <Fact icon="timer-outline" text={t('pace.why.about', { span: format.span(times.bestSec) })} />
        )}
        {tempC !== null && <Fact icon="thermometer" text={format.temperature(tempC)} />}
      </Facts>
      <StaleForecastTag legs={[leg]} />
    </>
  );
}
