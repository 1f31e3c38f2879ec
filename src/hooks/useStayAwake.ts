import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

/** Keeps the screen on. The library's own hook rejects unhandled where a browser or a battery saver refuses. */
export function useStayAwake(): void {
  useEffect(() => {
    const isHeld = activateKeepAwakeAsync().then(
      () => true,
      () => false,
    );
    return () => void isHeld.then((held) => (held ? deactivateKeepAwake() : undefined)).catch(() => {});
  }, []);
}
