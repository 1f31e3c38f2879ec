// The sign-in codes that a local Supabase has "sent": to Mailpit with the official CLI, or else to its log.
import { readFile } from 'node:fs/promises';
import type { Status } from './cli';

interface SentCode {
  id: string;
  email: string;
  code: string;
}

async function fromMailpit(url: string): Promise<SentCode[]> {
  const response = await fetch(`${url}/api/v1/messages?limit=200`);
  const { messages }: { messages: { ID: string; To: { Address: string }[]; Snippet: string }[] } =
    await response.json();
  return messages.reverse().map(({ ID, To, Snippet }) => ({
    id: ID,
    email: To[0]?.Address ?? '',
    code: /\d{6,10}/.exec(Snippet)?.[0] ?? '',
  }));
}

async function fromLog(path: string): Promise<SentCode[]> {
  const mails = (await readFile(path, 'utf8')).matchAll(/^To: (\S+)$[^]*?code is: (\d{6,10})$/gm);
  return [...mails].map(({ index, 1: email = '', 2: code = '' }) => ({ id: String(index), email, code }));
}

/** Oldest first. */
export function sentCodes({ mailpitUrl, mailLog }: Status): Promise<SentCode[]> {
  if (mailpitUrl) return fromMailpit(mailpitUrl);
  if (mailLog) return fromLog(mailLog);
  throw new Error('`supabase status` names neither Mailpit nor a log to read sign-in codes from');
}
