export const fitness = {
  problem: {
    distance: 'Enter a distance from {{shortest}} to {{longest}}.',
    tooFast: 'That pace is too fast. It must be between {{fastest}} and {{slowest}}.',
    tooSlow: 'That pace is too slow. It must be between {{fastest}} and {{slowest}}.',
    future: 'Pick today or an earlier day.',
  },
} as const;
