// Hands a place to the phone's own maps app. Legwork fetches no map itself.
import { Linking, Platform } from 'react-native';
import { logAndReturn } from './log';

/** False where there is no maps app to take it, as in a browser. */
export async function openInMaps(lat: number, lon: number, name: string): Promise<boolean> {
  const point = `${lat},${lon}`;
  // Android reads the name from between brackets, which encodeURIComponent leaves as they are.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  const url = Platform.select({
    ios: `maps://?ll=${point}&q=${label}`,
    android: `geo:${point}?q=${point}(${label})`,
  });
  if (!url) return false;
  return Linking.openURL(url).then(() => true, logAndReturn('device.mapsFailed', false));
}
