export const cloud = {
  fault: {
    practice: 'That needs a real team. The practice race never reaches a server.',
  },
} as const;
