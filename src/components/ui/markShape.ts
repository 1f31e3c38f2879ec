// Legwork's mark, on a square of 100: an L of two legs, leaning into its stride, with the baton in the air between them.
export const markShape = {
  strokeWidth: 15,
  leg: 'M37 16 L21 82 L72 82',
  baton: 'M57 55 L81 33',
};
