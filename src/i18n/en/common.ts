export const common = {
  appName: 'Legwork',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  dismiss: 'Dismiss',
  loading: 'Loading…',
  openTeamToImport: 'Open your team, and the file will be ready to import.',
  clearSearch: 'Clear the search',
  noMatches: 'Nothing matches. Try fewer letters.',
  van: 'Van {{van}}',
  discard: {
    title: 'Discard your changes?',
    body: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'Legwork tripped up',
    body: 'Your race is safe: every handoff and edit that you saved is still on this phone.',
    retry: 'Try again',
    details: 'What went wrong',
  },
  otherTab: {
    title: 'Legwork is open in another tab',
    body: 'One tab at a time keeps your race in order. Close the other one and this one carries on by itself.',
  },
} as const;
