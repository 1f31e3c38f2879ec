import { FORECAST_PORT, runsWithSupabase } from './cli';
import { type Running, startSupabase } from './lifecycle';

declare global {
  var legworkSupabase: Running | undefined;
}

export default async function jestSetup(): Promise<void> {
  if (!runsWithSupabase) return;
  globalThis.legworkSupabase = await startSupabase(FORECAST_PORT);
  process.env.LEGWORK_SUPABASE = JSON.stringify(globalThis.legworkSupabase.status);
}
