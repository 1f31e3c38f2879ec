// What a row holds before any change has set its fields.
import type { Row } from '@shared/tables';

export const blankRace: Row<'race'> = {
  name: '',
  startAt: 0,
  teamStartAt: null,
  timeZone: 'UTC',
  bufferPct: 8,
  finishName: '',
  finishLat: null,
  finishLon: null,
};

export const blankMember: Row<'members'> = {
  role: 'runner',
  van: 1,
  deleted: false,
  hasAccount: false,
  claimedBy: null,
  outFromLeg: null,
};

export const blankLeg: Row<'legs'> = {
  position: 0,
  distanceKm: null,
  gainM: 0,
  lossM: 0,
  exchangeName: '',
  startLat: null,
  startLon: null,
  runnerId: null,
  driveMin: 20,
  note: '',
  profile: null,
  typedTempC: null,
  forecastTempC: null,
  forecastFetchedAt: null,
  paceSecPerKm: null,
  outOfForm: false,
  leftAt: null,
  holdEndsAt: null,
  skipped: false,
  deleted: false,
};
