import { runsWithSupabase } from './cli';
import { type Running, startSupabase } from './lifecycle';

declare global {
  var legworkSupabase: Running | undefined;
}

export default async function jestSetup(): Promise<void> {
  if (!runsWithSupabase) return;
  globalThis.legworkSupabase = await startSupabase();
  process.env.LEGWORK_SUPABASE = JSON.stringify(globalThis.legworkSupabase);
}
