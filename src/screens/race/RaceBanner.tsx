// Race home shows at most one banner: the first of these that applies.
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Banner } from '@/components/ui';
import type { Handoff, Team } from '@/domain/entities';
import { getLatestRealHandoff, getLegRunner } from '@/domain/race';
import { useFormat } from '@/hooks/useFormat';
import { useStores } from '@/hooks/useStores';
import { useCan, useIsPractice, useTeam } from '@/hooks/useTeam';
import { getExchangeLabels } from '@/i18n/exchange';
import { describeStartOverride, getLeaveByLabel } from '@/i18n/stops';
import { HOUR_MS, SECOND_MS } from '@/lib/time';
import { findConflictingRestart, listMistimedRecords } from '@/raceDay';
import { hasClockSkew } from '@/raceDay/clockSkews';
import {
  type EarlyRecords,
  findEarlyRecords,
  getRaceActivity,
  listRealHandoffs,
} from '@/raceDay/earlyRecords';
import { isLegOverdue } from '@/raceDay/legPlans';
import { isFutureTime } from '@/raceDay/recordBounds';
import { useVanChangeBanner } from '../updates/useVanChangeBanner';
import { ClockSkewBanner } from './ClockSkewBanner';
import { EarlyRecordsBanner } from './EarlyRecordsBanner';
import { useGapBanner } from './GapBanner';
import { OrphanedRecordBanner, useOrphanedRecord } from './OrphanedRecordBanner';
import { useConfirmReset } from './useConfirmReset';
import type { RaceNow } from './useRaceNow';

type Candidate = ComponentProps<typeof Banner> | null;

const STALE_PRACTICE_MS = 3 * HOUR_MS;

const renderBanner = (candidate: Candidate) => candidate && <Banner {...candidate} />;

export function RaceBanner(race: RaceNow) {
  const recordedTeam = useTeam();
  const earlyRecords = findEarlyRecords(recordedTeam);
  const candidates = [
    renderBanner(useStalePracticeBanner(race)),
    renderBanner(useRestartBanner(race)),
    renderBanner(useOverdueBanner(race)),
    renderBanner(useMistimedRecordBanner(race, earlyRecords)),
    renderBanner(useGapBanner()),
    renderBanner(useVanChangeBanner(race.now)),
    useClockSkewBanner(race),
  ];
  const orphanedRecord = useOrphanedRecord();
  if (orphanedRecord) return <OrphanedRecordBanner record={orphanedRecord} />;
  const banner = candidates.find(Boolean);
  if (!earlyRecords) return banner;

  const activity = getRaceActivity(recordedTeam, earlyRecords, race.now);
  // In an inactive race nobody is running, and only the early records make it live.
  const shownBanner = activity === 'inactive' ? null : banner;
  return (
    <>
      {shownBanner}
      {(!shownBanner || activity === 'unconfirmed') && (
        <EarlyRecordsBanner earlyRecords={earlyRecords} isCompact={!!shownBanner} />
      )}
    </>
  );
}

/** The latest real handoff, if it has a clock skew. */
function findSkewedLatestRecord(team: Team): Handoff | null {
  const latest = getLatestRealHandoff(team);
  return latest && hasClockSkew(team, latest) ? latest : null;
}

/** Returns a factory for the action that opens an exchange's time, for those who may correct one. */
function useFixTimeAction() {
  const navigation = useNavigation();
  const canCorrect = useCan('correctTimes');
  return (label: string, exchangeNumber: number): Action | undefined =>
    canCorrect ? { label, onPress: () => navigation.navigate('FixTime', { exchangeNumber }) } : undefined;
}

/** The practice race keeps real time, so hours later every runner is overdue. */
function useStalePracticeBanner({ now, position }: RaceNow): Candidate {
  const { t } = useTranslation();
  const { practice } = useStores();
  const confirmReset = useConfirmReset();
  if (!useIsPractice() || now - (position?.latestUpdateAt ?? now) < STALE_PRACTICE_MS) return null;
  const onPress = async () => (await confirmReset()) && practice.reset();
  return { text: t('practice.stale'), action: { label: t('practice.reset.title'), onPress } };
}

function useRestartBanner({ now, team, vanStatus }: RaceNow): Candidate {
  const { t } = useTranslation();
  const format = useFormat();
  const stop = vanStatus && findConflictingRestart(vanStatus, now);
  if (!stop) return null;
  const { title, place } = getExchangeLabels(team, stop.exchange.number);
  return {
    tone: 'warning',
    icon: 'call-split',
    title: describeStartOverride(stop.drop, format),
    text: t('race.banner.restart', {
      exchange: [title, place].filter(Boolean).join(', '),
      label: getLeaveByLabel(stop),
      time: format.clock(stop.leaveByAt),
    }),
  };
}

function useOverdueBanner({ now, team, vanStatus }: RaceNow): Candidate {
  const { t } = useTranslation();
  const format = useFormat();
  const recordedTeam = useTeam();
  const createAction = useFixTimeAction();
  const stop = vanStatus?.presumedPassed ?? (vanStatus?.state === 'overdue' ? vanStatus.stop : null);
  if (!stop?.incoming) return null;
  // A runner who is timed from a skewed record's stand-in must be overdue by the recorded time too.
  const skewedRecord = findSkewedLatestRecord(recordedTeam);
  const standIn = getLatestRealHandoff(team);
  if (skewedRecord && standIn && !isLegOverdue(stop.incoming, now - (skewedRecord.at - standIn.at)))
    return null;

  const { number } = stop.exchange;
  const action = createAction(t('race.banner.enterTime'), number);
  if (vanStatus?.presumedPassed)
    return {
      icon: 'history',
      title: t('race.banner.noNews', { number }),
      text: t('race.banner.presumed'),
      action,
    };

  const name = format.name(getLegRunner(team, stop.incoming.leg));
  const holdEndsAt = stop.drop?.start.holdEndsAt ?? Infinity;
  if (holdEndsAt <= now) {
    const title = t('race.banner.held', { number: number + 1, time: format.clock(holdEndsAt) });
    return {
      tone: 'warning',
      icon: 'pause-circle-outline',
      title,
      text: t('race.banner.heldText', { name }),
      action,
    };
  }
  const text = t(stop.incoming.times.isStartKnown ? 'race.banner.check' : 'race.banner.maybeEarlier');
  return {
    tone: 'warning',
    icon: 'clock-alert-outline',
    title: t('race.banner.overdue', { name }),
    text,
    action,
  };
}

function useMistimedRecordBanner({ now }: RaceNow, earlyRecords: EarlyRecords | null): Candidate {
  const { t } = useTranslation();
  const format = useFormat();
  const recordedTeam = useTeam();
  const createAction = useFixTimeAction();
  const record = listMistimedRecords(recordedTeam, now).findLast(
    (each) => isFutureTime(each.at, now) || !hasClockSkew(recordedTeam, each),
  );
  if (!record || earlyRecords?.records.includes(record)) return null;
  const kind = record.at > now ? 'future' : 'past';
  return {
    tone: 'warning',
    icon: 'clock-alert-outline',
    title: t(`race.banner.${kind}`, {
      exchange: getExchangeLabels(recordedTeam, record.exchangeNumber).short,
    }),
    text: t(`race.banner.${kind}Text`, { span: format.span(Math.abs(record.at - now) / SECOND_MS) }),
    action: createAction(t('race.banner.fixTime'), record.exchangeNumber),
  };
}

/** No alarm is timed from a skewed record once a trusted one follows, so it then concerns only those who can correct it. */
function useClockSkewBanner({ status }: RaceNow) {
  const recordedTeam = useTeam();
  const canCorrect = useCan('correctTimes');
  const records = listRealHandoffs(recordedTeam).filter((record) => hasClockSkew(recordedTeam, record));
  const isRelevant = status !== 'finished' && (canCorrect || findSkewedLatestRecord(recordedTeam) !== null);
  return isRelevant && records[0] ? (
    <ClockSkewBanner firstRecord={records[0]} recordCount={records.length} />
  ) : null;
}
