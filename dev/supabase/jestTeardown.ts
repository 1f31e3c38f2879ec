export default async function jestTeardown(): Promise<void> {
  await globalThis.legworkSupabase?.stop();
}
