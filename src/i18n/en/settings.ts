export const settings = {
  title: 'Settings',
  editName: 'Change your name',
  noName: 'No name yet',
  fitness: { title: 'My fitness', none: 'Add a recent hard effort' },
  team: {
    title: 'Team',
    setup: 'Race setup',
    setupDetail: 'Names, start time and safety buffer',
    log: 'Race log',
    logDetail: 'Every handoff and edit, and who made it',
    sync: 'Sync',
    syncDetail: 'Nearby phones and the server',
    switch: 'Switch team',
    switchDetail: 'You’re in {{team}}',
    switchQuestion: 'Switch team?',
    switchBody: 'Your alarms and Bluetooth sync for {{team}} stop until you open it again.',
  },
  practice: {
    title: 'Practice race',
    options: 'Practice options',
    optionsDetail: 'See it as another role, or start again',
    leave: 'Leave the practice race',
    leaveToTeams: 'Back to your teams',
    leaveToSignIn: 'Back to the sign-in screen',
  },
  units: {
    title: 'Units',
    metric: 'Kilometres',
    imperial: 'Miles',
    metricHint: 'With climbs in metres and temperatures in °C.',
    imperialHint: 'With climbs in feet and temperatures in °F.',
  },
  clock: { title: 'Clock', system: 'Auto', '12h': '12-hour', '24h': '24-hour' },
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  account: {
    title: 'Account',
    privacyTitle: 'Privacy',
    busy: 'Working',
    unsent_one: '1 change on this phone has not reached the server.',
    unsent_other: '{{count}} changes on this phone have not reached the server.',
  },
  signOut: {
    label: 'Sign out',
    question: 'Sign out?',
    body: 'Your teams are cleared from this phone. You need a signal to sign in and get them back.',
    unsent:
      'Legwork could not get through just now. Whatever no teammate’s phone has picked up will be lost.',
  },
  leaveTeam: {
    label: 'Leave team',
    question: 'Leave {{team}}?',
    body: 'The team is cleared from this phone, and the effort and phone number that you entered are erased. Legs that you ran and handoffs that you recorded stay. To come back you need the invite code.',
    unsent: 'Legwork sends what is waiting first, so this needs a signal.',
    alone:
      'Nobody else on this team has an account, so leaving deletes it for good, with its course, roster and results.',
    aloneLabel: 'Leave and delete team',
    handOver: 'Hand over first',
    openRoster: 'Open the roster',
  },
  deleteAccount: {
    label: 'Delete account',
    question: 'Delete your account?',
    body: 'Your sign-in, name, fitness, phone number and memberships are erased from the server and this phone, and from teammates’ phones as they sync. Handoffs stay, as “former member”. A team in which nobody else has an account is deleted too. This can’t be undone.',
    unsent: 'Legwork tries to send what is waiting first.',
    done: 'Your account has been deleted.',
    notDone: 'Your account was not deleted: the request did not get through. Try again in Settings.',
  },
  data: {
    title: 'Your data',
    detail: 'What is kept where, and who sees it',
    summary:
      'Legwork keeps what your team needs to run its race. It has no adverts, no analytics and no tracking.',
    phone: {
      title: 'On this phone',
      body: 'Your sign-in and e-mail address, your settings, and a full copy of each team that you have opened, so that it works with no signal. Signing out clears all but the settings.',
    },
    team: {
      title: 'On teammates’ phones',
      body: 'Your name, role, van, legs, recent effort, wishes and any phone number, each handoff and edit that you make, and whether you use an iPhone, an Android phone or a browser. Never your e-mail address.',
    },
    server: {
      title: 'On the server',
      body: 'Your e-mail address and name, and a copy of each team, which only its members can read through Legwork. Whoever runs the server can read its database.',
    },
    bluetooth: {
      title: 'Over Bluetooth',
      body: 'Your team’s changes, encrypted so that only your team’s phones can read them.',
    },
    location: {
      title: 'Your location',
      body: 'Read only when a captain asks to fill in an exchange’s coordinates, and saved as that place. A forecast source, if the server has one, is sent the course’s coordinates and nothing about you.',
    },
    erasure: {
      title: 'When you go',
      body: 'Leaving a team, or being removed, erases your effort, wishes and phone number. Its history keeps your name, and a roster entry that you claimed returns as the captain typed it. Deleting your account erases those too, from every team that you were ever on. Handoffs stay, as “former member”.',
    },
  },
} as const;
