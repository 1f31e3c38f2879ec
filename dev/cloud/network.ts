// One phone's way to the real server, which can be cut, restored and made to misbehave.
import { setImmediate as settle } from 'node:timers/promises';
import { createSignal } from '@/lib/signal';
import { SECOND_MS } from '@/lib/time';
import { fetchLocally } from '../supabase/fetchLocally';
import { createVirtualClock } from '../testing/virtualClock';

/** Replies that come from something between the phone and the server. */
const substituteReplies = {
  serverError: () => Response.json({ message: 'Internal server error' }, { status: 500 }),
  rateLimit: () => Response.json({ message: 'Too many requests' }, { status: 429 }),
  portal: () => new Response('<h1>Log in to use this Wi-Fi</h1>', { status: 403 }),
  portalJson401: () => Response.json({ error: 'unauthorized' }, { status: 401 }),
  portalJson200: () => Response.json({ captive: true }),
  paused: () => new Response('Project paused', { status: 540 }),
};

/** A Response is returned in place of the server's. */
export type Incident = 'lostRequest' | 'lostReply' | keyof typeof substituteReplies | Response;

export interface SentRequest {
  /** With its query, as in `/auth/v1/token?grant_type=refresh_token`. */
  path: string;
  token: string;
  body: string;
}

const createNetworkError = () => new TypeError('Network request failed');

async function deliver(
  incident: Incident | null,
  ...[url, options]: Parameters<typeof fetch>
): Promise<Response> {
  if (incident instanceof Response) return incident;
  if (incident === 'lostRequest') throw createNetworkError();
  if (incident && incident !== 'lostReply') return substituteReplies[incident]();
  const response = await fetchLocally(url, options);
  const body = await response.text();
  if (incident === 'lostReply') throw createNetworkError();
  return new Response(body || null, response);
}

export type Network = ReturnType<typeof createNetwork>;

export function createNetwork() {
  const changes = createSignal();
  const inFlight = new Set<Promise<unknown>>();
  let isOn = true;

  /** Advances `network.clock` by the time that the request takes, and fails if its timeout elapses. */
  async function simulateTransfer(response: Response, options?: RequestInit): Promise<Response> {
    if (!network.link) return response;
    const bytes = String(options?.body ?? '').length + (await response.clone().text()).length;
    const durationMs = network.link.roundTripMs + (bytes / network.link.bytesPerSecond) * SECOND_MS;
    if (await network.clock.advanceUntil(() => !!options?.signal?.aborted, durationMs))
      throw createNetworkError();
    return response;
  }

  const network = {
    /** Request timeouts run on this clock, which only `link` advances. */
    clock: createVirtualClock(0),
    link: null as { roundTripMs: number; bytesPerSecond: number } | null,
    /** Decides what befalls each request while there is a signal. */
    incident: (_request: SentRequest): Incident | null => null,
    /** Every request that the phone tried to make. */
    requests: [] as SentRequest[],
    onChange: changes.subscribe,

    /** Applies `incident` to the next request whose path contains `pathPart`. */
    failOnce(pathPart: string, incident: Incident): void {
      network.incident = ({ path }) => {
        if (!path.includes(pathPart)) return null;
        network.incident = () => null;
        return incident;
      };
    },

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
      const reply = deliver(isOn ? network.incident(request) : 'lostRequest', url, options).then((response) =>
        simulateTransfer(response, options),
      );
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
