// The development entry: the whole app in a browser, on a simulated radio and a recording notifier.
import { registerRootComponent } from 'expo';
import { createServices } from '@/services';
import { createApp } from '../../App';
import type { DevSettings } from './settings';

const { server }: DevSettings = globalThis.legworkDev ?? {};

registerRootComponent(createApp({ ...createServices(server ?? null) }));
