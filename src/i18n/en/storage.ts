export const storage = {
  undo: 'Undo',
  unreadable:
    'Legwork could not read this phone’s storage. Nothing was erased. Restart the app to try again.',
  damaged_one:
    '1 saved change is damaged. Everything else is here, and it comes back when you sync with a phone or server that has it.',
  damaged_other:
    '{{count}} saved changes are damaged. Everything else is here, and they come back when you sync with a phone or server that has them.',
  error: {
    storage: 'Not saved: this phone’s storage is full or failing. Free some space and try again.',
    closed: 'Not saved: the team was closed on this phone. Open it and try again.',
    role: 'Not saved: your role on this team does not allow that.',
    invalid: 'Not saved: a value is out of range, too long or holds a character that cannot be stored.',
    tooManyChanges: 'Not saved: a team holds at most {{changes}} changes. Handoffs can still be recorded.',
    tooManyLegs: 'Not saved: a course holds at most {{legs}} legs.',
    tooManyMembers: 'Not saved: a team holds at most {{members}} people.',
  },
} as const;
