import { getLocales } from 'expo-localization';

/** A browser reports no measurement system, so there the locale's region decides. */
export function getSystemUnits(): 'metric' | 'imperial' {
  const { measurementSystem, regionCode } = getLocales()[0];
  const isImperial = measurementSystem ? measurementSystem === 'us' : regionCode === 'US';
  return isImperial ? 'imperial' : 'metric';
}
