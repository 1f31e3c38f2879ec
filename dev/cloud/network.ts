// One phone's way to the real server, which can be cut, restored and made to misbehave.
import { setImmediate as settle } from 'node:timers/promises';
import { createSignal } from '@/lib/signal';

export type Incident = 'lostRequest' | 'lostReply' | 'serverError' | 'rateLimit' | 'portal';

export interface SentRequest {
  /** With its query, as in `/auth/v1/token?grant_type=refresh_token`. */
  path: string;
  token: string;
  body: string;
}

const refusal = (status: number) => Response.json({ message: 'Made to fail' }, { status });

const failed = () => new TypeError('Network request failed');

async function deliver(
  incident: Incident | null,
  ...[url, options]: Parameters<typeof fetch>
): Promise<Response> {
  switch (incident) {
    case 'lostRequest':
      throw failed();
    case 'serverError':
      return refusal(500);
    case 'rateLimit':
      return refusal(429);
    case 'portal':
      return new Response('<h1>Log in to use this Wi-Fi</h1>', { status: 403 });
  }
  const response = await fetch(url, options);
  const body = await response.text();
  if (incident === 'lostReply') throw failed();
  return new Response(body || null, response);
}

export type Network = ReturnType<typeof createNetwork>;

export function createNetwork() {
  const changes = createSignal();
  const inFlight = new Set<Promise<unknown>>();
  let isOn = true;

  const network = {
    /** Decides what befalls each request while there is a signal. */
    incident: (_request: SentRequest): Incident | null => null,
    /** Every request that the phone tried to make. */
    requests: [] as SentRequest[],
    onChange: changes.subscribe,

    /** With `isNoticed` false the phone's system says nothing, and only a retry finds out. */
    setSignal(hasSignal: boolean, isNoticed = true): void {
      isOn = hasSignal;
      if (isNoticed) changes.emit();
    },

    fetch(...[url, options]: Parameters<typeof fetch>): Promise<Response> {
      const { pathname, search } = new URL(String(url));
      const token = new Headers(options?.headers).get('Authorization')?.replace('Bearer ', '') ?? '';
      const request = { path: pathname + search, token, body: String(options?.body ?? '') };
      network.requests.push(request);
      const reply = deliver(isOn ? network.incident(request) : 'lostRequest', url, options);
      inFlight.add(reply);
      return reply.finally(() => inFlight.delete(reply));
    },

    /** Resolves once nothing is in flight. Call it between steps of a virtual clock. */
    async quiet(): Promise<void> {
      do {
        await Promise.allSettled(inFlight);
        await settle();
        await settle();
      } while (inFlight.size > 0);
    },
  };
  return network;
}
