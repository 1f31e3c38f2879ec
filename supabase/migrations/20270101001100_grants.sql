-- Projects differ in what new tables and functions are granted by default, so take it all away and grant by name.
-- anon gets nothing: a request that lost its sign-in must fail, and not pass for an empty team.

revoke all on
  public.users, public.teams, public.races, public.memberships, public.fitness, public.legs, public.handoffs,
  public.devices, public.changes, public.my_teams
from public, anon, authenticated, service_role;

grant select on
  public.users, public.teams, public.races, public.memberships, public.fitness, public.legs, public.handoffs,
  public.devices, public.changes, public.my_teams, private.fields
to authenticated;

-- The columns that a phone's change can set. The policies narrow these by role, and to writes made through push.
grant update (name, stamps) on public.teams to authenticated;

grant update (name, start_at, team_start_at, time_zone, buffer_pct, finish_name, finish_lat, finish_lon, stamps)
on public.races to authenticated;

grant
  insert (team_id, id, role, van, out_from_leg, deleted, stamps),
  update (name, role, van, out_from_leg, deleted, stamps)
on public.memberships to authenticated;

grant insert, update (distance_km, duration_sec, run_date, updated_by, updated_at, stamps)
on public.fitness to authenticated;

grant
  insert (
    team_id, id, position, distance_km, gain_m, loss_m, exchange_name, start_lat, start_lon, runner_id, drive_min,
    note, profile, typed_temp_c, pace_sec_per_km, out_of_form, left_at, hold_ends_at, skipped, deleted, stamps
  ),
  update (
    position, distance_km, gain_m, loss_m, exchange_name, start_lat, start_lon, runner_id, drive_min,
    note, profile, typed_temp_c, pace_sec_per_km, out_of_form, left_at, hold_ends_at, skipped, deleted, stamps
  )
on public.legs to authenticated;

grant
  insert (team_id, id, leg_id, recorded_at, kind, recorded_by, device, deleted, reopened, stamps),
  update (leg_id, edited_at, deleted, reopened, stamps)
on public.handoffs to authenticated;

grant select, insert, update, delete on
  public.users, public.teams, public.races, public.memberships, public.fitness, public.legs, public.handoffs,
  public.devices, public.changes
to service_role;
grant select, insert, update, delete on all tables in schema private to service_role;

revoke all on all functions in schema private from public, anon, authenticated;
grant execute on all functions in schema private to service_role;

-- What the policies and the team list call, and what push runs as a change's author.
grant execute on function
  private.my_team_ids, private.was_me, private.may_write, private.is_finished,
  private.apply_patch, private.locate, private.creates_row, private.columns_of, private.origin_is_logged,
  private.fails_precondition, private.to_instant
to authenticated;

-- These take their caller's identity on trust, so only the Edge Functions may call them.
do $$
declare
  name text;
begin
  foreach name in array array[
    'unsigned_changes', 'publish_signed', 'device_keys', 'push_changes', 'mark_duplicates',
    'create_team', 'join_team', 'admit_phone', 'replace_invite_code', 'rename_person', 'claim_entry', 'unclaim_entry',
    'leave_team', 'erase_account', 'erase_audit_trail', 'places_to_fetch', 'cache_forecasts', 'record_forecast'
  ] loop
    execute format('revoke all on function public.%I from public, anon, authenticated', name);
    execute format('grant execute on function public.%I to service_role', name);
  end loop;
end $$;
