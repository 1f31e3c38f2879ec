import type { ServerSettings } from '@/config/server';
import type { AlarmObstacle } from '@/services/alarms';
import type { FakeAlarms } from '../alarms/fakeNotifier';

/** Put on the page as `legworkDev` before the development entry loads. */
export interface DevSettings {
  server?: ServerSettings;
  /** The loopback address of one handset on the simulated radio. */
  radioUrl?: string;
  /** What the system says of alarms at first. By default they are allowed. */
  alarmObstacles?: AlarmObstacle[];
}

declare global {
  var legworkDev: DevSettings | undefined;
  /** Put on the page by the development entry. */
  var legworkAlarms: FakeAlarms;
}
