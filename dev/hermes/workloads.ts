// What the Hermes benchmark and the engine comparison run. It runs on Node too, and imports nothing from it.
import { base64 } from '@scure/base';
import { blankPreferences, createBlankMember } from '@/domain/blanks';
import type { Member } from '@/domain/entities';
import { createTimeSlicedPause } from '@/domain/course/fileBytes';
import { readCourse } from '@/domain/course/readCourse';
import { readSource } from '@/domain/course/source';
import { buildRecordPatch } from '@/domain/handoffs';
import { toSlot } from '@/domain/roster/rotation';
import { readRunnerList } from '@/domain/runnerList';
import { projectTeam } from '@/projection';
import { suggestOrder } from '@/projection/runningOrder/suggest';
import { createCoreStores } from '@/store/coreStores';
import { createPractice } from '@/store/practice';
import {
  buildGeoJson,
  buildGpx,
  buildKml,
  buildWorkbook,
  buildZip,
  readCourseFiles,
} from '../testing/courseFiles';
import { createLongGpx, createPickedFile } from '../testing/gpxFiles';
import type { StoredPhone } from '../testing/storedPhone';
import { createTimedHost } from './timedHost';

const GPX_POINT_COUNT = 50_000;

export interface WorkloadInput {
  phone: StoredPhone;
  now: number;
  /** Base64 of the changes that a teammate's phone delivers in the catch-up. */
  missedChanges: string[];
}

function createPhone({ phone, now }: WorkloadInput) {
  const timedHost = createTimedHost(phone, now);
  const stores = createCoreStores(timedHost.host);
  // A screen projects the team whenever it changes.
  stores.team.subscribe(({ team }) => projectTeam(team));

  async function openTeam() {
    await stores.team.getState().openLast();
    const { replica } = stores.team.getState();
    if (!replica) throw new Error('The stored phone has no team to open');
    return replica;
  }
  return { ...timedHost, stores, openTeam };
}

/** Suggests an order for the stored course, with `runnerCount` runners who each ask to ride with another. */
async function measureSuggestion(input: WorkloadInput, runnerCount: number) {
  const { measure, openTeam } = createPhone(input);
  const stored = (await openTeam()).team;
  const members = Array.from({ length: runnerCount }, (_, index): Member => ({
    ...createBlankMember(`${index}`),
    van: index < runnerCount / 2 ? 1 : 2,
    fitness: {
      distanceKm: 10,
      durationSec: 2400 + ((index * 431) % 1500),
      runDate: '',
      updatedBy: null,
      updatedAt: 0,
    },
    preferences: {
      ...blankPreferences,
      avoidsClimbs: index % 4 === 0,
      rideWithId: `${(index * 7 + 1) % runnerCount}`,
    },
  }));
  const team = {
    ...stored,
    handoffs: [],
    members,
    membersById: new Map(members.map((member) => [member.id, member])),
  };
  return measure(async () =>
    suggestOrder(team, { slots: members.map(toSlot), legsPerTurn: 1, vanCount: 2 }, 'fastest'),
  );
}

export const workloads = {
  async derive(input: WorkloadInput) {
    const { team } = await createPhone(input).openTeam();
    const { race, members, legs, records } = team;
    return { team: { race, members, legs, records }, projectedLegs: projectTeam(team).legs };
  },

  open(input: WorkloadInput) {
    const { measure, openTeam } = createPhone(input);
    return measure(openTeam);
  },

  /** Includes the signer's warm-up, which a timer starts after the opening. */
  async firstTap(input: WorkloadInput) {
    const { measure, openTeam, runTimers } = createPhone(input);
    const replica = await openTeam();
    return measure(async () => {
      await runTimers();
      await replica.commit([buildRecordPatch(replica.team, replica.team.legs.length, input.now, 'tap')]);
    });
  },

  async catchUp(input: WorkloadInput) {
    const { measure, openTeam, runTimers } = createPhone(input);
    const replica = await openTeam();
    await runTimers();
    const batch = input.missedChanges.map((text) => base64.decode(text));
    return measure(async () => {
      const receipts = await replica.receiveFromPeer(batch);
      if (receipts.some((receipt) => receipt !== 'added'))
        throw new Error(`Unexpected receipts: ${receipts}`);
    });
  },

  practice(input: WorkloadInput) {
    const { measure, host, stores } = createPhone(input);
    return measure(async () => {
      await createPractice(host, stores).start();
      if (!stores.team.getState().isPractice)
        throw new Error(`No practice race: ${host.diagnostics.getLines()}`);
    });
  },

  suggest: (input: WorkloadInput) => measureSuggestion(input, 12),

  suggestLarge: (input: WorkloadInput) => measureSuggestion(input, 60),

  gpx(input: WorkloadInput) {
    const { measure, host } = createPhone(input);
    const file = createPickedFile(createLongGpx(GPX_POINT_COUNT, 'watch'));
    return measure(async () => {
      const source = await readSource([file], {
        pause: createTimeSlicedPause(host.clock, host.yieldToEventLoop),
      });
      if ('cause' in source) throw new Error(`The GPX file was rejected: ${source.cause}`);
      // The screen reads the course in the render after the one that stores the source.
      await host.yieldToEventLoop();
      readCourse(source, { legs: [], race: null }, {});
    });
  },

  async importFormats() {
    const shapes: Parameters<typeof buildKml> = [
      ['Café', 12],
      ['Course', 0, 35],
    ];
    const rows = [
      ['km', 'Route', 'Closes'],
      [12, 'Mill → Café', { days: 0.5 }],
      [23, 'Café → Sea', 'Sat 1am'],
    ];
    // fflate would inflate a sheet of this size in a worker, which Hermes lacks.
    const workbook = buildWorkbook({ Legs: rows, Padding: ' '.repeat(600_000) });
    const files = [
      workbook,
      buildZip({ 'doc.kml': buildKml(...shapes) }),
      buildGeoJson(...shapes),
      buildGpx(...shapes),
    ];
    const race = { startAt: Date.UTC(2027, 7, 27, 6), teamStartAt: null, timeZone: 'UTC' };
    const readings = await Promise.all(
      files.map((file) => readCourseFiles({ file }, {}, { legs: [], race })),
    );
    const roster = { name: '', race: { name: '' }, members: [] };
    const { runners } = readRunnerList('Név;Tempó\nIda;5:30', roster, '2027-08-01', {
      units: 'metric',
      distanceKm: 10,
    });
    return { courses: readings.map(({ legs }) => legs), runners };
  },
};

export type WorkloadResults = {
  [Name in keyof typeof workloads]: Awaited<ReturnType<(typeof workloads)[Name]>>;
};
