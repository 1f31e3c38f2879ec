// The green header: who is running and for how long, or else when the race starts or ended.
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Fact, Row, Stack, Tag, Tappable, Text } from '@/components/ui';
import { runnerOf } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useProjection } from '@/hooks/useProjection';
import { useIsPractice, useTeam } from '@/hooks/useTeam';
import { phoneZone, SECOND_MS, toWallTime } from '@/lib/time';
import { layout, radius } from '@/theme';
import { SyncBadge } from '../sync/SyncBadge';
import type { RaceNow } from './useRaceNow';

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

function Elapsed() {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt } = useProjection();
  const now = useNow(SECOND_MS);
  return (
    <Stack gap="xs" align="flex-end">
      <Text variant="fieldName" tone="secondary">
        {t('race.header.elapsed')}
      </Text>
      <Text variant="clock" testID="elapsed">
        {format.elapsed((now - startAt) / SECOND_MS)}
      </Text>
    </Stack>
  );
}

function Headline({ above, title, children }: { above: string; title: string; children?: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      <Stack gap="none" grow>
        <Text variant="fieldName" tone="secondary">
          {above}
        </Text>
        <Text role="heading" variant="title" numberOfLines={2}>
          {title}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

export function RaceHeader({ now, status, news, current, outlook, heldUntil }: RaceNow) {
  const { t } = useTranslation();
  const format = useFormat();
  const team = useTeam();
  const { timeZone } = team.race;
  const runner = current && runnerOf(team, team.legs[current.number - 1]);
  const isGuess = !!current && !!news && current.number > news.known.number;
  const newsAt = news?.isNewsOld || outlook?.isResting ? (news?.lastNewsAt ?? null) : null;
  const isPhoneElsewhere = toWallTime(now, timeZone).secondOfDay !== toWallTime(now, phoneZone()).secondOfDay;
  return (
    <>
      <Row wrap lineGap="none" justify="space-between" style={styles.top}>
        <TeamName />
        <SyncBadge />
      </Row>
      {current ? (
        <Headline
          above={t(isGuess ? 'race.header.probableLeg' : 'race.header.leg', {
            number: current.number,
            total: team.legs.length,
          })}
          title={runner ? format.name(runner) : t('race.header.noRunner')}
        >
          <Elapsed />
        </Headline>
      ) : (
        <Headline above={t(`race.header.${status}`)} title={team.race.name || team.name} />
      )}
      {heldUntil !== null && (
        <Fact
          icon="pause-circle-outline"
          tone="warning"
          text={t('race.header.held', { time: format.clock(heldUntil, { weekday: true }) })}
        />
      )}
      {newsAt !== null && (
        <Fact
          icon="history"
          tone={news?.isNewsOld ? 'warning' : 'secondary'}
          text={t('race.header.lastNews', {
            time: format.clock(newsAt, { weekday: true }),
            ago: format.ago(newsAt, now),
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
