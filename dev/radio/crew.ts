// A whole team's phones, on the app's real stores, on the simulated radio.
import type { Services } from '@/services';
import { bootPhone } from '../testing/testTeam';
import { createAir } from './air';
import type { Handset } from './handset';
import { sharedVerify } from './quickCrypto';
import type { TestTeam } from './scene';

interface CrewPlan {
  seed?: number;
  hostile?: boolean;
  /** Anything else that a person's phone has, such as a cloud or alarms. */
  services?(person: number): Partial<Omit<Services, 'storage'>>;
}

const getServices = (handset: Handset) => ({ ...handset.host, verify: sharedVerify });

/** Each phone starts with Bluetooth sync on, in the place named "van 1" or "van 2". They run on the team's clock. */
export async function createCrew(team: TestTeam, { seed = 1, hostile, services }: CrewPlan = {}) {
  const { clock } = team;
  const air = createAir({ clock, seed, hostile });
  const { membersById } = team.derive();

  async function equip(person: number, place: string) {
    const handset = air.addHandset({ platform: person % 2 ? 'android' : 'ios', place });
    const member = {
      handset,
      phone: await team.phone(person, { ...services?.(person), ...getServices(handset) }),
      /** Kills the app and opens it again. `phone` is then the new run's. */
      async restart(): Promise<void> {
        handset.kill();
        member.phone = await bootPhone({ ...member.phone.host, ...getServices(handset) });
      },
    };
    await member.phone.stores.bluetooth.getState().turnOn();
    return member;
  }

  const members = await Promise.all(
    team.credentials.map(({ memberId }, person) => equip(person, `van ${membersById.get(memberId)?.van}`)),
  );

  return {
    air,
    members,
    /** Passes hours at once, with the radios off. Simulating every heartbeat would take minutes. */
    async skip(ms: number): Promise<void> {
      const switchedOn = members.filter(({ handset }) => handset.station.isOn);
      switchedOn.forEach(({ handset }) => handset.setBluetooth(false));
      await clock.advance(ms);
      switchedOn.forEach(({ handset }) => handset.setBluetooth(true));
    },
  };
}
