// The development entry: the whole app in a browser, on a simulated radio and a recording notifier.
import { registerRootComponent } from 'expo';
import { createServices } from '@/services';
import { createApp } from '../../App';
import { createFakeAlarms } from '../alarms/fakeNotifier';
import type { DevSettings } from './settings';

const { server, alarmObstacles }: DevSettings = globalThis.legworkDev ?? {};
const services = createServices(server ?? null);
globalThis.legworkAlarms = createFakeAlarms(services.clock, alarmObstacles);

registerRootComponent(createApp({ ...services, alarms: globalThis.legworkAlarms }));
