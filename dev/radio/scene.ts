// A team, the air and a virtual clock: the start of every test and benchmark on the simulated radio.
import type { Change } from '@shared/change';
import type { Credentials } from '@/sync/credentials';
import { createTestTeam } from '../testing/testTeam';
import { createVirtualClock } from '../testing/virtualClock';
import { createAir } from './air';
import type { HandsetOptions } from './handset';
import { createRadioPhone, type RadioPhone } from './radioPhone';

export type TestTeam = ReturnType<typeof createTestTeam>;

interface ScenePlan {
  /** Signing a team is slow, and scenes that only read one may share it. */
  team?: TestTeam;
  people?: number;
  seed?: number | string;
  hostile?: boolean;
  quick?: boolean;
  slow?: boolean;
}

type PhoneOptions = Partial<HandsetOptions> & { credentials?: Credentials; download?: readonly Change[] };

export type Scene = ReturnType<typeof createScene>;

export function createScene({
  people = 2,
  team = createTestTeam({ people }),
  seed = 1,
  hostile,
  quick = false,
  slow = false,
}: ScenePlan = {}) {
  const clock = createVirtualClock(team.clock.now());
  const air = createAir({ clock, seed, hostile });
  let count = 0;

  /** Unless told otherwise, iPhones and Android phones alternate, and each holds all that the signer has written. */
  function phone(person: number, options: PhoneOptions = {}): Promise<RadioPhone> {
    const { credentials = team.credentials[person], download = team.signer.changes } = options;
    if (!credentials) throw new Error(`The team has no person ${person}`);
    const handset = air.addHandset({ platform: person % 2 ? 'android' : 'ios', ...options });
    return createRadioPhone(handset, {
      credentials,
      download,
      quick,
      slow,
      seed: `${seed} phone ${count++}`,
    });
  }

  return {
    team,
    clock,
    air,
    phone,
    phones: (options: (person: number) => PhoneOptions = () => ({})): Promise<RadioPhone[]> =>
      Promise.all(team.credentials.map((_, person) => phone(person, options(person)))),

    tap: (by: RadioPhone, exchange: number): Promise<Change> =>
      by.save(team.record(exchange, by.handset.host.clock.now())),

    /** The virtual seconds until `isDone`. Throws at the timeout, which by default is the 30 s that users are promised. */
    async waitUntil(isDone: () => boolean, timeoutSec = 30): Promise<number> {
      const from = clock.now();
      if (!(await clock.advanceUntil(isDone, timeoutSec * 1000)))
        throw new Error(`Condition still false after ${timeoutSec} s: ${isDone}`);
      return (clock.now() - from) / 1000;
    },
  };
}

/** Whether the phones all hold the same change numbers. */
export const areAllSynced = ([first, ...others]: readonly RadioPhone[]): boolean =>
  !!first &&
  others.every(({ replica }) => replica.log.changes.length === first.replica.log.changes.length) &&
  others.every((other) => other.holds(...first.replica.log.changes));
