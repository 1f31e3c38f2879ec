export const alarms = {
  ring: {
    wake: 'Wake up: leave by {{leaveBy}}\n{{place}}. {{runner}} is expected at {{expected}}.',
    wakeUntimed: 'Wake up\n{{place}}. The plan has a gap, so open Legwork to see when to leave.',
    leave: 'Leave now\n{{place}}. {{runner}} is expected at {{expected}}.',
    upNext: 'You’re up next: leg {{leg}}, {{distance}}\n{{place}}. You set off at about {{expected}}.',
    test: 'Test alarm\nThis is how Legwork will wake you.',
  },
  place: '{{title}}, {{place}}',
  practice: 'Practice · ',
  channel: { wake: 'Wake-up alarms', prompt: 'Leave now and up next' },
  failed: 'Your phone wouldn’t set an alarm. Legwork will keep trying, but set one in your clock app too.',
  title: 'Alarms',
  toggle: { title: 'Notifications', detail: 'Wake up, leave now, up next' },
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
  wakeUp: { set: 'Your alarm is set', unset: 'No alarm is set for then', action: 'Wake me' },
  test: {
    title: 'Ring a test alarm',
    detail: 'Try it with your phone locked',
    set: 'Lock your phone. It rings in {{seconds}} seconds.',
  },
  note: {
    web: 'A browser can’t ring alarms. Use the phone app, or set your clock by “Sleep until” on the Race tab.',
    ios: 'An iPhone in silent mode only vibrates. Before you sleep, turn the ringer on and allow Legwork in your Sleep Focus.',
    android: 'Alarms ring at your phone’s alarm volume. Check it before you sleep.',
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
      text: 'Android can hold them for up to an hour unless you allow “Alarms & reminders”.',
      action: 'Allow exact alarms',
    },
    doNotDisturb: {
      title: 'Do Not Disturb is on',
      text: 'Make sure that it lets alarms through, then ring a test.',
      action: 'Open sound settings',
    },
  },
} as const;
