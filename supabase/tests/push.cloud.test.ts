import { encode } from '@msgpack/msgpack';
import { ed25519 } from '@noble/curves/ed25519.js';
import { base64 } from '@scure/base';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { FORMAT, isSignedBy, signChange } from '@shared/change';
import { newRow, rowId } from '@shared/ids';
import { packPatch } from '@shared/patches';
import { EFFORT, patch, pushInSql, tap, teamWith, times } from './support';

/** Well signed, but past the checks that the app makes before it signs. */
function signUnchecked({ device, teamId, secretKey }, seq, patches, format = FORMAT) {
  const createdAt = Date.now();
  const packed = patches.map((each) => packPatch(each, { device, seq, createdAt }));
  const body = encode([format, device, seq, createdAt, 0, ...packed]);
  const signature = ed25519.sign(Buffer.concat([Buffer.from(`legwork change ${teamId} `), body]), secretKey);
  return { bytes: Buffer.concat([body, signature]) };
}

describeWithSupabase('push', () => {
  test("a runner's phone delivers a captain's edit and another phone's tap, twice over", async () => {
    const { captain, others, legIds, settled } = await teamWith(['runner', 'runner']);
    const [courier, flat] = others;
    const batch = [
      captain.sign([patch('legs', legIds[0], { distanceKm: 8.046 })]),
      flat.sign([tap(legIds[0])]),
    ];
    expect(await courier.push(...batch)).toEqual(['applied', 'applied']);
    expect(await courier.push(...batch, batch[1])).toEqual(['applied', 'applied', 'applied']);

    const team = await settled();
    expect(team.legs[0].distanceKm).toBe(8.046);
    expect(team.records).toMatchObject([{ device: flat.device }]);
    expect(await courier.pull()).toEqual(team);
  });

  test('forged and unreadable changes are discarded, and the real ones with their numbers still land', async () => {
    const { teamId, captain, others, settled } = await teamWith(['runner']);
    const [runner] = others;
    const real = captain.sign([patch('team', '', { name: 'Real' })]);
    const promotion = { ...real, patches: [patch('members', runner.memberId, { role: 'captain' })] };
    const forgeries = [
      signChange(promotion, teamId, runner.secretKey),
      signChange({ ...promotion, device: 0, seq: 99 }, teamId, runner.secretKey),
      signChange({ ...promotion, device: 77 }, teamId, runner.secretKey),
      signChange(promotion, 'another team', captain.secretKey),
      { bytes: real.bytes.map((byte, index) => (index === real.bytes.length - 65 ? byte ^ 1 : byte)) },
      { bytes: real.bytes.subarray(0, 40) },
      { bytes: new Uint8Array() },
      { bytes: new Uint8Array(600_000) },
    ];
    const before = await settled();
    expect(await runner.push(...forgeries)).toEqual(forgeries.map(() => 'discarded'));
    expect(await settled()).toEqual(before);

    const changes = ['not base64!', base64.encode(real.bytes)];
    const { verdicts } = await runner.account.call('push', { teamId, changes });
    expect(verdicts).toMatchObject([{ verdict: 'discarded' }, { verdict: 'applied' }]);
  });

  test('a refusal is whole, is voided by the server, and costs its batch nothing', async () => {
    const { teamId, captain, others, legIds, settled } = await teamWith(['runner']);
    const [runner] = others;
    const mixed = runner.sign([tap(legIds[0]), patch('legs', legIds[0], { distanceKm: 1 })]);
    expect(await runner.push(mixed, runner.sign([tap(legIds[1])]))).toEqual(['role', 'applied']);
    await captain.save([patch('members', runner.memberId, { role: 'captain' })]);
    expect(await runner.push(mixed)).toEqual(['role']);

    expect((await settled()).records).toMatchObject([{ exchangeNumber: 2 }]);
    await captain.pull();
    expect([...captain.log.tombstones]).toEqual([[mixed.id, 'role']]);
    for (const change of captain.log.changes.filter(({ device }) => device === 0))
      expect(isSignedBy(change, teamId, base64.decode(captain.serverKey))).toBe(true);
  });

  test('a NUL, half an emoji, a value out of bounds or a newer format costs its batch nothing', async () => {
    const { captain, legIds, settled } = await teamWith();
    const bad = [
      patch('team', '', { name: 'a\0b' }),
      patch('team', '', { name: 'owl \ud83e' }),
      patch('legs', legIds[0], { distanceKm: 30.001 }),
      patch('fitness', captain.memberId, { ...EFFORT, distanceKm: 2, durationSec: 240 }),
    ].map((each, index) => signUnchecked(captain, 100 + index, [each]));
    const newer = signUnchecked(captain, 200, [tap(legIds[0])], FORMAT + 1);
    const name = `{"Owls 🦉": "'); drop table legs; -- %s $1 \\"}`;

    const outcomes = await captain.push(...bad, newer, captain.sign([patch('team', '', { name })]));
    // Half an emoji is read as replacement characters, here as on phones.
    expect(outcomes).toEqual(['invalid', 'applied', 'invalid', 'invalid', 'notYet', 'applied']);
    expect((await settled()).name).toBe(name);
  });

  test('an edit waits for its row, and does nothing if the row was refused', async () => {
    const { captain, others, legIds, settled } = await teamWith(['runner']);
    const [runner] = others;
    const entry = captain.sign([patch('members', newRow(), { van: 2 })]);
    const name = captain.sign([patch('names', rowId(entry), { name: 'Sam' })]);
    const effort = captain.sign([patch('fitness', rowId(entry), EFFORT)]);
    expect(await captain.push(name, effort)).toEqual(['notYet', 'notYet']);
    expect(await captain.push(entry, name, effort)).toEqual(['applied', 'applied', 'applied']);

    const refusedLeg = runner.sign([patch('legs', newRow(), { position: 9 })]);
    const edit = captain.sign(
      [legIds[0], rowId(refusedLeg)].map((id) => patch('legs', id, { driveMin: 45 })),
    );
    expect(await captain.push(edit)).toEqual(['notYet']);
    expect((await settled()).legs[0].driveMin).toBe(20);
    const smuggled = runner.sign([tap(legIds[0]), patch('legs', rowId(refusedLeg), { driveMin: 1 })]);
    expect(await captain.push(refusedLeg, edit, smuggled)).toEqual(['role', 'applied', 'role']);
    expect((await settled()).legs.map(({ driveMin }) => driveMin)).toEqual([45, 20, 20, 20, 20, 20]);
  });

  test('a summary is logged if its author has the role that it states', async () => {
    const { others } = await teamWith(['vanLead']);
    const [lead] = others;
    const signSummary = (role) => lead.sign([patch('summaries', '', { role, changes: encode([]) })]);
    expect(await lead.push(signSummary('vanLead'), signSummary('captain'))).toEqual(['applied', 'role']);
  });

  test('a tap is accepted before its leg has arrived', async () => {
    const { captain, others, settled } = await teamWith(['runner']);
    const leg = captain.sign([patch('legs', newRow(), { position: 7 })]);
    await others[0].save([tap(rowId(leg))]);
    await captain.push(leg);
    expect((await settled()).handoffs[7]).toMatchObject({ kind: 'tap' });
  });

  test('a promotion made offline lands with the edits made under it, even if it has to wait', async () => {
    const { captain, others, legIds, settled } = await teamWith(['runner', 'runner']);
    const [promoted, courier] = others;
    const leg = captain.sign([patch('legs', newRow(), { position: 7 })]);
    const promotion = captain.sign([
      patch('members', promoted.memberId, { role: 'captain' }),
      patch('legs', rowId(leg), { runnerId: promoted.memberId }),
    ]);
    const onward = promoted.sign([patch('members', courier.memberId, { role: 'vanLead' })]);
    const correction = courier.sign([tap(legIds[0], Date.now(), 'correction')]);

    expect(await courier.push(promotion, onward, correction)).toEqual(times(3, () => 'notYet'));
    expect(await courier.push(leg, promotion, onward, correction)).toEqual(times(4, () => 'applied'));
    expect((await settled()).members.map(({ role }) => role)).toEqual(['captain', 'captain', 'vanLead']);
  });

  test('roles count as they are at delivery, and an old logical timestamp does not slip past them', async () => {
    const { captain, others, legIds, settled } = await teamWith(['captain']);
    const [demoted] = others;
    const edit = demoted.sign([patch('legs', legIds[0], { distanceKm: 5 })]);
    await captain.save([
      patch('legs', legIds[0], { distanceKm: 9 }),
      patch('members', demoted.memberId, { role: 'runner' }),
    ]);
    const ancient = demoted.sign([patch('legs', legIds[0], { distanceKm: 4 })], { logicalTimestamp: 1 });
    expect(await demoted.push(ancient, edit)).toEqual(['role', 'role']);
    expect((await settled()).legs[0].distanceKm).toBe(9);
  });

  test('a second change with a used number is answered with the one that stands', async () => {
    const { teamId, captain, legIds, settled } = await teamWith();
    const first = await captain.save([tap(legIds[0])]);
    const twin = captain.sign([tap(legIds[1])], { seq: first.seq });
    const { verdicts } = await captain.account.call('push', { teamId, changes: [base64.encode(twin.bytes)] });
    expect(verdicts).toEqual([{ verdict: 'displaced', held: base64.encode(first.bytes) }]);
    expect((await settled()).records).toMatchObject([{ exchangeNumber: 1 }]);
  });

  test.each([
    { preconditionOffsetMs: 0, expectedStanding: 'deleted' },
    { preconditionOffsetMs: 1, expectedStanding: 'winner' },
  ])(
    'an undo whose `at` is $preconditionOffsetMs ms from the tap’s leaves it $expectedStanding',
    async ({ preconditionOffsetMs, expectedStanding }) => {
      const { others, legIds, settled } = await teamWith(['runner']);
      const [runner] = others;
      const tappedAt = Date.UTC(2027, 7, 27, 10, 0, 5, 123);
      const recordId = rowId(await runner.save([tap(legIds[0], tappedAt)]));
      await runner.save([
        patch('handoffs', recordId, { at: tappedAt + preconditionOffsetMs, deleted: true }),
      ]);
      expect((await settled()).records).toMatchObject([{ at: tappedAt, recordStatus: expectedStanding }]);
    },
  );

  test('a number that was voided stays void, whatever is sent under it', async () => {
    const { others, settled } = await teamWith(['runner']);
    const [runner] = others;
    const refused = runner.sign([patch('team', '', { name: 'Mine' })]);
    const twin = runner.sign([patch('names', runner.memberId, { name: 'Twin' })], { seq: refused.seq });
    expect(await runner.push(refused, twin)).toEqual(['role', 'role']);
    expect(await runner.pull()).toEqual(await settled());
  });

  test('a passing fault puts off the one change that met it, and voids nothing', async () => {
    const { teamId, captain, legIds, settled } = await teamWith();
    const edits = legIds.slice(0, 2).map((id) => captain.sign([patch('legs', id, { driveMin: 5 })]));
    await supabase.sql.begin(async (holder) => {
      await holder`select from legs where team_id = ${teamId} and id = ${legIds[0]} for update`;
      await supabase.sql.begin(async (sql) => {
        await sql`set local lock_timeout = '50ms'`;
        expect(await pushInSql(sql, captain, edits)).toMatchObject([
          { verdict: 'notYet' },
          { verdict: 'applied' },
        ]);
      });
    });
    expect(await captain.push(...edits)).toEqual(['applied', 'applied']);
    await settled();
  });

  test('a tap waits out a missing grant, and is not voided for it', async () => {
    const { captain, legIds } = await teamWith();
    const change = captain.sign([tap(legIds[0])]);
    await supabase.sql.begin(async (sql) => {
      await sql`revoke select on handoffs from authenticated`;
      expect(await pushInSql(sql, captain, [change])).toEqual([{ verdict: 'notYet' }]);
      await sql`grant select on handoffs to authenticated`;
    });
    expect(await captain.push(change)).toEqual(['applied']);
  });

  test('the later of two taps is marked duplicate until the earlier is undone or moved', async () => {
    const { teamId, captain, others, legIds, settled } = await teamWith(['runner']);
    const duplicates = async () => {
      await settled();
      return (
        await supabase.sql`select id from handoffs where team_id = ${teamId} and duplicate`.values()
      ).flat();
    };
    const later = rowId(await captain.save([tap(legIds[2], Date.UTC(2027, 7, 27, 10, 0, 40))]));
    const earlier = rowId(await others[0].save([tap(legIds[2], Date.UTC(2027, 7, 27, 10, 0, 5))]));
    expect(await duplicates()).toEqual([later]);
    await others[0].save([patch('handoffs', earlier, { legId: legIds[3] })]);
    expect(await duplicates()).toEqual([]);
    await others[0].save([patch('handoffs', earlier, { legId: legIds[2] })]);
    expect(await duplicates()).toEqual([later]);
    await others[0].save([patch('handoffs', earlier, { deleted: true })]);
    expect(await duplicates()).toEqual([]);
  });

  test('a batch of more than 50, or a request of the wrong shape, is a bad request', async () => {
    const { teamId, captain } = await teamWith();
    for (const request of [
      { teamId, changes: times(51, () => '') },
      { teamId: 'x', changes: [] },
      { teamId },
      [],
    ])
      await expect(captain.account.call('push', request)).rejects.toThrow('badRequest');
  });
});
