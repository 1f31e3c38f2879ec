-- Only the Edge Functions may use the tables and functions of the last four migrations.

revoke all on private.restore_markers, private.master_keys, private.deleted_teams from public, anon, authenticated;
grant select, insert on private.restore_markers, private.deleted_teams to service_role;
grant select on private.master_keys to service_role;

do $$
declare
  function_name text;
begin
  foreach function_name in array array[
    'private.get_checksum', 'private.advance_log_head', 'private.get_generation', 'private.start_generation',
    'private.delete_team', 'private.restore_tombstone', 'private.restore_server_change', 'private.revert_tombstoned',
    'private.erase_personal_data', 'private.process_departures', 'private.is_listed', 'private.is_patch_allowed',
    'private.parse_change', 'public.derive_team_keys', 'public.insert_team', 'public.link_membership',
    'public.read_log', 'public.replay_log', 'public.get_team_access', 'private.has_signed_in_since',
    'private.create_acceptance_token', 'private.get_earlier_acceptance', 'private.reject_stale_role_edits',
    'private.get_required_role', 'public.unclaim_entry', 'private.build_succession_patches'
  ] loop
    execute format('revoke all on function %s from public, anon, authenticated', function_name);
    execute format('grant execute on function %s to service_role', function_name);
  end loop;
end $$;

-- The team list calls it.
grant execute on function private.is_listed to authenticated;
