// Signing out and deleting the account while the phone holds a tap, or when a reply is lost.
import { assertConverged, createCloudTeam } from '@dev/cloud/cloudTeam';
import { searchDatabase } from '@dev/supabase/searchDatabase';
import { describeWithSupabase, supabase } from '@dev/supabase/testWithSupabase';

async function createFixture() {
  const fixture = await createCloudTeam(supabase);
  const { captain, phones, record, clock } = fixture;
  return {
    ...fixture,
    runner: phones[1],
    /** The signal then returns without the phone being notified. */
    async saveUnsentTap(phone) {
      phone.network.setSignal(false);
      await phone.save([record(1, clock.now())]);
      await phone.network.quiet();
      phone.network.setSignal(true, false);
    },
    countServerRecords: async () => (await assertConverged(supabase, [captain])).records.length,
  };
}

describeWithSupabase('signing out', () => {
  test.each(['open', 'closed'])('first delivers an unsent tap of a team that is %s', async (state) => {
    const { runner, saveUnsentTap, countServerRecords } = await createFixture();
    await saveUnsentTap(runner);
    if (state === 'closed') await runner.stores.team.getState().close();
    expect(await runner.actions.signOut()).toBeNull();
    expect(await countServerRecords()).toBe(1);
  });
});

describeWithSupabase('a deletion that the signal cuts off', () => {
  async function deleteWithIncident(incident) {
    const { runner } = await createFixture();
    runner.network.incident = ({ path }) => {
      if (!path.endsWith('/delete-account')) return null;
      runner.network.setSignal(false, false);
      return incident;
    };
    expect(await runner.actions.deleteAccount()).toBe('deletionUnconfirmed');
    const phone = await runner.restart(false);
    phone.network.setSignal(true);
    await phone.network.quiet();
    return phone;
  }

  test('is reported as done after a restart, if the server carried it out', async () => {
    const phone = await deleteWithIncident('lostReply');
    expect([phone.account().identity, phone.noticeTexts()]).toEqual([
      null,
      ['Your account has been deleted.'],
    ]);
  });

  test('leaves the phone signed in, if the request never arrived', async () => {
    const phone = await deleteWithIncident('lostRequest');
    expect([phone.status().isOnline, phone.noticeTexts()]).toEqual([
      true,
      [expect.stringContaining('not deleted')],
    ]);
  });
});

describeWithSupabase('the other phone of a deleted account', () => {
  async function createOtherPhone() {
    const fixture = await createFixture();
    const { email } = fixture.runner.account().identity;
    const phone = await fixture.newPhone(undefined, email);
    await phone.actions.openTeam(fixture.teamId);
    await phone.network.quiet();
    await fixture.runner.actions.deleteAccount();
    return { ...fixture, phone, email };
  }

  test('is not online', async () => {
    const { phone } = await createOtherPhone();
    await phone.stores.online.syncNow();
    expect(phone.status()).toMatchObject({ isOnline: false, needsSignIn: true });
  });

  test('creates no account by signing in again', async () => {
    const { phone, email } = await createOtherPhone();
    expect(await phone.actions.sendCode(email)).toBe('noAccount');
    expect(await searchDatabase(supabase.sql, email)).toEqual([]);
  });

  test('delivers its unsent tap under a new account, and only then erases the team', async () => {
    const { phone, email, saveUnsentTap, countServerRecords } = await createOtherPhone();
    await saveUnsentTap(phone);
    await phone.actions.sendCode(email, true);
    await phone.actions.signIn(email, await supabase.readCode(email));
    await phone.network.quiet();
    expect([await countServerRecords(), phone.stores.team.getState().replica]).toEqual([1, null]);
  });
});
