import { i18n } from '@/i18n';
import { joinSchema } from './schemas';

const read = (code) => joinSchema.safeParse({ code, displayName: 'Sam' }).data?.code;

test('an invite code is read however it is typed, and out of a pasted invitation', () => {
  const invitation = i18n.t('roster.invite.message', { team: 'MILERS', code: 'K7QX2M' });
  for (const typed of ['K7QX2M', ' k7q x2m ', 'K7Q-X2M', invitation]) expect(read(typed)).toBe('K7QX2M');
  for (const typed of ['', 'K7QX2', 'K7QX2MM', 'K7QX2!']) expect(read(typed)).toBeUndefined();
});
