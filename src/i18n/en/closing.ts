export const closing = {
  title: 'Closing times',
  toolDetail: 'Margins, your latest start and your predicted time',
  closes: '{{exchange}} closes',
  short: 'Closes {{time}}',
  risk: {
    safe: 'Should make it',
    tight: 'Could be close',
    atRisk: 'May miss it',
    late: 'Likely to miss it',
    made: 'Made it',
    missed: 'In after closing',
    passed: 'Passed',
    unrecorded: 'No word yet',
    unknown: 'Not known yet',
  },
  margin: {
    safe: 'Likely there {{time}}, with {{span}} to spare.',
    tight: 'Likely there {{time}}, with {{span}} to spare. A slow stretch could use that up.',
    atRisk: 'Likely there {{time}}, which is {{span}} too late. A fast stretch could make that up.',
    late: 'Likely there {{time}}, which is {{span}} too late. Ask the organiser what your options are.',
    made: 'In at {{time}}, with {{span}} to spare.',
    missed: 'In at {{time}}, {{span}} after it closed.',
    passed: 'The race has gone past here, at a time that isn’t known.',
    unrecorded: 'The runner was due {{time}}, and this phone has no record of them arriving.',
    unknown: 'Every leg up to here needs a runner, a distance and a recent effort.',
  },
  stale: 'Nothing is recorded since leg {{number}} began, so any delay since then comes off this.',
  none: {
    title: 'No closing times yet',
    captain:
      'Open a leg on the Course tab to say when its exchange closes, or import a table that lists them.',
    other: 'If the race closes its exchanges, your captain can add the times.',
    action: 'Add one for the finish',
  },
  start: {
    name: 'Latest safe start',
    inTime:
      'Start by then and even a slow race should beat the closing times that your start decides. You start {{time}}.',
    tooLate: 'You start {{time}}, so a slow race could miss a closing time. An earlier start is safer.',
    decidedBy: 'Set by: {{exchange}}',
  },
  organiser: {
    title: 'For the organiser',
    time: 'Predicted time',
    pace: 'Average pace',
    basis:
      'Races use this to give you a start. It allows for tiring and hills, and could be {{from}} to {{to}}. If anyone gave an easy pace as their effort, expect to be faster.',
    copy: 'Copy time and pace',
    text: '{{team}}: predicted time {{time}} for {{distance}}, average pace {{pace}}.',
    copied: 'Copied. Paste it into the organiser’s form or an e-mail.',
    copyFailed: 'That could not be copied. Try again.',
  },
  field: {
    label: 'Closing time',
    hint: 'When the organiser closes it. Leave this blank if they don’t.',
    day: 'Closing day',
  },
} as const;
