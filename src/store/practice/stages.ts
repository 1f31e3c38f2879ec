// The points in the race at which a practice can begin. The practice runs on the real clock, so each stage moves the
// race's start, not the time.
import { HOUR_MS, MINUTE_MS, SECOND_MS, toWallTime } from '@/lib/time';
import { sampleSplitsSec } from './sampleTeam';

/** `minutesIntoLeg` counts from the start of the leg after the finished ones. */
export const practiceStages = {
  beforeStart: { finishedLegCount: 0, minutesIntoLeg: -40 },
  underWay: { finishedLegCount: 3, minutesIntoLeg: 36 },
  night: { finishedLegCount: 19, minutesIntoLeg: 10 },
  finish: { finishedLegCount: 35, minutesIntoLeg: 40 },
} as const;

export type PracticeStage = keyof typeof practiceStages;

/** At most three hours apart, so that one of them is always in the three hours after midnight. */
const WORLD_TIME_ZONES = [
  'Pacific/Honolulu',
  'America/Phoenix',
  'America/Bogota',
  'America/Sao_Paulo',
  'Africa/Abidjan',
  'Africa/Nairobi',
  'Asia/Dhaka',
  'Asia/Tokyo',
  'Pacific/Fiji',
];

const findNightTimeZone = (now: number): string | undefined =>
  WORLD_TIME_ZONES.find((zone) => toWallTime(now, zone).secondOfDay * SECOND_MS < 3 * HOUR_MS);

export function getStageSchedule(stage: PracticeStage, now: number, localTimeZone: string) {
  const { finishedLegCount, minutesIntoLeg } = practiceStages[stage];
  const splitsSec = sampleSplitsSec.slice(0, finishedLegCount);
  const elapsedMs = splitsSec.reduce((sum, sec) => sum + sec * SECOND_MS, minutesIntoLeg * MINUTE_MS);
  return {
    splitsSec,
    startAt: Math.floor((now - elapsedMs) / MINUTE_MS) * MINUTE_MS,
    timeZone: (stage === 'night' && findNightTimeZone(now)) || localTimeZone,
  };
}

export type StageSchedule = ReturnType<typeof getStageSchedule>;
