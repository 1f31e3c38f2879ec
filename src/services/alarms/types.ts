export interface PushNotifier {
  /** Asks for the system's permission, if it has yet to be given. Says whether alarms may be shown. */
  register(): Promise<boolean>;
  /** Replaces any alarm of the same id. The text's first line is its title. */
  schedule(id: string, at: number, text: string): Promise<void>;
  cancel(id: string): Promise<void>;
}

/** Why the system would drop, silence or delay an alarm. */
export type AlarmObstacle = 'unasked' | 'blocked' | 'silent' | 'late' | 'doNotDisturb';

export interface AlarmService {
  notifier: PushNotifier;
  /** The gravest first. It never prompts. */
  findObstacles(): Promise<AlarmObstacle[]>;
  /** Opens the page of the system's settings that removes an obstacle. */
  openSettings(obstacle: AlarmObstacle): Promise<void>;
}
