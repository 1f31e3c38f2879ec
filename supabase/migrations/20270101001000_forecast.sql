-- Forecasts are cached by place for an hour, for all teams, and reach phones as changes by the server.
-- `hours` below maps a leg's id to the instant, in milliseconds, at which it is expected to be run.

create table private.forecasts (
  -- "latitude,longitude" to two places, about a kilometre.
  place text primary key,
  -- Degrees Celsius by the hour, in seconds since 1970.
  temperatures jsonb not null,
  fetched_at timestamptz not null
);

-- The legs asked about that can still take a forecast, each with the cached one for its place and nearest hour.
create function private.legs_to_forecast(team uuid, hours jsonb)
returns table (leg public.legs, place text, due_in interval, temp_c numeric, fetched_at timestamptz)
language sql stable set search_path = '' as $$
  select
    legs,
    asked.place,
    private.to_instant(asked.ms) - now(),
    (temperatures->>(round(asked.ms / 3600000) * 3600)::text)::numeric,
    forecasts.fetched_at
  from public.legs
  cross join lateral (
    select (hours->id)::numeric as ms, round(start_lat, 2) || ',' || round(start_lon, 2) as place
  ) as asked
  left join private.forecasts on forecasts.place = asked.place and forecasts.fetched_at > now() - interval '1 hour'
  where team_id = team and asked.ms is not null and not deleted and not private.is_finished(legs)
$$;

create function public.places_to_fetch(caller uuid, team uuid, hours jsonb) returns jsonb
language plpgsql set search_path = '' as $$
begin
  if not exists (select from public.memberships where team_id = team and user_id = caller and not deleted) then
    raise 'notMember';
  end if;
  return jsonb_build_object('places', array(
    select distinct place from private.legs_to_forecast(team, hours)
    where place is not null and fetched_at is null and due_in between interval '-1 day' and interval '16 days'
  ));
end $$;

create function public.cache_forecasts(by_place jsonb) returns void
language sql set search_path = '' as $$
  insert into private.forecasts
  select key, value, date_trunc('second', now()) from jsonb_each(by_place) order by key
  on conflict (place) do update set temperatures = excluded.temperatures, fetched_at = excluded.fetched_at;

  delete from private.forecasts
  where place in (select place from private.forecasts where fetched_at < now() - interval '1 day' for update skip locked);
$$;

-- Writes only what is news, since every change stays on every phone, and returns how many legs that was:
--   * a leg's first temperature, or one that has moved by a degree (two, while the leg is over a day away);
--   * every leg's, once any is four hours old, so that phones online never reach the stale mark at six;
--   * a blank, for a leg that has lost its place or moved beyond the forecast's reach.
-- Forecasts stop when the log is half full, so they can never take the room that a race needs.
create function public.record_forecast(caller uuid, team uuid, hours jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  patches jsonb[];
begin
  perform private.lock_as_member(caller, team);
  patches := array(
    select private.patch('legs', (leg).id, case
      when out_of_reach then '{"forecastTempC": null, "forecastFetchedAt": null}'
      else jsonb_build_object('forecastTempC', temp_c, 'forecastFetchedAt', private.to_ms(fetched_at))
    end)
    from (
      select
        *,
        place is null or due_in > interval '16 days' as out_of_reach,
        bool_or(temp_c is not null and (leg).forecast_fetched_at < now() - interval '4 hours') over () as renewing
      from private.legs_to_forecast(team, hours)
    ) as asked
    where private.log_fullness(team) < 0.5 and case
      when out_of_reach then (leg).forecast_temp_c is not null
      when temp_c is null then false
      else (leg).forecast_temp_c is null
        or abs(temp_c - (leg).forecast_temp_c) >= (case when due_in > interval '1 day' then 2 else 1 end)
        or (renewing and fetched_at > (leg).forecast_fetched_at)
    end
  );
  perform private.issue(team, patches);
  return jsonb_build_object('legsUpdated', cardinality(patches));
end $$;
