export const forms = {
  required: 'Fill this in.',
  invalid: 'Check this value.',
  number: 'Type a number, with no other characters.',
  pace: 'Type minutes and seconds, like 6:30.',
  paceShape: 'm:ss',
  duration: 'Type it with seconds, like 50:00 or 1:45:30.',
  durationShape: 'h:mm:ss',
  clock: {
    '12h': 'Type a time, like 2:15 or 11:05:30.',
    '24h': 'Type a 24-hour time, like 02:15 or 14:05:30.',
  },
  clockShape: { '12h': 'h:mm', '24h': 'hh:mm' },
  dayPeriod: 'am or pm',
  dateOf: '{{label}}, date',
  timeOf: '{{label}}, time',
} as const;
