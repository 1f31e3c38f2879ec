import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import type { Point } from '@/domain/course/coordinates';
import { SECOND_MS } from '@/lib/time';
import { diagnostics } from './log';

/** With no signal to help it, a first fix is slow. Indoors it may never come. */
const PATIENCE_MS = 30 * SECOND_MS;
/** An "approximate" location is out by kilometres, and would send a van to the wrong place. */
const ROUGHEST_M = 200;

/** `maximumAge` is for browsers, which would otherwise answer with a position from the last exchange. */
const options = { accuracy: Accuracy.High, maximumAge: 0 };

export type LocationErrorCode = 'denied' | 'unavailable' | 'rough';

export async function currentPoint(): Promise<Point | LocationErrorCode> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const giveUp = new Promise<never>((_, reject) => (timer = setTimeout(reject, PATIENCE_MS)));
    const { coords } = await Promise.race([getCurrentPositionAsync(options), giveUp]);
    return (coords.accuracy ?? 0) > ROUGHEST_M ? 'rough' : { lat: coords.latitude, lon: coords.longitude };
  } catch (error) {
    diagnostics.logError('device.locationFailed', error);
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
