// Gives each leg the temperature forecast for its place and hour, from the source that the operator has set.
import { z } from 'zod';
import { call } from '../_server/database.ts';
import { ApiError } from '../_server/apiError.ts';
import { getSetting } from '../_server/runtime.ts';
import { serve } from '../_server/serve.ts';
import { signDrafts } from '../_server/signDrafts.ts';
import { bounds, limits } from '../_shared/limits.ts';
import { fetchForecasts } from './source.ts';

const leg = z.object({
  id: z.string().regex(/^[\d.]{1,32}$/),
  at: z.number().min(bounds.instant.min).max(bounds.instant.max),
});
const schema = z.object({ teamId: z.guid(), legs: z.array(leg).max(limits.legs) });

serve('forecast', schema, async ({ teamId, legs }, { id: caller }) => {
  const hours = Object.fromEntries(legs.map(({ id, at }) => [id, Math.round(at)]));
  const asked = { caller, team: teamId, hours };
  const { places } = await call('places_to_fetch', asked);

  const source = getSetting('FORECAST_URL');
  if (!source) throw new ApiError('noForecastSource');
  if (places.length > 0) await call('cache_forecasts', { by_place: await fetchForecasts(source, places) });

  const { legsUpdated } = await call('record_forecast', asked);
  await signDrafts(teamId);
  return { credit: getSetting('FORECAST_CREDIT'), legsUpdated };
});
