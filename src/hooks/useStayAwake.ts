import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { diagnostics, logAndReturn } from '@/services/device/log';

/** Keeps the screen on. The library's own hook rejects unhandled where a browser or a battery saver refuses. */
export function useStayAwake(): void {
  useEffect(() => {
    const isHeld = activateKeepAwakeAsync().then(() => true, logAndReturn('device.keepAwakeFailed', false));
    return () =>
      void isHeld
        .then((held) => (held ? deactivateKeepAwake() : undefined))
        .catch((error) => diagnostics.logError('device.allowSleepFailed', error));
  }, []);
}
