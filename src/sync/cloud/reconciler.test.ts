// When a former member's phone may erase the team, against scripted replies.
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { DAY_MS } from '@/lib/time';
import { createReconciler } from './reconciler';
import { CloudError } from './server';

async function createFixture({ verdict = 'applied', isRevoked = true } = {}) {
  const { phone: createPhone, signer, clock, record } = createTestTeam({ people: 2 });
  const phone = await createPhone(1);
  const id = String(phone.replica.credentials.device);
  const revocation = signer.sign([{ table: 'devices', id, set: { revoked: true } }]);
  if (isRevoked) await phone.replica.receiveFromServer([revocation.bytes]);
  const server = {
    push: jest.fn(async ({ changes }) => ({ isMember: false, verdicts: changes.map(() => ({ verdict })) })),
    getLogHead: async () => null,
  };
  const { run } = createReconciler(phone.replica, server, phone.host, () => 'user');
  return { run, clock, phone, server, saveTap: () => phone.save([record(1, RACE_START)]) };
}

test('a revoked phone is removed once its tap is delivered', async () => {
  const { run, phone, saveTap } = await createFixture();
  await saveTap();
  expect([await run(), phone.replica.listUnsent()]).toEqual(['removed', []]);
});

test('a tap that the server defers keeps the team on the phone indefinitely', async () => {
  const { run, clock, saveTap } = await createFixture({ verdict: 'notYet' });
  await saveTap();
  await expect(run()).rejects.toThrow('notMember');
  await clock.advance(30 * DAY_MS);
  await expect(run()).rejects.toThrow('notMember');
});

test('a phone is not removed without a signed revocation', async () => {
  const { run } = await createFixture({ isRevoked: false });
  await expect(run()).rejects.toThrow('notMember');
});

test('a deleted team stays on a phone that has unsent changes', async () => {
  const { run, server, saveTap } = await createFixture({ isRevoked: false });
  server.push.mockRejectedValue(new CloudError('teamDeleted'));
  await saveTap();
  await expect(run()).rejects.toThrow('teamDeleted');
});
