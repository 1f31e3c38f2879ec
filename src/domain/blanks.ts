// What a row holds before any change has set its fields.
import type { Row } from '@shared/tables';
import type { Member } from './entities';

export const blankRace: Row<'race'> = {
  name: '',
  startAt: 0,
  teamStartAt: null,
  timeZone: 'UTC',
  bufferPct: 8,
  finishName: '',
  finishLat: null,
  finishLon: null,
  startName: '',
  startLat: null,
  startLon: null,
  startNote: '',
  van1DriveMin: null,
  van2DriveMin: null,
  delayedStartAt: null,
  terrain: 'road',
  runningOrder: [],
  legsPerTurn: 1,
  vanCount: 2,
};

export const blankMember: Row<'members'> = {
  role: 'runner',
  van: 1,
  deleted: false,
  hasAccount: false,
  claimedBy: null,
  outFromLeg: null,
  isDriver: false,
  isPinned: false,
};

export const blankContact: Row<'contacts'> = { phone: '', note: '' };

export const blankPreferences: Row<'preferences'> = {
  maxKm: null,
  avoidsClimbs: false,
  avoidsDescents: false,
  rideWithId: null,
};

/** A placeholder for a member who is not on the roster. */
export const createBlankMember = (id: string): Member => ({
  ...blankMember,
  id,
  name: '',
  hasLeft: false,
  claimedEntry: null,
  fitness: null,
  contact: blankContact,
  preferences: blankPreferences,
});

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
  endName: '',
  endLat: null,
  endLon: null,
  closesAt: null,
  van1DriveMin: null,
  van2DriveMin: null,
  reopenedAt: null,
  firstRunnerId: null,
  firstRunnerKm: null,
  name: '',
  resumesAt: null,
};
