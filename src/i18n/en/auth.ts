export const auth = {
  tagline: 'Know when to leave, signal or not.',
  practice: 'Try a practice race',
  promises: {
    leaveBy: {
      title: 'A “Leave by” time for each van',
      body: 'From your paces, the hills and the heat',
    },
    handoff: { title: 'One tap at every exchange', body: 'Made for one hand in the dark' },
    sync: { title: 'No signal needed', body: 'Phones keep in step over Bluetooth' },
  },
  noServer: {
    title: 'No server is set',
    body: 'This build of Legwork has no server to sign in to, so it can’t hold a real team. The practice race has everything else, and it is already under way.',
  },
  email: {
    title: 'Sign in',
    body: 'We’ll e-mail you a one-time code. If you’re new, that also makes your account.',
    label: 'E-mail address',
    placeholder: 'you@example.com',
    invalid: 'Type a whole address, like sam@example.com.',
    send: 'Send me a code',
    haveCode: 'I already have a code',
  },
  code: {
    title: 'Check your e-mail',
    body: 'We sent a code to {{email}}. If it isn’t there in a minute, look in your junk folder.',
    label: 'Sign-in code',
    invalid: 'Type all the digits of the code. There are at least 6.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'You can send a new code in {{seconds}} s',
    resent: 'A new code is on its way. The earlier one no longer works.',
    otherAddress: 'Use another address',
  },
  again: {
    title: 'Sign in again',
    ended: 'Your sign-in has ended',
    body: 'Your race is safe on this phone, and recording and Bluetooth still work. Sign in again to sync by internet.',
    sendTo: 'We’ll send a code to {{email}}. To use another account, sign out in Settings.',
    newAccountBody:
      'With a new account, this phone sends the handoffs that it holds, and carries on in any team that you are still on.',
    newAccount: 'Make a new account',
    done: 'You’re signed in again.',
  },
} as const;
