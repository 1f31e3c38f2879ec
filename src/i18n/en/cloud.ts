export const cloud = {
  removed: 'You are no longer on {{team}}, so it has been cleared from this phone.',
  gone: '{{team}} was deleted, or the server has lost your place on it. If the team still exists, join again with its code.',
  left: 'You have left {{team}}.',
  rejection: {
    mine: 'Your change was rolled back: “{{what}}”. {{why}}',
    theirs: 'A change by {{name}} was rolled back: “{{what}}”. {{why}}',
    more_one: '1 more change went with it.',
    more_other: '{{count}} more changes went with it.',
    why: {
      role: 'By the time it reached the server, its author’s role did not allow it.',
      removed: 'By the time it reached the server, its author was no longer on the team.',
      invalid: 'It holds a value that the server does not accept.',
      limit: 'It would take the team past its size limit.',
      conflict:
        'It clashed with an earlier change from this phone. Any handoff that you tapped in it still counts.',
      lastCaptain: 'It would leave the team without a captain.',
    },
  },
  orphan: {
    title: 'The handoff at {{time}} has no exchange',
    text: 'The leg that it was recorded on is not on the course. Its time is kept.',
    choose: 'Choose its exchange',
    delete: 'It was not a handoff: delete it',
    moved: 'Handoff moved',
  },
  error: {
    offline: 'Legwork can’t reach the server. Try again when you have a signal.',
    timeout: 'The server did not answer in time. The signal may be too weak.',
    intercepted:
      'This network is blocking Legwork. If the Wi-Fi has a login page, log in, or switch Wi-Fi off.',
    projectPaused: 'The server is paused. Whoever runs it can resume it from the Supabase dashboard.',
    projectRestricted: 'The server is over its plan’s limits, or has an unpaid bill. Tell whoever runs it.',
    keyRejected:
      'The server no longer accepts this build of Legwork. Update it, or tell whoever runs the server.',
    cancelled: 'That was interrupted. Try again.',
    unexpected:
      'Something went wrong in Legwork. If it happens again, share a problem report from the Sync screen.',
    deletionUnconfirmed:
      'The server’s answer was lost, so your account may already be deleted. Legwork will tell you once it has a signal.',
    noServer: 'No server is set in this build of Legwork.',
    practice: 'That needs a real team. The practice race never reaches a server.',
    storage:
      'This phone’s storage is full or failing, so it can’t keep what the server sends. Free some space.',
    serverFault: 'The server had a problem. Nothing is lost. Try again in a moment.',
    badRequest: 'The server did not accept that. Check what you entered, or update Legwork.',
    signedOut: 'Your sign-in has ended. Sign in again, then try once more.',
    badEmail: 'The server can’t send mail to that address. Check it for typos.',
    codeNotSent: 'The server could not send a code. Try again later, or tell whoever runs it.',
    badSignInCode: 'That code is wrong or has expired. Use the one in the newest e-mail, or send a new one.',
    noAccount:
      'The server has no account for this address. It was deleted, or the server was restored from an older backup.',
    tooManyTries: 'Too many tries from this network. Wait five minutes, then try again.',
    resendTooSoon: 'A code was sent a moment ago. Use that one, or wait a minute for another.',
    mailLimit:
      'The server has sent all the e-mail that it may for this hour. Try again in an hour, or ask whoever runs it to raise the limit.',
    notMember: 'You are no longer on that team.',
    teamDeleted: 'This team was deleted from the server. This phone keeps its copy until you leave the team.',
    teamMissing:
      'The server no longer has this team. It is safe on this phone, and Bluetooth and texts still work.',
    notCaptain: 'Only a captain can do that.',
    wasRemoved: 'A captain removed you from that team. To come back, ask them for a new invite code.',
    wrongCode: 'No team has that code. Check it with your captain, who may have replaced it.',
    tooManyGuesses: 'Too many wrong codes. Check the code with your captain and try again in an hour.',
    notOnRoster: 'That person is no longer on the roster.',
    entryTaken: 'Someone else has already claimed that name. A captain can undo the claim.',
    alreadyLinked: 'That member is already linked to another name. A captain can undo the link.',
    lastCaptain: 'A team needs a captain. Make someone else a captain before you leave.',
    teamFull: 'That team is full: it holds at most {{members}} people.',
    logFull: 'That team has reached its limit of {{changes}} changes.',
    tooManyTeams: 'You are on as many teams as one account can be. Leave an old one first.',
    noForecastSource: 'This server has no forecast source. A captain can type temperatures instead.',
    forecastFailed: 'The forecast source did not answer. The temperatures you have still stand.',
  },
} as const;
