export const sync = {
  title: 'Sync',
  noSettings: 'Your phone’s settings wouldn’t open from here. Open them from the home screen.',
  service: {
    channel: 'Race day sync',
    syncing: 'Syncing with your team',
    noStop: 'Times and alarms stay current while this phone is locked.',
    leaveBy: 'Leave by {{time}}',
    leaveNow: 'Leave now',
    beThereBy: 'Be there by {{time}}',
    safer: '{{title}} · safer by {{time}}',
    stop: '{{exchange}} · {{place}}',
  },
  badge: {
    online: 'Online',
    bluetooth_one: 'Bluetooth ({{count}} peer)',
    bluetooth_other: 'Bluetooth ({{count}} peers)',
    offline: 'Offline since {{time}}',
    practice: 'This phone only',
    label: 'Sync: {{state}}',
  },
  summary: {
    online: 'Your changes reach every teammate who has signal.',
    bluetooth: 'No internet, but the phones near you share everything they know.',
    offline: 'Everything still works. Your changes are safe here, and will send themselves.',
  },
  practice: {
    title: 'Practice stays on this phone',
    text: 'In a real team, phones keep each other up to date in three ways.',
    internet: 'With one bar of signal, any phone delivers the whole van’s changes.',
    bluetooth: 'With none, phones in the same van find each other and pass everything on.',
    texting: 'When the vans are far apart, a text message carries the latest handoff.',
  },
  bluetooth: {
    title: 'Bluetooth',
    toggle: {
      title: 'Bluetooth sync',
      detail: 'Encrypted, and only with your team',
      paused: 'Paused until Bluetooth is back',
    },
    turnOn: 'Turn on Bluetooth sync',
    askAgain: 'Ask again',
    openSettings: 'Open settings',
    searchAgain: 'Search again',
    searchingAgain: 'Searching again. Phones usually meet within seconds.',
    willAsk: 'Your phone will ask to let Legwork find nearby devices.',
    whyLocation:
      'This version of Android lets an app search by Bluetooth only if it has the location permission. Sync never reads where you are.',
    unfindable: {
      title: 'Other phones can’t find this one',
      text: 'It still syncs with any phone that it finds itself. Switching Bluetooth off and on may help.',
    },
  },
  condition: {
    none: {
      title: 'No Bluetooth in a browser',
      text: 'On the web, Legwork syncs by internet only. Take the phone app to the race.',
    },
    checking: { title: 'Starting Bluetooth', text: 'If your phone asks, allow Legwork to use Bluetooth.' },
    unasked: {
      title: 'Stay in sync with no signal',
      text: 'Your team’s phones find each other and swap handoffs by themselves. There’s no pairing, and other teams can’t read a thing.',
    },
    switchedOff: {
      title: 'Bluetooth sync is off',
      text: 'With no signal, this phone won’t hear of handoffs.',
    },
    denied: {
      title: 'Bluetooth isn’t allowed',
      text: 'Only internet sync is available. To sync with no signal, give Legwork permission in your phone’s settings.',
    },
    broken: {
      title: 'Bluetooth sync couldn’t start',
      text: 'Only internet sync is available. Close and reopen Legwork, or update it.',
    },
    unsupported: { title: 'This phone has no Bluetooth LE', text: 'Only internet sync is available.' },
    radioOff: {
      title: 'Bluetooth is off',
      text: 'Switch it on in your phone’s settings. It works in airplane mode too.',
    },
    locationOff: {
      title: 'Location is off',
      text: 'This version of Android searches for phones only while location is on. Sync never reads where you are.',
    },
    scanFailed: {
      title: 'The search has stalled',
      text: 'Legwork keeps trying. If this lasts, switch Bluetooth off and on.',
    },
    searching: {
      title: 'Looking for teammates',
      text: 'No one is in range. Open Legwork on both phones, with Bluetooth sync on, within a van’s length or so. A locked iPhone is hard to find.',
    },
  },
  peer: {
    inStep: '{{van}} · Up to date',
    catchingUp: '{{van}} · Catching up…',
    near: 'Nearby',
    heard: '{{van}} · Last heard {{ago}}',
    unheard: 'Not heard yet',
    relayed: 'Each phone links to only a few at a time. They pass everything on to the rest of the van.',
    alone: 'No other phone has joined',
    aloneDetail: 'Share the invite code from the Roster tab.',
  },
  internet: {
    title: 'Internet',
    syncNow: 'Sync now',
    connected: 'Connected',
    unreachable: 'No connection',
    syncing: 'Syncing…',
    lastSync: 'Last synced {{ago}}',
    never: 'Not synced yet',
    pending_one: '{{count}} change waiting to be sent',
    pending_other: '{{count}} changes waiting to be sent',
    nothingPending: 'Nothing waiting to be sent',
    kept: 'Kept safe on this phone until there’s signal.',
    unshared_one: 'One change is only on this phone so far.',
    unshared_other: '{{count}} changes are only on this phone so far.',
    shared: 'Also safe on a teammate’s phone. Whoever gets signal first delivers.',
  },
  texting: {
    title: 'Text message',
    action: 'Send or paste an update',
    detail: 'A text often reaches the other van when data can’t.',
  },
  diagnostics: {
    share: 'Share a problem report',
    detail: 'When phones linked, synced and set alarms, and any errors. No names, fitness or keys.',
    fileName: 'Legwork problem report',
    failed: 'The report couldn’t be shared. Try again.',
  },
  warning: {
    signIn: {
      title: 'Sign in again to sync online',
      text: 'Your changes are safe, and Bluetooth still works.',
      action: 'Sign in again',
    },
    clock: {
      title: 'Clocks disagree',
      ahead: '{{names}}’s clock is {{span}} ahead of yours.',
      behind: '{{names}}’s clock is {{span}} behind yours.',
      several: 'Your clock differs from those of {{names}}, by up to {{span}}.',
      fix: 'Handoffs take the phone’s time, so set each clock to automatic.',
    },
    newer: {
      title: 'Update Legwork',
      text_one:
        '{{count}} change comes from a newer version. It’s kept and passed on, and shows once you update.',
      text_other:
        '{{count}} changes come from a newer version. They’re kept and passed on, and show once you update.',
    },
    clash: {
      title: 'Phones disagree about a change',
      text: 'What you see may differ from {{names}} until each phone has been online.',
    },
  },
  ready: {
    title: 'Get this phone ready',
    bluetooth: 'Hear of handoffs with no signal',
    alarms: { title: 'Turn on alarms', detail: 'Be woken in time to leave' },
    internetOnly: 'Only internet sync is available',
    clock: 'Yours and a teammate’s are over a minute apart',
    hide: 'Later',
  },
} as const;
