// What a card says about a leg in the preview of an import.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fact, Facts, Row, Stack, Text } from '@/components/ui';
import type { Leg } from '@/domain/entities';
import { useFormat } from '@/hooks/useFormat';
import { joinWithDots } from '@/i18n/roster';
import { ElevationProfile } from '../course/ElevationProfile';

interface Props {
  leg: Pick<Leg, 'number' | 'distanceKm'> &
    Partial<Pick<Leg, 'name' | 'closesAt' | 'gainM' | 'lossM' | 'profile' | 'driveMin' | 'note'>>;
  from?: string;
  to?: string;
}

function Place({ side, name }: { side: 'from' | 'to'; name?: string }) {
  const { t } = useTranslation();
  if (!name) return null;
  return (
    <Row align="baseline">
      <Text variant="small" tone="secondary" style={styles.side}>
        {t(`course.card.${side}`)}
      </Text>
      <Text variant={side === 'to' ? 'strong' : 'body'} tone={side === 'to' ? 'text' : 'secondary'} grow>
        {name}
      </Text>
    </Row>
  );
}

export function LegSummary({ leg, from, to }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { number, name, closesAt, distanceKm, gainM, lossM, profile, driveMin, note } = leg;
  const hasFacts = (gainM ?? lossM ?? driveMin ?? closesAt) !== undefined;
  return (
    <>
      <Row>
        <Text variant="subheading" grow>
          {joinWithDots(t('course.leg', { number }), name)}
        </Text>
        <Text variant="heading" tone={distanceKm === null ? 'faint' : 'primary'}>
          {format.distance(distanceKm, { bare: true })}
          <Text variant="small" tone="secondary">{` ${format.unit.distance}`}</Text>
        </Text>
      </Row>
      {!!(from || to) && (
        <Stack gap="none">
          <Place side="from" name={from} />
          <Place side="to" name={to} />
        </Stack>
      )}
      {!!profile && distanceKm !== null && (
        <ElevationProfile sketch heightsM={profile} distanceKm={distanceKm} />
      )}
      {hasFacts && (
        <Facts>
          {gainM !== undefined && (
            <Fact icon="trending-up" text={t('course.card.gain', { height: format.height(gainM) })} />
          )}
          {lossM !== undefined && (
            <Fact icon="trending-down" text={t('course.card.loss', { height: format.height(lossM) })} />
          )}
          {driveMin !== undefined && (
            <Fact icon="van-passenger" text={t('course.card.drive', { minutes: driveMin })} />
          )}
          {!!closesAt && (
            <Fact
              icon="clock-alert-outline"
              text={t('imports.preview.closes', { time: format.clock(closesAt, { weekday: true }) })}
            />
          )}
        </Facts>
      )}
      {!!note && <Fact icon="note-text-outline" tone="accent" text={note} />}
    </>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: 32 },
});
