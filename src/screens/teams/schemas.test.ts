import { i18n } from '@/i18n';
import { joinSchema, setupSchema } from './schemas';

const read = (code) => joinSchema.safeParse({ code, displayName: 'Sam' }).data?.code;

test('an invite code is read however it is typed, and out of a pasted invitation', () => {
  const invitation = i18n.t('roster.invite.message', { team: 'MILERS', code: 'K7QX2M' });
  for (const typed of ['K7QX2M', ' k7q x2m ', 'K7Q-X2M', invitation]) expect(read(typed)).toBe('K7QX2M');
  for (const typed of ['', 'K7QX2', 'K7QX2MM', 'K7QX2!']) expect(read(typed)).toBeUndefined();
});

test('a team starts within a day of its race, so a date that was left behind is caught', () => {
  const race = {
    displayName: '',
    teamName: 'Owls',
    name: 'Relay',
    timeZone: 'UTC',
    terrain: 'road',
    vanCount: 2,
    legCount: 36,
    bufferPct: 8,
  };
  const startAt = Date.UTC(2027, 7, 27, 6);
  const errorAfter = (hours) =>
    setupSchema({ asksName: false, lastFilledLeg: 0 }).safeParse({
      ...race,
      startAt,
      teamStartAt: startAt + hours * 3_600_000,
    }).error?.issues[0].message;
  expect([-1, 0, 23, 24].map(errorAfter)).toEqual([
    i18n.t('teams.setup.beforeRace'),
    undefined,
    undefined,
    i18n.t('teams.setup.longAfterRace'),
  ]);
});

test('an invisible display name is rejected', () => {
  expect(joinSchema.safeParse({ code: 'K7QX2M', displayName: '\u200b\u3164' }).success).toBe(false);
});
