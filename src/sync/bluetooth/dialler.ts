// When to dial. A phone short of links dials anyone; any phone dials an address that it does not know, which may
// be the other van; and now and then it dials a teammate it has no link to, so that no two groups stay apart.
import type { Host, Unsubscribe } from '@/lib/ports';
import type { AddressBook, Entry } from './addressBook';
import type { Link } from './link';
import { isRelay, LINKS } from './linkChoice';
import type { Central, Pipe, PipeListener } from './radio';

/** The adapter times the connection. This also covers a service discovery that hangs. */
const DIAL_MS = 12_000;
/** A dial that takes longer than this to fail found nobody there. */
const IN_VAIN_MS = 5000;
const ROTATION_MS = { usual: 60_000, relay: 3000 };

interface DiallerSetting {
  central: Central;
  service: string;
  book: AddressBook;
  platform: Host['platform'];
  elapsed(): number;
  jittered(ms: number): number;
  accept(pipe: Pipe, dialled: Entry): PipeListener;
  onFail(): void;
}

export function createDialler({
  central,
  service,
  book,
  platform,
  elapsed,
  jittered,
  accept,
  onFail,
}: DiallerSetting) {
  const dials = new Map<Entry, { startedAt: number; isGuess: boolean; stop: Unsubscribe }>();
  let dialledAt = 0;
  let rotationMs = jittered(ROTATION_MS.usual);

  function giveUp(entry: Entry, startedAt: number): void {
    dials.delete(entry);
    book.backOff(entry);
    if (elapsed() - startedAt > IN_VAIN_MS && entry.seenAt <= startedAt) entry.presence = 'gone';
  }

  function dial(entry: Entry): void {
    const startedAt = elapsed();
    dialledAt = startedAt;
    rotationMs = jittered(ROTATION_MS.usual);
    entry.isBusy = true;
    const stop = central.dial(service, entry.address, {
      accept(pipe) {
        dials.delete(entry);
        return accept(pipe, entry);
      },
      onFail() {
        giveUp(entry, startedAt);
        onFail();
      },
    });
    dials.set(entry, { startedAt, isGuess: entry.presence === 'guess', stop });
  }

  return {
    tick(links: readonly Link[]): void {
      const now = elapsed();
      for (const [entry, { startedAt, stop }] of dials) {
        if (now - startedAt <= DIAL_MS) continue;
        stop();
        giveUp(entry, startedAt);
      }
      // Android makes one attempt at a time. A sleeping iPhone has no timer to end a guess, so it dials past one.
      const isEngaged = [...dials.values()].some(({ isGuess }) => !isGuess || platform !== 'ios');
      if (isEngaged || links.length > LINKS.most) return;
      const proved = links.filter(({ peer }) => peer.device !== null);
      const wantsAnyone =
        proved.length < LINKS.least || now - dialledAt >= (isRelay(proved) ? ROTATION_MS.relay : rotationMs);
      const next = book
        .candidates(proved.map(({ peer }) => peer.device))
        .find(({ device }) => wantsAnyone || device === null);
      if (next) dial(next);
    },

    hangUp(): void {
      dials.forEach(({ stop }) => stop());
      dials.clear();
    },
  };
}
