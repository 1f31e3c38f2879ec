import { base64 } from '@scure/base';
import { type Change, readChange } from '../_shared/change.ts';
import { call } from './database.ts';

/** The decoded log of `team`, in logical timestamp order. SQL cannot decode it. */
export async function readLog(team: string): Promise<Change[]> {
  const { changes } = await call('read_log', { team });
  return changes.flatMap((text) => readChange(base64.decode(text)) ?? []);
}
