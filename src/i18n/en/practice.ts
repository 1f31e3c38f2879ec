export const practice = {
  title: 'Practice race',
  about: 'This team and course are made up, and nothing you do here leaves this phone. Try anything.',
  stale: 'The clock ran on while you were away',
  viewAs: {
    title: 'View it as',
    text: 'Borrow a teammate’s phone to see what their role and their van see.',
    done: 'You’re now {{name}}, a {{role}}.',
  },
  reset: {
    title: 'Reset the practice race',
    detail: 'Back to how it began',
    question: 'Reset the practice race?',
    text: 'The handoffs and edits that you made here are cleared.',
    confirm: 'Reset',
  },
  leave: { title: 'Leave the practice race', detail: 'It stays on this phone for next time' },
} as const;
