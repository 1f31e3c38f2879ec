// Everything that the stores need from the device and the outside world.
import { getCalendars } from 'expo-localization';
import type { ServerSettings } from '@/config/server';
import type { ClockFormat } from '@/lib/duration';
import type { Host } from '@/lib/ports';
import { type AlarmService, createAlarmService } from './alarms';
import { type BluetoothService, createBluetoothService } from './bluetooth';
import { nativeBluetooth } from './bluetooth/native';
import { type CloudService, createCloudService } from './cloud';
import { getSystemClockFormat } from './device/clockFormat';
import { startDiagnostics } from './device/diagnostics';
import { host } from './device/host';
import { getSystemUnits } from './device/units';
import { createRaceService, type RaceService } from './raceService';

export interface Services extends Host {
  localUnits: 'metric' | 'imperial';
  localTimeZone: string;
  getSystemClockFormat(): ClockFormat;
  /** Each of these is null where the build or the platform has none. */
  cloud: CloudService | null;
  bluetooth: BluetoothService | null;
  alarms: AlarmService | null;
  raceService: RaceService | null;
}

export function createServices(server: ServerSettings | null): Services {
  startDiagnostics(host);
  return {
    ...host,
    localUnits: getSystemUnits(),
    localTimeZone: getCalendars()[0].timeZone ?? 'UTC',
    getSystemClockFormat,
    cloud: server && createCloudService(server),
    bluetooth: nativeBluetooth && createBluetoothService(nativeBluetooth, host),
    raceService: createRaceService(),
    alarms: createAlarmService(host),
  };
}
