// When a former member's phone lets go of the team, against scripted answers.
import { createTestTeam, RACE_START } from '@dev/testing/testTeam';
import { HOUR_MS, MINUTE_MS } from '@/lib/time';
import { createReconciler } from './reconciler';
import { CloudError } from './server';

async function removedPhone(verdict) {
  const world = createTestTeam({ people: 2 });
  const phone = await world.phone(1);
  const id = String(phone.replica.credentials.device);
  const revocation = world.signer.sign([{ table: 'devices', id, set: { revoked: true } }]);
  await phone.replica.receiveFromServer([revocation.bytes]);
  const server = {
    push: jest.fn(async ({ changes }) => ({ isMember: false, verdicts: changes.map(() => ({ verdict })) })),
    pull: jest.fn(async () => []),
  };
  return {
    ...createReconciler(phone.replica, server, phone.host),
    clock: world.clock,
    phone,
    server,
    tap: () => phone.save([world.record(1, RACE_START)]),
  };
}

test('a tap made during the last round is delivered, however long ago the removal was heard of', async () => {
  const { run, clock, phone, server, tap } = await removedPhone('applied');
  server.push.mockRejectedValueOnce(new CloudError('offline'));
  await expect(run()).rejects.toThrow('offline');
  await clock.advance(HOUR_MS);

  server.pull.mockImplementationOnce(() => tap().then(() => []));
  expect([await run(), await run()]).toEqual(['member', 'removed']);
  expect(phone.replica.listUnsent()).toEqual([]);
});

test('a tap that the server keeps putting off holds the team for five minutes', async () => {
  const { run, clock, tap } = await removedPhone('notYet');
  await tap();
  const answers = [];
  for (let minute = 0; minute <= 5; minute++) {
    answers.push(await run());
    await clock.advance(MINUTE_MS);
  }
  expect(answers).toEqual([...Array(5).fill('member'), 'removed']);
});
