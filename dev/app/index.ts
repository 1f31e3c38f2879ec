// The development entry: the whole app in a browser, on a simulated radio and a recording notifier.
import { registerRootComponent } from 'expo';
import { createServices } from '@/services';
import { createBluetoothService } from '@/services/bluetooth';
import { createApp } from '../../App';
import { createFakeAlarms } from '../alarms/fakeNotifier';
import { connectRadio } from './remoteRadio';
import type { DevSettings } from './settings';

const { server, radioUrl, alarmObstacles }: DevSettings = globalThis.legworkDev ?? {};
const services = createServices(server ?? null);
const bluetooth = radioUrl ? createBluetoothService(connectRadio(radioUrl), services) : null;
globalThis.legworkAlarms = createFakeAlarms(services.clock, alarmObstacles);

registerRootComponent(createApp({ ...services, bluetooth, alarms: globalThis.legworkAlarms }));
