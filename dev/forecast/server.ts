// A loopback stand-in for a forecast source in Open-Meteo's format, which can also misbehave.
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { DAY_MS, HOUR_MS } from '@/lib/time';
import { FORECAST_PORT } from '../supabase/cli';

type ForecastMode = 'working' | 'nulls' | 'tooManyRequests' | 'rubbish' | 'missingPlace' | 'silent';

/** Warmest at three in the afternoon by the sun, and cooler towards the poles. */
export function madeUpTempC(lat: number, lon: number, at: number): number {
  const solarHour = Math.round(at / HOUR_MS) + lon / 15;
  const tempC = 30 - Math.abs(lat) / 4 + 8 * Math.cos(((solarHour - 15) / 24) * 2 * Math.PI);
  return Math.round(tempC * 10) / 10;
}

const send = (response: ServerResponse, status: number, body: unknown) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));

/** By default it listens where the tests' Supabase looks for it. Set `mode` and `warmingC` at any time. */
export async function startForecastServer(port = FORECAST_PORT) {
  const source = {
    mode: 'working' as ForecastMode,
    /** Added to every temperature. */
    warmingC: 0,
    requests: [] as URLSearchParams[],
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };

  function forecastFor(latitude: number, longitude: number, days: number) {
    const midnight = Math.floor(Date.now() / DAY_MS) * DAY_MS;
    const hours = Array.from({ length: days * 24 }, (_, hour) => midnight + hour * HOUR_MS);
    const temperature_2m = hours.map((at) =>
      source.mode === 'nulls' ? null : madeUpTempC(latitude, longitude, at) + source.warmingC,
    );
    return { latitude, longitude, hourly: { time: hours.map((at) => at / 1000), temperature_2m } };
  }

  const server = createServer((request, response) => {
    const query = new URL(request.url ?? '', 'http://localhost').searchParams;
    source.requests.push(query);
    const numbers = (name: string) => query.get(name)?.split(',').map(Number) ?? [];
    const [lats, lons, [days = 7]] = [numbers('latitude'), numbers('longitude'), numbers('forecast_days')];
    const isUnderstood = query.get('hourly') === 'temperature_2m' && query.get('timeformat') === 'unixtime';

    if (source.mode === 'silent') return;
    if (source.mode === 'rubbish') return response.end('<html>Please accept our terms</html>');
    if (source.mode === 'tooManyRequests')
      return send(response, 429, { error: true, reason: 'Over the limit' });
    if (!isUnderstood || lats.length === 0 || lats.length !== lons.length || days > 16)
      return send(response, 400, { error: true, reason: 'Bad parameters' });
    const forecasts = lats.map((lat, index) => forecastFor(lat, lons[index] ?? 0, days));
    if (source.mode === 'missingPlace') return send(response, 200, forecasts.slice(1));
    return send(response, 200, forecasts.length === 1 ? forecasts[0] : forecasts);
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return source;
}
