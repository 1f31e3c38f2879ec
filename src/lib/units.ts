// Measures are stored metric. Choosing miles brings feet and Fahrenheit, for entry as well as display.

export type Units = 'metric' | 'imperial';

/** Stored as kilometres, metres, degrees Celsius and seconds per kilometre. */
export type Measure = 'distance' | 'height' | 'temperature' | 'pace';

export const KM_PER_MILE = 1.609344;
export const METRES_PER_FOOT = 0.3048;

const imperial: Record<Measure, { size: number; zero: number }> = {
  distance: { size: KM_PER_MILE, zero: 0 },
  height: { size: METRES_PER_FOOT, zero: 0 },
  temperature: { size: 5 / 9, zero: 32 },
  pace: { size: 1 / KM_PER_MILE, zero: 0 },
};

export const fromMetric = (measure: Measure, value: number, units: Units): number =>
  units === 'metric' ? value : value / imperial[measure].size + imperial[measure].zero;

export const toMetric = (measure: Measure, value: number, units: Units): number =>
  units === 'metric' ? value : (value - imperial[measure].zero) * imperial[measure].size;
