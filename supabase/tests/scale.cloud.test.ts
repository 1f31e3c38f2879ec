import { admitPhone, createTeam, joinTeam } from '@dev/supabase/barePhone';
import { addBulkTeams, removeBulkTeams } from '@dev/supabase/bulkTeams';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';
import { seeded } from '@dev/testing/seeded';
import { MAX_PAGE_SIZE } from '@shared/api';
import { newRow, rowId } from '@shared/ids';
import { limits } from '@shared/limits';
import { EFFORT, patch, pushAll, pushInSql, tap, teamWith, times } from './support';

/** Resolves once another connection waits for a lock that `transaction` holds. */
async function waitUntilBlocking(transaction) {
  const listBlocked = () =>
    transaction`select from pg_locks where not granted and pg_backend_pid() = any (pg_blocking_pids(pid))`;
  while ((await listBlocked()).length === 0) await transaction`select pg_sleep(0.02)`;
}

describeWithSupabase('many at once', () => {
  test('twelve phones with tied and backward stamps end equal to each other and to the tables', async () => {
    const roles = ['captain', 'captain', 'vanLead', ...times(8, () => 'runner')];
    const { teamId, captain, others, legIds, settled } = await teamWith(roles);
    const phones = [captain, ...others];
    const { below, pick } = seeded('twelve phones');
    const ids = { legs: legIds, members: others.map(({ memberId }) => memberId), handoffs: ['1.1.0'] };
    const makers = [
      () => tap(pick(ids.legs), 1e12 + below(4), pick(['tap', 'tap', 'tap', 'estimate', 'correction'])),
      () => patch('handoffs', pick(ids.handoffs), pick([{ deleted: !below(2) }, { legId: pick(ids.legs) }])),
      () => patch('handoffs', pick(ids.handoffs), { at: 1e12 + below(4), deleted: true }),
      () =>
        patch(
          'legs',
          pick(ids.legs),
          pick([{ driveMin: below(99) }, { runnerId: pick(ids.members), driveMin: 1 }]),
        ),
      () =>
        patch(
          'legs',
          pick([newRow(), ...legIds]),
          pick([{ outOfForm: !below(2) }, { leftAt: pick([null, below(1e12)]) }]),
        ),
      () =>
        patch(
          'members',
          pick([newRow(), ...ids.members]),
          pick([{ role: pick(roles) }, { van: pick([1, 2]) }]),
        ),
      () => patch('names', pick(ids.members), { name: `Name ${below(99)}` }),
      () => patch('fitness', pick(ids.members), { ...EFFORT, durationSec: 3000 + below(99) }),
    ];
    const start = Date.now();
    const queues = new Map(phones.map((phone) => [phone, []]));
    for (let turn = 0; turn < 360; turn++) {
      const phone = pick([captain, pick(phones)]);
      const made = pick(makers)();
      const change = phone.sign([made], { logicalTimestamp: start + below(40) });
      if (made.id === newRow()) ids[made.table] = [...ids[made.table], rowId(change)];
      for (const courier of new Set([phone, pick(phones)])) queues.get(courier).push(change);
    }

    const outcomes = new Set();
    async function deliver([phone, queue]) {
      await admitPhone(phone.account, teamId);
      while (queue.length > 0) {
        const batch = queue.splice(0, 20);
        const answers = await phone.push(...batch);
        answers.forEach((answer) => outcomes.add(answer));
        queue.push(...batch.filter((_, index) => answers[index] === 'notYet'));
        await phone.pull();
      }
    }
    await Promise.all([...queues].map(deliver));

    expect([...outcomes].sort()).toEqual(['applied', 'notYet', 'role']);
    const team = await settled();
    const idsOf = ({ changes }) => changes.map(({ id }) => id);
    for (const phone of phones) expect(idsOf(await phone.pull())).toEqual(idsOf(team));
    const serverSeqs = team.changes.filter(({ device }) => device === 0).map(({ seq }) => seq);
    expect(serverSeqs).toEqual(times(serverSeqs.length, (index) => index + 1));
    expect(team.devices.size).toBe(24);
  });

  test('a push waits behind a slow commit, so a pull in between passes nothing', async () => {
    const { captain, settled } = await teamWith();
    const slow = captain.sign([tap(null)]);
    let pushed;
    await supabase.sql.begin(async (sql) => {
      await pushInSql(sql, captain, [slow]);
      pushed = captain.save([tap(null)]);
      await waitUntilBlocking(sql);
      expect((await captain.pull()).records).toEqual([]);
    });
    await pushed;
    expect((await captain.pull()).records).toHaveLength(2);
    await settled();
  });

  test('deleteTeam waits for a push in progress without a deadlock', async () => {
    const { teamId, captain } = await teamWith();
    let deletion;
    await supabase.sql.begin(async (transaction) => {
      await transaction`select private.lock_team(${teamId})`;
      deletion = supabase.deleteTeam(teamId);
      await waitUntilBlocking(transaction);
      const verdicts = await pushInSql(transaction, captain, [captain.sign([tap(null)])]);
      expect(verdicts).toMatchObject([{ verdict: 'applied' }]);
    });
    await deletion;
    expect(await supabase.sql`select from teams where id = ${teamId}`).toHaveLength(0);
  });

  test('an idle pull reads no more of the database with 1,000 teams in it than with 10', async () => {
    const { teamId, captain } = await teamWith(['runner', 'runner']);
    await pushAll(
      captain,
      times(20, () => captain.sign([tap(null)])),
    );
    const after = (await captain.pull()).changes.length;
    const pagesRead = () =>
      supabase.sql.begin(async (sql) => {
        await sql`select set_config('request.jwt.claim.sub', ${captain.account.id}, true), set_config('role', 'authenticated', true)`;
        const plans = [after, after, after - 1].map((position) =>
          sql`
            explain (analyze, buffers, format json) select position, bytes from changes
            where team_id = ${teamId} and position > ${position} order by position limit ${MAX_PAGE_SIZE}`.values(),
        );
        const pages = (await Promise.all(plans)).map(
          ([[[{ Plan }]]]) => Plan['Shared Hit Blocks'] + Plan['Shared Read Blocks'],
        );
        return pages.slice(1);
      });
    try {
      await addBulkTeams(supabase.sql, teamId, 9);
      await pagesRead();
      const few = await pagesRead();
      await addBulkTeams(supabase.sql, teamId, 990);
      await pagesRead();
      const many = await pagesRead();
      // The allowance is for indexes that have grown a level or two. A scan would read thousands.
      many.forEach((pages, index) => expect(pages).toBeLessThanOrEqual(few[index] + 6));
    } finally {
      await removeBulkTeams(supabase.sql);
    }
  });
});

describeWithSupabase('limits', () => {
  test('a course holds 400 legs, and can be replaced whole in one change', async () => {
    const { captain, legIds, settled } = await teamWith([], { legCount: limits.legs });
    const leg = (index) =>
      patch('legs', newRow(index), { position: index, distanceKm: 8, profile: times(64, (step) => step) });
    const replacement = [
      ...times(limits.legs, leg),
      ...legIds.map((id) => patch('legs', id, { deleted: true })),
    ];
    expect(await captain.push(captain.sign([leg(0)]), captain.sign(replacement))).toEqual([
      'limit',
      'applied',
    ]);
    expect((await settled()).legs).toHaveLength(limits.legs);
  });

  test('a roster holds 60, however they come', async () => {
    const { teamId, captain, inviteCode, settled } = await teamWith();
    const entries = (count) => times(count, (index) => patch('members', newRow(index), { van: 1 }));
    const entryId = rowId(await captain.save(entries(1)));
    await captain.account.act('claim', { teamId, entryId });
    await captain.save(entries(limits.members - 1));

    expect(await captain.push(captain.sign(entries(1)))).toEqual(['limit']);
    await expect(joinTeam(await supabase.signIn(), inviteCode)).rejects.toThrow('teamFull');
    await expect(captain.account.act('unclaim', { teamId, entryId })).rejects.toThrow('teamFull');
    expect((await settled()).members).toHaveLength(limits.members);
  });

  test('an account is on 100 teams at most, so its list fits one reply', async () => {
    const { account } = (await teamWith()).captain;
    await supabase.sql`
      with more as (insert into teams select from generate_series(1, 98) returning id)
      insert into memberships (team_id, id, user_id, role) select id, '0.1.0', ${account.id}, 'captain' from more`;
    await createTeam(account);
    await expect(createTeam(account)).rejects.toThrow('tooManyTeams');
    await account.call('delete-account', {});
  });

  test('a full log refuses edits and newcomers, but never a handoff, a new phone or a deletion', async () => {
    const { teamId, captain, others, inviteCode, settled } = await teamWith(['runner']);
    const unwritten = limits.changes - 1 - (await settled()).changes.length;
    await supabase.sql`update private.ledgers set change_count = change_count + ${unwritten} where team_id = ${teamId}`;
    const edits = times(2, (index) => captain.sign([patch('team', '', { name: `Owls ${index}` })]));
    expect(await captain.push(...edits, captain.sign([tap(null)]))).toEqual(['applied', 'limit', 'applied']);
    await expect(joinTeam(await supabase.signIn(), inviteCode)).rejects.toThrow('logFull');
    await (await admitPhone(captain.account, teamId)).save([tap(null, Date.now(), 'correction')]);
    await others[0].account.call('delete-account', {});
    expect(await settled()).toMatchObject({ name: 'Owls 0', members: [{}], records: [{}, {}] });
  });
});
