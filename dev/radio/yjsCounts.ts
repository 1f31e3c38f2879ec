// The same four exchanges in Yjs: a map for each table and each row, a client for each author, and the smallest of
// its two encodings, plain or deflated. It carries no signatures, encryption or framing.
import { deflateRawSync } from 'node:zlib';
import * as Y from 'yjs';
import { seeded } from '../testing/seeded';
import type { FixtureOp } from './wireFixture';

const smallest = (...encodings: Uint8Array[]) =>
  Math.min(...encodings.flatMap((bytes) => [bytes.length, deflateRawSync(bytes, { level: 9 }).length]));

function documentOf(ops: readonly FixtureOp[]): Y.Doc {
  const document = new Y.Doc();
  for (const [author, table, row] of ops) {
    document.clientID = seeded(`client ${author}`).below(2 ** 32);
    document.getMap(table).set(row.id, new Y.Map(Object.entries(row)));
  }
  return document;
}

export function countYjs(ops: readonly FixtureOp[]) {
  const whole = documentOf(ops);
  const vectorLacking = (count: number) => Y.encodeStateVector(documentOf(ops.slice(0, ops.length - count)));
  const update = (count: number) =>
    smallest(
      Y.encodeStateAsUpdate(whole, vectorLacking(count)),
      Y.encodeStateAsUpdateV2(whole, vectorLacking(count)),
    );
  const meeting = (count: number) =>
    smallest(vectorLacking(0)) + smallest(vectorLacking(count)) + update(count) + update(0);
  return { handoff: update(1), equal: meeting(0), six: meeting(6), cold: meeting(ops.length) };
}
