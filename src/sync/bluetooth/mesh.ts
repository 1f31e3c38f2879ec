// This phone's links to its teammates: it takes calls, makes them, and closes what is doubled, spare or revoked.
import type { Host } from '@/lib/ports';
import type { Replica, Update } from '../replica';
import { createAddressBook, type Entry } from './addressBook';
import type { Ending } from './channel';
import type { Curves } from './curves';
import { createDialler } from './dialler';
import { createHoldings } from './holdings';
import { type Link, type LinkSetting, openLink } from './link';
import { spareLink, spareTwin } from './linkChoice';
import { createPieces } from './pieces';
import type { Central, Pipe, PipeListener } from './radio';
import type { TeamKeys } from './teamKeys';

/** A whole team may call at once. Past that, the call that has had longest to prove itself makes way. */
const MOST_UNPROVED = 12;

interface MeshSetting {
  replica: Replica;
  central: Central;
  keys: TeamKeys;
  curves: Curves;
  host: Pick<Host, 'platform' | 'clock' | 'randomBytes' | 'foreground' | 'yieldToEventLoop'>;
  elapsed(): number;
  /** Something has happened that may make other things due. */
  onEvent(): void;
  /** A phone that was wanted could not be reached, or its link broke. */
  onLoss(): void;
}

export function createMesh(setting: MeshSetting) {
  const { replica, central, keys, host, elapsed, onEvent, onLoss } = setting;
  /** Oldest first. */
  let links: readonly Link[] = [];
  const proved = () => links.filter(({ peer }) => peer.device !== null);
  const isHidden = () => host.platform === 'ios' && !host.foreground.isForeground();
  /** From three to five quarters of the time, so that phones do not act in step. */
  const jittered = (ms: number) => ms * (0.75 + (host.randomBytes(1)[0] ?? 0) / 512);

  const holdings = createHoldings(replica.log);
  const book = createAddressBook(elapsed, jittered);
  const { service } = keys;
  const { platform } = host;
  const dialler = createDialler({
    central,
    service,
    book,
    platform,
    elapsed,
    jittered,
    accept,
    onFail: onLoss,
  });
  const linkSetting: LinkSetting = {
    ...setting,
    holdings,
    pieces: createPieces(),
    about: () => ({
      clock: Math.round(host.clock.now()),
      links: new Set(proved().map(({ peer }) => peer.device)).size,
      isHidden: isHidden(),
    }),
  };

  function accept(pipe: Pipe, dialled: Entry | null = null): PipeListener {
    const link: Link = openLink(pipe, dialled === null, linkSetting, {
      onProved(device) {
        if (dialled) dialled.device = device;
        const twin = links.find((other) => other !== link && other.peer.device === device);
        if (twin && link.isLeader()) spareTwin(twin, link, elapsed()).close('duplicate');
      },
      onHeard: onEvent,
      onEnd(ending) {
        links = links.filter((other) => other !== link);
        book.noteEnding(ending, link.peer.device, dialled);
        if (ending === 'duplicate' || ending === 'crowded' || ending === 'refused') onEvent();
        else onLoss();
      },
    });
    links = [...links, link];
    links
      .filter(({ peer }) => peer.device === null)
      .at(-1 - MOST_UNPROVED)
      ?.close('crowded');
    return link.pipeListener;
  }

  return {
    accept,
    proved,
    sight: book.sight,

    /** Call as the log changes, so that nothing more goes to a phone once its revocation is known. */
    follow(update: Update): void {
      holdings.follow(update);
      for (const { peer, close } of links)
        if (peer.device !== null && replica.team.devices.get(peer.device)?.revoked) close('refused');
    },

    tick(mayDial: boolean): void {
      links.forEach((link) => link.tick());
      spareLink(proved(), isHidden(), elapsed())?.close('crowded');
      if (mayDial) dialler.tick(links);
    },

    closeAll(ending: Ending): void {
      dialler.hangUp();
      links.forEach((link) => link.close(ending));
      book.clear();
    },
  };
}
