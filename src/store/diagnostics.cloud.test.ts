import { base64, base64urlnopad, hex } from '@scure/base';
import { createFakeAlarms } from '@dev/alarms/fakeNotifier';
import { createFreshHost } from '@dev/cloud/cloudPhone';
import { createCloudTeam } from '@dev/cloud/cloudTeam';
import { createAir } from '@dev/radio/air';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { createVirtualClock } from '@dev/testing/virtualClock';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { SESSION_KEY } from '@/services/cloud/connection';

/** Single words, which the log's own redaction would let through. */
const NAMES = ['Philippa', 'Okonkwo', 'Thaddeus'];
const EFFORT = { distanceKm: 10.123, durationSec: 3071, runDate: '2026-11-23' };
const LEG_COUNT = 36;

function listSecrets({ host, replica, team }) {
  const { access_token, refresh_token, user } = JSON.parse(host.storage.data.get(SESSION_KEY));
  const { teamId, teamSecret, secretKey, serverKey } = replica.credentials;
  const keyPrefixes = [teamSecret, secretKey, serverKey].flatMap((key) =>
    [hex, base64, base64urlnopad].map((codec) => codec.encode(key).slice(0, 8)),
  );
  return [
    ...access_token.split('.'),
    refresh_token,
    user.id,
    user.email,
    teamId,
    team.inviteCode,
    ...keyPrefixes,
  ];
}

/** Runs a race with a dead zone, an expired token and a full disk. Returns every line logged, evicted ones included. */
async function runRace() {
  const clock = createVirtualClock(Date.now() - 30 * HOUR_MS);
  const air = createAir({ clock, seed: 1, hostile: true });
  const handsets = NAMES.map((_, person) => air.addHandset({ platform: person === 2 ? 'android' : 'ios' }));
  const lines = [];
  for (const { diagnostics } of handsets.map(({ host }) => host))
    diagnostics.subscribe((area) => lines.push(diagnostics.getAreaLines(area).at(-1)));
  const hostFor = (person) => ({
    ...createFreshHost(clock),
    ...handsets[person].host,
    alarms: createFakeAlarms(clock),
  });
  const { phones, memberIds, record } = await createCloudTeam(supabase, {
    people: NAMES.length,
    legs: LEG_COUNT,
    clock,
    hostFor,
  });
  for (const [person, phone] of phones.entries()) {
    await phone.save([
      { table: 'names', id: memberIds[person], set: { name: NAMES[person] } },
      { table: 'fitness', id: memberIds[person], set: EFFORT },
    ]);
    await phone.stores.bluetooth.getState().turnOn();
  }
  const secrets = phones.flatMap(listSecrets);

  for (let exchange = 1; exchange <= LEG_COUNT; exchange++) {
    phones.forEach(({ network }) => network.setSignal(false));
    for (const handset of handsets) {
      handset.setBluetooth(false);
      handset.setLocked(true);
    }
    await clock.advance(40 * MINUTE_MS);
    if (exchange === 15) phones[0].expireToken();
    phones[1].host.storage.writesLeft = exchange === 6 ? 0 : Infinity;
    phones.forEach(({ network }) => network.setSignal(exchange < 12 || exchange > 24));
    for (const handset of handsets) {
      handset.setBluetooth(true);
      handset.setLocked(false);
    }
    await phones[exchange % phones.length].save([record(exchange, clock.now())]);
    await clock.advance(15_000);
    await Promise.all(phones.map(({ network }) => network.quiet()));
  }
  secrets.push(...phones.flatMap(listSecrets));
  phones.forEach((phone) => phone.switchOff());
  return { log: lines.join('\n'), secrets };
}

describeWithSupabase('the diagnostics log of a whole race', () => {
  let race;
  beforeAll(async () => (race = await runRace()), 300_000);

  test.each(['link', 'radio', 'cloud', 'alarms?', 'service'])('has %s events', (area) => {
    expect(race.log).toMatch(new RegExp(`Z ${area}\\.`));
  });

  test('holds no name', () => {
    expect([...NAMES, 'Runner', 'Owls', 'Relay'].filter((name) => race.log.includes(name))).toEqual([]);
  });

  test('holds no effort', () => {
    // A duration in milliseconds can equal the effort's seconds by chance.
    const values = race.log.match(/(?<=(?<!Ms)=)\S+/g);
    expect(Object.values(EFFORT).filter((value) => values.includes(String(value)))).toEqual([]);
  });

  test('holds no key, token, address or invite code', () => {
    expect(race.secrets.filter((secret) => race.log.includes(secret))).toEqual([]);
  });

  test('needed no redaction', () => {
    expect(race.log.match(/.*\[redacted].*/)).toBeNull();
  });
});
