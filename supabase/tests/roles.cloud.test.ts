import { callsOf, newClient } from '@dev/supabase/account';
import { admitPhone, newKey } from '@dev/supabase/barePhone';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { selectProfile, selectTeams } from '@shared/api';
import { newRow, rowId } from '@shared/ids';
import { isPersonalPatch, isTapOrUndo } from '@shared/patches';
import { isRetiredField, personalTables, tables } from '@shared/tables';
import { canWrite } from '@/domain/roles';
import { EFFORT, patch, pushAll, SAMPLES, tap, teamWith } from './support';

/** Every field of every table, on the author's own row and on another's, and every kind of new row. */
function everyAction(own, other) {
  const eachField = (table, id) =>
    Object.entries(SAMPLES[table])
      .filter(([field]) => !isRetiredField(table, field))
      .map(([field, value]) => patch(table, id, { [field]: value }));
  const onRowsOf = ({ memberId, legId, recordId }) => [
    ...personalTables.map((table) => patch(table, memberId, SAMPLES[table])),
    ...eachField('members', memberId),
    ...eachField('legs', legId).map((each) =>
      'runnerId' in each.set ? { ...each, set: { runnerId: memberId } } : each,
    ),
    ...[{ legId }, { deleted: true }, { deleted: false }].map((set) => patch('handoffs', recordId, set)),
  ];
  const ownRows = [
    ...onRowsOf(own),
    ...['tap', 'estimate', 'correction', 'heard'].map((kind) => tap(other.legId, Date.now(), kind)),
    ...[{ deleted: false }, { sourceId: own.recordId }].map((set) =>
      patch('handoffs', newRow(), { ...tap(null).set, ...set }),
    ),
  ];
  const otherRows = [
    ...onRowsOf(other),
    ...['team', 'race'].flatMap((table) => eachField(table, '')),
    ...['members', 'legs'].flatMap((table) => eachField(table, newRow())),
    ...eachField('devices', '1'),
    patch('devices', '99', SAMPLES.devices),
    ...eachField('voids', '0.1'),
  ];
  return [...ownRows, ...otherRows];
}

describeWithSupabase('roles through push', () => {
  test('the samples and the database know every field of the change format', async () => {
    const fieldsOf = (pick) =>
      Object.keys(tables).flatMap((table) => Object.keys(pick(table)).map((field) => `${table}.${field}`));
    const all = fieldsOf((table) => tables[table].fields);
    expect(fieldsOf((table) => SAMPLES[table])).toEqual(all);
    const known = await supabase.sql`select patch_table || '.' || field from private.fields`.values();
    expect(known.flat().sort()).toEqual(all.filter((field) => !/^(voids|summaries)\./.test(field)).sort());
  });

  test.each(['runner', 'vanLead', 'captain', 'removed'])(
    "%s: every action ends as the app's role table says",
    async (role) => {
      const { captain, others, legIds, settled } = await teamWith([role === 'removed' ? 'captain' : role]);
      const [author] = others;
      const [own, other] = await Promise.all(
        [author, captain].map(async ({ memberId, save }, index) => {
          await captain.save([patch('legs', legIds[index], { runnerId: memberId })]);
          return { memberId, legId: legIds[index], recordId: rowId(await save([tap(null)])) };
        }),
      );
      if (role === 'removed') await captain.save([patch('members', author.memberId, { deleted: true })]);

      const team = await captain.pull();
      const actions = everyAction(own, other);
      const changes = actions.map((action) => author.sign([action]));
      const outcomes = await pushAll(author, changes);
      const expected = actions.map((action, index) => {
        const isOwnData =
          isPersonalPatch(action) && action.table !== 'names' && action.id === author.memberId;
        if (role === 'removed' && isOwnData) return 'erased';
        if (role === 'removed') return isTapOrUndo(changes[index]) ? 'applied' : 'removed';
        return canWrite(team, { id: author.memberId, role }, action) ? 'applied' : 'role';
      });
      const labelled = (words) => words.map((word, index) => `${JSON.stringify(actions[index])} ${word}`);
      expect(labelled(outcomes)).toEqual(labelled(expected));
      expect(new Set(outcomes).size).toBeGreaterThan(1);
      await settled();
    },
  );

  test("a record is its member's own on any of their phones", async () => {
    const { teamId, others } = await teamWith(['runner']);
    const record = rowId(await others[0].save([tap(null)]));
    const second = await admitPhone(others[0].account, teamId);
    expect(await second.push(second.sign([patch('handoffs', record, { deleted: true })]))).toEqual([
      'applied',
    ]);
  });
});

describeWithSupabase('roles straight to the database', () => {
  const TEAM_TABLES = [
    'teams',
    'races',
    'memberships',
    'fitness',
    'contacts',
    'preferences',
    'legs',
    'handoffs',
    'devices',
    'changes',
  ];
  const keyOf = (table) => (table === 'teams' ? 'id' : 'team_id');
  const storedRows = async (table) =>
    (
      await supabase.sql`select to_jsonb(t) from ${supabase.sql(table)} t where ${supabase.sql(keyOf(table))} = ${team.teamId} order by 1`.values()
    ).flat();
  let team, clients;

  beforeAll(async () => {
    team = await teamWith(['vanLead', 'runner', 'captain']);
    const [vanLead, runner, removed] = team.others;
    await runner.save([patch('fitness', runner.memberId, EFFORT)]);
    for (const table of ['contacts', 'preferences'])
      await runner.save([patch(table, runner.memberId, SAMPLES[table])]);
    await runner.save([tap(null)]);
    await team.captain.save([patch('members', removed.memberId, { deleted: true })]);
    const phones = { captain: team.captain, vanLead, runner, removed, outsider: (await teamWith()).captain };
    clients = { anon: newClient(supabase.settings) };
    for (const [who, { account }] of Object.entries(phones)) clients[who] = account.client;
  });

  describe.each(['anon', 'outsider', 'removed', 'runner', 'vanLead', 'captain'])('%s', (who) => {
    const isMember = ['runner', 'vanLead', 'captain'].includes(who);

    test(isMember ? 'reads their team and no other' : 'reads nothing of the team', async () => {
      for (const table of TEAM_TABLES) {
        const { data, error } = await clients[who].from(table).select('*');
        const ofTeam = data?.filter((row) => row[keyOf(table)] === team.teamId);
        if (who === 'anon') expect([table, error.code]).toEqual([table, '42501']);
        else if (isMember)
          expect([data.length, ofTeam.length]).toEqual(Array(2).fill((await storedRows(table)).length));
        else if (who === 'removed' && table === 'changes')
          expect(data).toMatchObject([{ revokes: team.others[2].memberId }]);
        else expect([table, ofTeam]).toEqual([table, []]);
      }
      const listed = (await selectTeams(clients[who])).data ?? [];
      expect(listed.some(({ teamId }) => teamId === team.teamId)).toBe(isMember);
    });

    test('sees no e-mail address but their own, and no key of the server', async () => {
      const { data, error } = await selectProfile(clients[who]);
      expect(data ?? error.code).toEqual(who === 'anon' ? '42501' : [{ displayName: expect.any(String) }]);
      expect((await clients[who].schema('private').from('ledgers').select('*')).data).toBeNull();
      expect((await clients[who].rpc('unsigned_changes', { team: team.teamId })).error.code).toBe('42501');
    });

    test('can insert, update and delete nothing', async () => {
      const edits = {
        teams: { name: 'Taken' },
        races: { name: 'Taken' },
        memberships: { role: 'captain' },
        fitness: { duration_sec: 3100 },
        contacts: { phone: '1' },
        preferences: { max_km: 5 },
        legs: { out_of_form: true },
        handoffs: { deleted: true },
        devices: { revoked: false },
        changes: { bytes: 'AAAA' },
      };
      const fresh = { team_id: team.teamId, id: '9.9.9' };
      const inserts = {
        memberships: fresh,
        legs: fresh,
        handoffs: { ...fresh, recorded_at: '2027-01-01', kind: 'tap', device: 1 },
        fitness: { ...(await storedRows('fitness'))[0], member_id: team.captain.memberId },
      };
      for (const table of TEAM_TABLES) {
        const before = await storedRows(table);
        const rows = () => clients[who].from(table);
        const inserted = await rows().insert(inserts[table] ?? before[0]);
        const deleted = await rows().delete().eq(keyOf(table), team.teamId);
        const updated = await rows().update(edits[table]).eq(keyOf(table), team.teamId);
        // To someone who cannot see the rows, an update of them is an update of none.
        for (const { error } of isMember ? [inserted, deleted, updated] : [inserted, deleted])
          expect([table, error?.code]).toEqual([table, '42501']);
        expect(await storedRows(table)).toEqual(before);
      }
      const renamed = await clients[who]
        .from('users')
        .update({ display_name: 'Taken' })
        .neq('display_name', '');
      expect(renamed.error.code).toBe('42501');
    });

    test("cannot call the functions' SQL in a captain's name", async () => {
      const args = { caller: team.captain.account.id, team: team.teamId, batch: { changes: [] } };
      expect((await clients[who].rpc('push_changes', args)).error.code).toBe('42501');
    });
  });

  test.each([
    ['anon', 'signedOut'],
    ['outsider', 'notMember'],
    ['removed', 'notMember'],
  ])('%s is turned away by the functions', async (who, code) => {
    const { call, act } = callsOf(clients[who]);
    const { teamId, inviteCode } = team;
    const request = { teamId, phone: newKey().phone, entryId: '1.1.0', oldCode: inviteCode };
    for (const action of ['admit', 'claim', 'unclaim', 'replaceCode'])
      await expect(act(action, request)).rejects.toThrow(code);
    await expect(call('forecast', { teamId, legs: [] })).rejects.toThrow(code);
    const pushed = call('push', { teamId, changes: [] });
    if (who === 'removed') expect(await pushed).toEqual({ verdicts: [], isMember: false });
    else await expect(pushed).rejects.toThrow(who === 'outsider' ? 'teamMissing' : code);
  });

  test.each(['join', 'push', 'forecast', 'delete-account'])(
    '%s answers a browser, and wants a real sign-in',
    async (name) => {
      const { url, publishableKey } = supabase.settings;
      const ask = (method, token) =>
        fetch(`${url}/functions/v1/${name}`, {
          method,
          headers: { apikey: publishableKey, authorization: `Bearer ${token}` },
        });
      expect((await ask('OPTIONS', '')).headers.get('access-control-allow-headers')).toMatch(
        /authorization.*apikey/,
      );
      for (const token of [
        '',
        publishableKey,
        `${team.captain.account.session.access_token.slice(0, -8)}AAAAAAAA`,
      ]) {
        const response = await ask('POST', token);
        expect([response.status, await response.json()]).toEqual([401, { error: 'signedOut' }]);
        expect(response.headers.get('access-control-allow-origin')).toBe('*');
      }
    },
  );
});
