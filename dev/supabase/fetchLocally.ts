import { setImmediate as settle } from 'node:timers/promises';

/**
 * The server closes a connection that is idle for 5 s. If signing many changes blocks the event loop meanwhile, `fetch`
 * still reuses it, and fails. Two immediates always span a poll phase, in which Node reads the close.
 */
export async function fetchLocally(...[url, options]: Parameters<typeof fetch>): Promise<Response> {
  await settle();
  await settle();
  return fetch(url, options);
}
