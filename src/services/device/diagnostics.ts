// Records the app's launches, visibility and uncaught errors, and formats the log for sharing.
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Diagnostics } from '@/lib/diagnostics';
import type { Host } from '@/lib/ports';
import { persistDiagnostics } from './diagnosticsStorage';
import { logUncaughtErrors } from './uncaughtErrors';

const APP_VERSION = Constants.expoConfig?.version;

export function startDiagnostics(host: Host): void {
  const { diagnostics, foreground } = host;
  foreground.subscribe((isForeground) => diagnostics.logEvent('visibility.changed', { isForeground }));
  logUncaughtErrors(diagnostics, persistDiagnostics(host));
  diagnostics.logEvent('app.launched', {
    version: APP_VERSION?.replaceAll('.', '-'),
    isForeground: foreground.isForeground(),
  });
}

/** Includes an Android phone's maker and model, since makers differ in how they restrict background work. */
function describePlatform(): string {
  if (Platform.OS === 'ios') return `iOS ${Platform.Version}`;
  if (Platform.OS !== 'android') return Platform.OS;
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

export const buildDiagnosticsReport = (diagnostics: Diagnostics): string =>
  [`Legwork ${APP_VERSION} on ${describePlatform()}`, ...diagnostics.getLines(), ''].join('\n');
