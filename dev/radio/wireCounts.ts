// Counts the bytes in every frame, both ways, while two phones on the shipped code bring the fixture level.
import type { Change } from '@shared/change';
import { createAssembler } from '@/sync/bluetooth/framing';
import type { Frame } from './medium';
import { areAllSynced, createScene } from './scene';
import type { signFixture } from './wireFixture';

/** Each side's Noise message and its hello. An admission that has to be shown counts as sync. */
const HANDSHAKE_MESSAGES = 2;
/** Long enough for any last answer, and short of the first heartbeat. */
const SETTLE_MS = 2000;

export const countBytes = (items: readonly { bytes: Uint8Array }[]): number =>
  items.reduce((sum, { bytes }) => sum + bytes.length, 0);

function handshakeFrames(frames: readonly Frame[]): Frame[] {
  return [...new Set(frames.map(({ from }) => from))].flatMap((side) => {
    const assemble = createAssembler();
    let messages = 0;
    return frames.filter(({ from, bytes }) => {
      if (from !== side || messages === HANDSHAKE_MESSAGES) return false;
      if (assemble(bytes, Infinity)) messages++;
      return true;
    });
  });
}

export async function countWire({ credentials, changes }: ReturnType<typeof signFixture>, mtu: number) {
  /** Only one of the two advertises, so that there is exactly one link. */
  async function meet(downloads: (readonly Change[])[]) {
    const scene = createScene();
    const phones = await scene.phones((person) => ({
      mtu,
      credentials: credentials[person],
      download: downloads[person],
      canAdvertise: person === 0,
    }));
    const frames = scene.air.capture();
    async function settle(): Promise<number> {
      await scene.waitUntil(
        () => areAllSynced(phones) && phones.every((phone) => phone.getStatus().peers[0]?.isSynced),
        600,
      );
      await scene.clock.advance(SETTLE_MS);
      return countBytes(frames) - countBytes(handshakeFrames(frames));
    }
    return { phones, settle, bytes: await settle(), handshake: countBytes(handshakeFrames(frames)) };
  }

  /** Whichever phone is the one behind, the dearer case counts. */
  const catchUp = async (behind: readonly Change[]) =>
    Math.max((await meet([changes, behind])).bytes, (await meet([behind, changes])).bytes);

  const equal = await meet([changes, changes]);
  const open = await meet([changes.slice(0, -6), changes.slice(0, -6)]);
  let handoff = 0;
  let before = open.bytes;
  for (const [index, { bytes }] of changes.slice(-6).entries()) {
    await open.phones[index % 2]?.replica.receiveFromServer([bytes]);
    const after = await open.settle();
    handoff = Math.max(handoff, after - before);
    before = after;
  }

  return {
    handshake: equal.handshake,
    handoff,
    equal: equal.bytes,
    six: await catchUp(changes.slice(0, -6)),
    cold: await catchUp([]),
  };
}
