export type AlarmService = object;

export function createAlarmService(): AlarmService | null {
  return null;
}
