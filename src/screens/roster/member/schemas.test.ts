import { createTestTeam } from '@dev/testing/testTeam';
import { createMemberSchema } from './schemas';

const team = createTestTeam({ people: [{ name: 'Chloé' }], legs: 0 }).derive();
const parse = (values) =>
  createMemberSchema(team, undefined).safeParse({
    name: 'Ana',
    isDriver: false,
    van: 1,
    role: 'runner',
    phone: '',
    note: '',
    ...values,
  });

test.each(['', '\u200b', '\u3164 \u2800', 'CHLOE', 'Chlo\u200dé'])('the name %j is rejected', (name) => {
  expect(parse({ name }).success).toBe(false);
});

test.each([
  ['(503) 555-0142', '(503) 555-0142'],
  ['\u202a+1 503\u2011555\u20110142\u202c ', '+1 503\u2011555\u20110142'],
  ['ask Sam', undefined],
  ['12', undefined],
])('the phone number %j is read as %j', (phone, expected) => {
  expect(parse({ phone }).data?.phone).toBe(expected);
});

test('a member whose stored name is invisible can still save a phone number', () => {
  const unnamedTeam = createTestTeam({ people: [{}, { name: '\u200b' }], legs: 0 }).derive();
  const member = unnamedTeam.members[1];
  const values = { ...member, phone: '555 0100', note: '' };
  expect(createMemberSchema(unnamedTeam, member).safeParse(values).success).toBe(true);
});
