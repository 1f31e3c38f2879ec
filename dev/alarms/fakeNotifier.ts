// A PushNotifier that records its calls, and works out from a clock what a phone would have rung.
import type { Clock } from '@/lib/ports';
import type { AlarmDelivery, AlarmObstacle, AlarmService } from '@/services/alarms';

interface FakeAlarm {
  id: string;
  at: number;
  text: string;
}

type Call = { method: 'register' } | ({ method: 'schedule' } & FakeAlarm) | { method: 'cancel'; id: string };

export interface FakeAlarms extends AlarmService {
  calls: Call[];
  /** What the system would say. Set it to play a user who changes their phone's settings. */
  obstacles: AlarmObstacle[];
  /** The user's answer when the system asks. */
  willAllow: boolean;
  /** What `listScheduled` reports for every alarm. */
  delivery: AlarmDelivery;
  settingsOpened: AlarmObstacle[];
  /** Soonest first. */
  pending(): FakeAlarm[];
  /** Oldest first. An alarm that rang twice is here twice. */
  rung(): FakeAlarm[];
}

export function createFakeAlarms(clock: Pick<Clock, 'now'>, obstacles: AlarmObstacle[] = []): FakeAlarms {
  let alarms: FakeAlarm[] = [];
  const hasRung = ({ at }: FakeAlarm) => at <= clock.now();
  const allBut = (id: string) => alarms.filter((alarm) => alarm.id !== id || hasRung(alarm));

  const fake: FakeAlarms = {
    calls: [],
    obstacles,
    willAllow: true,
    delivery:
      obstacles.includes('late') || obstacles.includes('needsRinger') ? 'notification' : 'systemAlarm',
    settingsOpened: [],
    pending: () => alarms.filter((alarm) => !hasRung(alarm)),
    rung: () => alarms.filter(hasRung),
    listScheduled: async () => new Map(fake.pending().map(({ id }) => [id, fake.delivery])),
    findObstacles: async () => fake.obstacles,
    openSettings: async (obstacle) => void fake.settingsOpened.push(obstacle),
    notifier: {
      async register() {
        fake.calls.push({ method: 'register' });
        if (fake.obstacles[0] === 'unasked')
          fake.obstacles = fake.willAllow ? fake.obstacles.slice(1) : ['blocked'];
        return !fake.obstacles.includes('blocked');
      },
      async schedule(id, at, text) {
        fake.calls.push({ method: 'schedule', id, at, text });
        alarms = [...allBut(id), { id, at, text }].sort((a, b) => a.at - b.at);
      },
      async cancel(id) {
        fake.calls.push({ method: 'cancel', id });
        alarms = allBut(id);
      },
    },
  };
  return fake;
}
