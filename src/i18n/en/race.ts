export const race = {
  exchange: {
    noRunner: '(no runner)',
    start: { short: 'Start', title: 'Start · beginning of leg {{number}}', runners: '{{outgoing}} sets off' },
    between: {
      short: 'Exchange {{number}}',
      title: 'Exchange {{number}} · end of leg {{number}}',
      runners: '{{incoming}} hands to {{outgoing}}',
    },
    finish: {
      short: 'Finish',
      title: 'Finish · end of leg {{number}}',
      runners: '{{incoming}} brings it home',
    },
  },
  gap: {
    effect: 'Arrivals from there on cannot be projected.',
    later_one: '1 later leg has a gap too.',
    later_other: '{{count}} later legs have gaps too.',
    noRunner: {
      title: 'Leg {{number}} has no runner',
      fix: 'Choose a runner',
      ask: 'Ask your captain to choose one.',
    },
    noDistance: {
      title: 'Leg {{number}} has no distance',
      fix: 'Enter the distance',
      ask: 'Ask your captain to enter it.',
    },
    noFitness: {
      title: 'Leg {{number}} needs a recent effort from {{name}}',
      fix: 'Enter the effort',
      ask: 'Ask them or a van lead to enter one.',
    },
  },
} as const;
