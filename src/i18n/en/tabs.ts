export const tabs = {
  Race: 'Race',
  Pace: 'Pace',
  Course: 'Course',
  Roster: 'Roster',
  Settings: 'Settings',
} as const;
