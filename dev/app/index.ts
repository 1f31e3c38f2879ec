// The development entry: the whole app in a browser, on a simulated radio and a recording notifier.
import { registerRootComponent } from 'expo';
import { createServices } from '@/services';
import { createApp } from '../../App';
import { createFakeAlarms } from '../alarms/fakeNotifier';
import { connectRadio } from './remoteRadio';
import type { DevSettings } from './settings';
import { simulatedBluetooth } from './simulatedBluetooth';

const { server, radioUrl, alarmObstacles }: DevSettings = globalThis.legworkDev ?? {};
const services = createServices(server ?? null);
const bluetooth = radioUrl ? simulatedBluetooth({ radio: connectRadio(radioUrl) }) : null;
globalThis.legworkAlarms = createFakeAlarms(services.clock, alarmObstacles);

registerRootComponent(createApp({ ...services, bluetooth, alarms: globalThis.legworkAlarms }));
