export const alarms = {
  ring: {
    test: 'Test alarm\nThis is how Legwork will wake you.',
  },
  practice: 'Practice · ',
  channel: { wake: 'Wake-up alarms', prompt: 'Leave now and up next', ringing: 'The alarm’s Stop button' },
  stop: 'I’m up',
  tapToStop: 'Tap to stop the alarm.',
  failed: 'Your phone wouldn’t set an alarm. Legwork will keep trying, but set one in your clock app too.',
  title: 'Alarms',
  toggle: { title: 'Notifications', detail: 'When to wake up, set off and run' },
  lead: {
    label: 'Minutes to get up',
    hint: 'A resting van is woken {{minutes}} minutes before it has to leave.',
  },
  next: {
    title: 'Next alarm',
    none: 'None due',
    wake: 'To wake you',
    leave: 'To leave for the exchange',
    upNext: 'Before you run',
  },
  wakeUp: {
    set: 'Your alarm is set',
    unset: 'No alarm is set for then',
    action: 'Wake me',
    ios: 'Turn the ringer on and Focus off. On silent, this iPhone only vibrates.',
    android: 'It’s only a notification, so it may be late or silent.',
    doNotDisturb: 'Do Not Disturb is on. Make sure that it lets alarms through.',
  },
  test: {
    title: 'Ring a test alarm',
    detail: 'Try it locked and on silent',
    set: 'Lock your phone. It rings in {{seconds}} seconds.',
  },
  note: {
    web: 'A browser can’t ring alarms. Use the phone app, or set your clock by “Sleep until” on the Race tab.',
    ios: 'From iOS 26, wake-ups ring through silent mode and Focus. Other alarms, and all on an older iPhone, need the ringer on.',
    android:
      'Wake-ups ring at your phone’s alarm volume until you stop them. Check the volume before you sleep.',
    practice: 'In the practice race, alarms ring only while Legwork is on screen.',
  },
  obstacle: {
    unasked: {
      title: 'Alarms need your permission',
      text: 'They’re set on this phone and work with no signal.',
      action: 'Allow alarms',
    },
    blocked: {
      title: 'Alarms can’t ring',
      text: 'Notifications are off for Legwork in your phone’s settings.',
      action: 'Open settings',
    },
    silent: {
      title: 'Alarms would be silent',
      text: 'Turn on sound for Legwork’s notifications in your phone’s settings.',
      action: 'Open settings',
    },
    late: {
      title: 'Alarms may ring late',
      text: 'Until you allow “Alarms & reminders”, Android can hold them for an hour or keep them silent.',
      action: 'Allow exact alarms',
    },
    needsRinger: {
      title: 'Wake-ups won’t ring on silent',
      text: 'Allow Legwork to set alarms, and they ring like the Clock app’s.',
      action: 'Let them ring on silent',
    },
    noFullScreen: {
      title: 'Wake-ups won’t light the screen',
      text: 'They still ring. Allow full-screen notifications to see when to leave without unlocking.',
      action: 'Allow full screen',
    },
    doNotDisturb: {
      title: 'Do Not Disturb is on',
      text: 'Make sure that it lets alarms through, then ring a test.',
      action: 'Open sound settings',
    },
  },
} as const;
