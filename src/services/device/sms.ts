import { isAvailableAsync, sendSMSAsync } from 'expo-sms';
import { type ShareOutcome, shareText } from './share';

/** Opens the messaging app with `message` addressed to `phoneNumber`, or the share sheet if either is missing. */
export async function composeSms(phoneNumber: string | undefined, message: string): Promise<ShareOutcome> {
  if (!phoneNumber || !(await isAvailableAsync())) return shareText(message);
  await sendSMSAsync(phoneNumber, message);
  return 'offered';
}
