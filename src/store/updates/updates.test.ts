import { countSmsSegments, createStintText } from '@dev/testing/stintUpdate';

test.each(['captain', 'runner'])(
  'six handoffs, a hold and the line fit three segments from a %s',
  async (senderRole) => {
    expect(countSmsSegments(await createStintText({ handoffCount: 6, senderRole }))).toBeLessThanOrEqual(3);
  },
);

test('the readable line says when the other van should expect the runner', async () => {
  expect(await createStintText({ handoffCount: 4, senderRole: 'captain' })).toMatch(
    /^Runner due at exchange 6: 10:\d\dam\. Van 2 leave by 10:\d\dam\. legwork:\/\/u\/[\w-]+$/,
  );
});
