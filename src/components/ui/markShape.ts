// Legwork's mark, on a square of 100: a road that bends into an L under the moon, with the next leg about to begin.
export const markShape = {
  strokeWidth: 14,
  road: 'M20 16 V62 Q20 84 42 84 H47',
  nextLeg: 'M67 84 H82',
  moon: 'M61 17 A20 20 0 1 0 83 43 A17 17 0 0 1 61 17 Z',
};
