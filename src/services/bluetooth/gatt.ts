// What both roles agree on. The service's own UUID differs for each team.

export const WRITE_UUID = '8d1c52e1-6f0b-4c57-9a3e-41b7c0d9e2a6';
export const NOTIFY_UUID = '8d1c52e2-6f0b-4c57-9a3e-41b7c0d9e2a6';

const MIN_FRAME_BYTES = 20;
/** An attribute holds no more, though the largest MTU has room for 514. */
const MAX_FRAME_BYTES = 512;

export const clampFrameBytes = (reported: number): number =>
  Math.max(MIN_FRAME_BYTES, Math.min(reported, MAX_FRAME_BYTES));
