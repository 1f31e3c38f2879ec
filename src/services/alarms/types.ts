export interface PushNotifier {
  /** Asks for the system's permission, if it has yet to be given. Says whether alarms may be shown. */
  register(): Promise<boolean>;
  /** Replaces any alarm of the same id. The text's first line is its title. */
  schedule(id: string, at: number, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** A `systemAlarm` rings in silent mode until it is stopped. A `notification` depends on the ringer. */
export type AlarmDelivery = 'systemAlarm' | 'notification';

/** Why the system would drop, silence, delay or hide an alarm. */
export type AlarmObstacle =
  'unasked' | 'blocked' | 'silent' | 'late' | 'needsRinger' | 'noFullScreen' | 'doNotDisturb';

export interface AlarmService {
  notifier: PushNotifier;
  /** Reads the pending alarms from the system, by id. */
  listScheduled(): Promise<Map<string, AlarmDelivery>>;
  /** In descending order of severity. It never prompts. */
  findObstacles(): Promise<AlarmObstacle[]>;
  /** Opens the system's prompt or settings page that removes `obstacle`. */
  openSettings(obstacle: AlarmObstacle): Promise<void>;
}
