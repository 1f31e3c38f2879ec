import { registerRootComponent } from 'expo';
import { serverSettings } from '@/config/server';
import { createServices } from '@/services';
import { createApp } from './App';

registerRootComponent(createApp(createServices(serverSettings)));
