// The green header: who is running and for how long, or else when the race starts or ended.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Fact, Row, Stack, Tag, Tappable, Text } from '@/components/ui';
import { getRaceStartAt, getLegRunner } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useNow } from '@/hooks/useNow';
import { useIsPractice, useTeam } from '@/hooks/useTeam';
import { phoneZone, SECOND_MS, toWallTime } from '@/lib/time';
import { layout, radius } from '@/theme';
import { SyncBadge } from '../sync/SyncBadge';
import type { RaceNow } from './useRaceNow';

/** The longest name that fits beside the elapsed time at the full size. */
const MAX_LARGE_NAME_CHARS = 12;
const MIN_LARGE_NAME_WIDTH = 375;

function TeamName() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name } = useTeam();
  return useIsPractice() ? (
    <Tappable onPress={() => navigation.navigate('Practice')} style={styles.practice}>
      <Tag label={t('practice.title')} icon="tune-variant" tone="warning" />
    </Tappable>
  ) : (
    <Text variant="strong" tone="secondary" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );
}

function Elapsed({ startAt }: { startAt: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow(SECOND_MS);
  return (
    <>
      <Text variant="fieldName" tone="secondary">
        {t('race.header.elapsed')}
      </Text>
      <Text variant="clock" testID="elapsed">
        {format.elapsed((now - startAt) / SECOND_MS)}
      </Text>
    </>
  );
}

function Headline({ above, title, children }: { above: string; title: string; children?: ReactNode }) {
  const isNarrow = useWindowDimensions().width < MIN_LARGE_NAME_WIDTH;
  const hasLargeText = useHasLargeText();
  const sharesRow = !!children && !hasLargeText;
  const isCramped = !!children && (isNarrow || title.length > MAX_LARGE_NAME_CHARS);
  return (
    <Row gap="md" align="flex-start">
      <Stack gap="none" grow>
        <Text variant="fieldName" tone="secondary">
          {above}
        </Text>
        <Text role="heading" variant={isCramped ? 'heading' : 'title'} numberOfLines={sharesRow ? 1 : 2}>
          {title}
        </Text>
        {!!children && hasLargeText && (
          <Row wrap lineGap="none">
            {children}
          </Row>
        )}
      </Stack>
      {sharesRow && (
        <Stack gap="xs" align="flex-end">
          {children}
        </Stack>
      )}
    </Row>
  );
}

export function RaceHeader({ now, team, status, isRaceDay, position, vanStatus }: RaceNow) {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = team.race;
  const startAt = getRaceStartAt(team);
  const runner = getLegRunner(team, position?.current.leg);
  const { heldUntil = null, isStale = false } = position ?? {};
  const latestUpdateAt = isStale || vanStatus?.stop.endsRest ? (position?.latestUpdateAt ?? null) : null;
  const isPhoneElsewhere = toWallTime(now, timeZone).secondOfDay !== toWallTime(now, phoneZone()).secondOfDay;
  return (
    <>
      <Row wrap lineGap="none" justify="space-between" style={styles.top}>
        <TeamName />
        <SyncBadge />
      </Row>
      {position ? (
        <Headline
          above={t(position.isEstimate ? 'race.header.probableLeg' : 'race.header.leg', {
            number: position.current.leg.number,
            total: team.legs.length,
          })}
          title={runner ? format.name(runner) : t('race.header.noRunner')}
        >
          <Elapsed startAt={startAt} />
        </Headline>
      ) : (
        <Headline above={t(`race.header.${status}`)} title={team.race.name || team.name} />
      )}
      {status === 'planning' && isRaceDay && vanStatus && vanStatus.stop.reason !== 'start' && (
        <Fact
          icon="flag-outline"
          text={t('race.header.starts', { time: format.clock(startAt, { weekday: true }) })}
        />
      )}
      {heldUntil !== null && (
        <Fact
          icon="pause-circle-outline"
          tone="warning"
          text={t('race.header.held', { time: format.clock(heldUntil, { weekday: true }) })}
        />
      )}
      {latestUpdateAt !== null && (
        <Fact
          icon="history"
          tone={isStale ? 'warning' : 'secondary'}
          text={t('race.header.lastNews', {
            time: format.clock(latestUpdateAt, { weekday: true }),
            ago: format.ago(latestUpdateAt, now),
          })}
        />
      )}
      {isPhoneElsewhere && (
        <Fact icon="earth" text={t('race.header.raceTime', { time: format.clock(now, { weekday: true }) })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  top: { minHeight: layout.touch },
  name: { flexGrow: 1, flexBasis: 80 },
  practice: { minHeight: layout.touch, justifyContent: 'center', borderRadius: radius.sm },
});
