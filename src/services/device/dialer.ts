// Opens the phone's own dialler or messaging app.
import { Linking } from 'react-native';

/** Keeps a leading plus and the digits, and drops a trunk prefix such as the "(0)" in "+44 (0)20". */
const toDialString = (phone: string): string =>
  phone
    .trim()
    .replace(/^(\+\d+)\s*\(0\)/, '$1')
    .replace(/(?!^\+)\D/g, '');

/** Rejects if no app handles `scheme`. */
export const openDialer = (scheme: 'tel' | 'sms', phone: string): Promise<unknown> =>
  Linking.openURL(`${scheme}:${toDialString(phone)}`);
