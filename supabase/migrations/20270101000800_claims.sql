-- A claim says that a member is the runner whom a captain added by name. The entry keeps its legs and fitness, and
-- phones fold it into the member. The first claim wins, and it never brings a role.

-- With no `member_id` the caller claims the entry for themselves.
create function public.claim_entry(caller uuid, team uuid, entry_id text, member_id text default null) returns void
language plpgsql set search_path = '' as $$
declare
  me public.memberships := private.lock_as_member(caller, team);
  claimer text := coalesce(member_id, me.id);
  entry public.memberships;
begin
  if claimer <> me.id and me.role <> 'captain' then
    raise 'notCaptain';
  end if;
  select * into entry from public.memberships where team_id = team and id = entry_id and not has_account and not deleted;
  if not found
    or not exists (select from public.memberships where team_id = team and id = claimer and has_account and not deleted)
  then
    raise 'notOnRoster';
  elsif entry.claimed_by = claimer then
    return;
  elsif entry.claimed_by is not null then
    raise 'entryTaken';
  elsif exists (select from public.memberships where team_id = team and claimed_by = claimer and not deleted) then
    raise 'alreadyLinked';
  end if;
  perform private.issue_within_limits(team, array[
    private.patch('members', entry_id, jsonb_build_object('claimedBy', claimer)),
    private.patch('members', claimer, jsonb_build_object('van', entry.van))
  ]);
end $$;

create function public.unclaim_entry(caller uuid, team uuid, entry_id text) returns void
language plpgsql set search_path = '' as $$
declare
  claimer text;
begin
  if (private.lock_as_member(caller, team)).role <> 'captain' then
    raise 'notCaptain';
  end if;
  select claimed_by into claimer from public.memberships
  where team_id = team and id = entry_id and not has_account and not erased;
  if not found then
    raise 'notOnRoster';
  elsif claimer is not null then
    perform private.issue_within_limits(team, array[private.patch('members', entry_id, '{"claimedBy": null}')]);
  end if;
end $$;
