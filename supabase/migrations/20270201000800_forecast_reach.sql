-- The source's 16 days include today, so only 15 are always covered. A leg that moved into the sixteenth kept the
-- temperature of its old hour.

create or replace function public.record_forecast(caller uuid, team uuid, hours jsonb) returns jsonb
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
        place is null or due_in > interval '15 days' as out_of_reach,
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
