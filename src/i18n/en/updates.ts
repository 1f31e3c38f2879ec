export const updates = {
  title: 'Text update',
  intro:
    'A text often gets through where data does not. Send the latest handoff to the other van, or take in one that they sent you.',
  openTeamFirst: 'Open your team, and the update will be applied.',
  send: {
    title: 'Tell the other van',
    button: 'Send update',
    nothing: 'There is nothing to send until a handoff is recorded.',
    tooLong: 'This handoff does not fit in a text. Pass on the time by phone or radio instead.',
    copied: 'Update copied. Paste it into a text message.',
    failed: 'The update could not be shared. Try again.',
  },
  // Keep these to plain letters and digits: one other character cuts a text's room from 160 to 70.
  line: {
    start: 'Started {{time}}',
    exchange: 'Exchange {{number}} {{time}}',
    finish: 'Finished {{time}}',
    short: 'Ex {{number}} {{time}}',
  },
  receive: {
    title: 'Got a text?',
    label: 'Their message',
    placeholder: 'Tap its link, or copy the whole message and paste it here',
    paste: 'Paste and apply',
    apply: 'Apply update',
  },
  outcome: {
    applied: 'Update applied. Your times have moved with it.',
    known: 'You already have this update, so nothing changed.',
    noLink: 'There is no Legwork link in that. Copy the whole message and paste it here.',
    damaged: 'This update is damaged or cut short. Ask for it to be sent again.',
    otherTeam: 'This update is for another team. Switch to that team to apply it.',
    unknownPhone:
      'This update is from a phone that joined since you last synced, so it cannot be checked yet. A lead can type its time below.',
  },
  heard: {
    title: 'Heard a time by phone or radio?',
    text: 'It counts as real until the tap itself reaches you.',
    leadsOnly: 'A van lead or captain can type it in.',
  },
} as const;
