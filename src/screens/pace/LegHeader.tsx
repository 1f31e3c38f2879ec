// Which leg this is, who runs it and over what, with a way to the legs either side.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { HeroBar } from '@/components/pace/HeroBar';
import { Fact, Facts, IconButton, Text } from '@/components/ui';
import { legTempC } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useTeam } from '@/hooks/useTeam';
import { dotted } from '@/i18n/roster';
import type { ScheduledLeg } from '@/projection';
import { StaleForecastTag } from './ForecastNotes';
import { runnerName } from './legLook';

export function LegHeader({ row: { leg, runner, isNight } }: { row: ScheduledLeg }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { legs } = useTeam();
  const tempC = legTempC(leg);
  function turnTo(number: number) {
    const legId = legs[number - 1]?.id;
    return { disabled: !legId, onPress: () => legId && navigation.navigate('LegBreakdown', { legId }) };
  }
  return (
    <>
      <HeroBar title={t('pace.why.title')}>
        <IconButton icon="chevron-left" label={t('pace.why.previous')} {...turnTo(leg.number - 1)} />
        <IconButton icon="chevron-right" label={t('pace.why.next')} {...turnTo(leg.number + 1)} />
      </HeroBar>
      <Text variant="title">{t('pace.leg', { number: leg.number })}</Text>
      <Text variant="subheading">
        {leg.skipped
          ? t('pace.skipped')
          : dotted(runnerName(runner, format), runner && format.van(runner.van))}
      </Text>
      <Facts>
        <Fact icon="map-marker-distance" text={format.distance(leg.distanceKm)} />
        <Fact icon="trending-up" text={`+${format.height(leg.gainM)}`} />
        <Fact icon="trending-down" text={`−${format.height(leg.lossM)}`} />
        {tempC !== null && <Fact icon="thermometer" text={format.temperature(tempC)} />}
        {isNight && <Fact icon="weather-night" text={t('pace.night')} />}
      </Facts>
      <StaleForecastTag legs={[leg]} />
    </>
  );
}
