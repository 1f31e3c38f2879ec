// What a page and the radio server say to each other: calls on a handset's two native objects, and their outcomes.

/** Stands for a call's listener among its arguments. */
export const LISTENER = '<listener>';

export type Target = 'manager' | 'module';

export type FromPage = { id: number } & (
  { type: 'call'; target: Target; method: string; args: unknown[] } | { type: 'remove' }
);

export type ToPage = { id: number; type: 'resolve' | 'reject' | 'listener'; args: unknown[] };
