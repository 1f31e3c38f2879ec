// Reads hourly temperatures from a server that speaks Open-Meteo's format. A place is "latitude,longitude".
import { z } from 'zod';
import type { Temperatures } from '../_server/database.ts';
import { ApiError } from '../_server/apiError.ts';
import { isWithin } from '../_shared/fields.ts';
import { bounds } from '../_shared/limits.ts';

/** Keeps the address short enough for any proxy. */
const PLACES_PER_REQUEST = 100;
/** Below the timeout of the app’s request, so that the app gets the error code. */
const TIMEOUT_MS = 6000;

const forecast = z.object({
  hourly: z
    .object({ time: z.array(z.int()), temperature_2m: z.array(z.number().nullable()) })
    .refine(({ time, temperature_2m }) => time.length === temperature_2m.length),
});

/** An hour with no temperature, or with one that no leg can hold, is left out. */
function byHour({ hourly }: z.infer<typeof forecast>): Temperatures {
  const temperatures: Temperatures = {};
  hourly.time.forEach((hour, index) => {
    const tempC = hourly.temperature_2m[index] ?? NaN;
    if (isWithin(tempC, bounds.tempC)) temperatures[hour] = Math.round(tempC * 10) / 10;
  });
  return temperatures;
}

async function fetchGroup(source: string, places: string[]): Promise<Temperatures[]> {
  const url = new URL(source);
  const axis = (index: number) => places.map((place) => place.split(',')[index]).join(',');
  const query = {
    latitude: axis(0),
    longitude: axis(1),
    hourly: 'temperature_2m',
    timeformat: 'unixtime',
    forecast_days: '16',
  };
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, value);

  const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`Status ${response.status}`);
  // One place comes back as an object, and several as a list in the order asked.
  const forecasts = [await response.json()].flat();
  return z.array(forecast).length(places.length).parse(forecasts).map(byHour);
}

export async function fetchForecasts(
  source: string,
  places: string[],
): Promise<Record<string, Temperatures>> {
  const groups = Array.from({ length: Math.ceil(places.length / PLACES_PER_REQUEST) }, (_, index) =>
    places.slice(index * PLACES_PER_REQUEST, (index + 1) * PLACES_PER_REQUEST),
  );
  try {
    const fetched = (await Promise.all(groups.map((group) => fetchGroup(source, group)))).flat();
    return Object.fromEntries(fetched.map((temperatures, index) => [places[index], temperatures]));
  } catch (error) {
    console.error('The forecast source failed:', String(error).slice(0, 200));
    throw new ApiError('forecastFailed');
  }
}
