// Writes the wake-up sound: `npx tsx dev/alarms/makeSound.ts`. Four rising notes, repeated ever louder.
import { writeFileSync } from 'node:fs';

const RATE = 8000;
/** iOS plays its default sound in place of one that lasts 30 seconds or more. */
const SECONDS = 28;
const NOTES_HZ = [1047, 1319, 1568, 2093];
const NOTE_SEC = 0.15;

function level(time: number): number {
  const inBar = time % 1;
  const hertz = NOTES_HZ[Math.floor(inBar / NOTE_SEC)] ?? 0;
  const inNote = inBar % NOTE_SEC;
  const envelope = Math.min(1, inNote / 0.005, (NOTE_SEC - inNote) / 0.06);
  return Math.sin(2 * Math.PI * hertz * inNote) * envelope * Math.min(0.95, 0.4 + time / 10);
}

const samples = Int16Array.from({ length: RATE * SECONDS }, (_, index) => level(index / RATE) * 32767);
const words = (...values: number[]) => Buffer.from(Uint32Array.from(values).buffer);
const MONO_PCM = 0x0001_0001;
const SIXTEEN_BITS = 0x0010_0002;

writeFileSync(
  'assets/sounds/wake.wav',
  Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    words(16, MONO_PCM, RATE, RATE * 2, SIXTEEN_BITS),
    Buffer.from('data'),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]),
);
