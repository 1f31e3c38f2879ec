// Every request has a deadline, and whatever is not the server's own answer comes back as one plain outage.
import { clock } from '../device/clock';

const TIMEOUT_MS = 10_000;
/** An upload gets longer, at the speed of a very poor link. */
const SLOWEST_BYTES_PER_MS = 4;
const NO_CONTENT = 204;

export const OUTAGE_STATUS = 503;

/** A response and not a rejection, because the SDK logs each rejection as an error. */
const outage = (): Response =>
  new Response('{}', { status: OUTAGE_STATUS, headers: { 'Content-Type': 'application/json' } });

export function guardFetch(send: typeof fetch): typeof fetch {
  return async (url, options) => {
    const controller = new AbortController();
    const uploadBytes = typeof options?.body === 'string' ? options.body.length : 0;
    const stopTimer = clock.after(TIMEOUT_MS + uploadBytes / SLOWEST_BYTES_PER_MS, () => controller.abort());
    try {
      const response = await send(url, { ...options, signal: controller.signal });
      if (response.status === NO_CONTENT) return response;
      // The body is read here so that the deadline covers it. A captive portal's page, or half a reply, is not JSON.
      const body = await response.text();
      JSON.parse(body);
      return new Response(body, { status: response.status, headers: response.headers });
    } catch {
      return outage();
    } finally {
      stopTimer();
    }
  };
}
