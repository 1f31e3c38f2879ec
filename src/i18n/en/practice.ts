export const practice = {
  title: 'Practice race',
  about: 'This team and course are made up, and nothing you do here leaves this phone. Try anything.',
  stale: 'The clock ran on while you were away',
  failed: 'The practice race could not be saved on this phone. Try again.',
  stages: {
    title: 'Start again from',
    beforeStart: { title: 'Before the start', detail: 'Forty minutes to go' },
    underWay: { title: 'The first legs', detail: 'Your own leg is next' },
    night: { title: 'The night', detail: 'After midnight, with van 1 asleep' },
    finish: { title: 'The finish', detail: 'The last runner is nearly in' },
  },
  viewAs: {
    title: 'View it as',
    text: 'Borrow a teammate’s phone to see what their role and their van see.',
    done: 'You’re now {{name}}, a {{role}}.',
  },
  reset: {
    title: 'Reset the practice race',
    question: 'Reset the practice race?',
    text: 'The handoffs and edits that you made here are cleared.',
    confirm: 'Reset',
  },
  leave: { title: 'Leave the practice race', detail: 'It stays on this phone for next time' },
} as const;
