-- Judges the changes that a phone delivers. The Edge Function has checked their signatures; each is then written
-- as its author, whoever delivered it, and has effect whole or not at all.

create function private.has_captain(team uuid) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.memberships where team_id = team and role = 'captain' and user_id is not null and not deleted
  )
$$;

-- Versions of auth.uid() differ in which of the two settings they read.
create function private.apply_as(author public.memberships, change public.changes, patches jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  caller_role text := current_user;
  patch jsonb;
begin
  perform set_config('request.jwt.claim.sub', author.user_id::text, true);
  perform set_config(
    'request.jwt.claims', jsonb_build_object('sub', author.user_id, 'role', 'authenticated')::text, true
  );
  perform set_config('role', 'authenticated', true);
  -- The author's own row goes last, so that a captain can step down and name a successor in one change.
  for patch in
    select value from jsonb_array_elements(patches) with ordinality
    order by value->>'table' = 'members' and value->>'id' = author.id, ordinality
  loop
    perform set_config('legwork.patch', patch::text, true);
    perform private.apply_patch(change, patch);
  end loop;
  perform set_config('legwork.patch', '', true);
  perform set_config('role', caller_role, true);
end $$;

-- Raises the reason for refusing a change that has just been applied, if it leaves the team as no team may be.
create function private.check_outcome(team uuid, patches jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  if patches @> '[{"table": "members"}]' then
    if exists (select from public.memberships where team_id = team and has_left and not deleted) then
      raise 'removed';
    elsif not private.has_captain(team) then
      raise 'lastCaptain';
    elsif private.roster_overflows(team) then
      raise 'limit';
    end if;
  end if;
  if patches @> '[{"table": "legs"}]' and private.course_overflows(team) then
    raise 'limit';
  end if;
  if private.log_fullness(team) >= 1
    and exists (select from jsonb_array_elements(patches) as patch where patch->>'table' <> 'handoffs')
  then
    raise 'limit';
  end if;
end $$;

-- Gives 'applied', 'notYet' or the reason for a refusal. The exception block is the change's savepoint.
create function private.try_change(change public.changes, delivered jsonb) returns text
language plpgsql set search_path = '' as $$
declare
  team uuid := change.team_id;
  patches jsonb := delivered->'patches';
  author public.memberships;
begin
  select memberships.* into author from public.devices
  join public.memberships on memberships.team_id = team and id = member_id
  where devices.team_id = team and number = change.device;

  if delivered->>'fault' is not null then
    return case delivered->>'fault' when 'invalid' then 'invalid' else 'notYet' end;
  elsif exists (select from public.memberships where team_id = team and id = change.subject and erased) then
    return 'erased';
  elsif not author.deleted then
    perform private.apply_as(author, change, patches);
  elsif delivered->'isTapOrUndo' = 'true' then
    -- The author may have no account left to write as.
    perform private.apply_patch(change, patch) from jsonb_array_elements(patches) as patch;
  else
    return 'removed';
  end if;

  perform private.check_outcome(team, patches);
  perform private.append(change);
  if patches @> '[{"table": "members"}]' then
    perform private.align_devices(team);
  end if;
  return 'applied';
exception
  when raise_exception then return sqlerrm;
  -- Every role may tap, so a tap that is turned away has met a missing grant, which the operator can mend.
  when insufficient_privilege then return case when delivered->'isTapOrUndo' = 'true' then 'notYet' else 'role' end;
  -- Bringing back a member who has since joined again, or an entry whose claimer has claimed another.
  when unique_violation then return 'removed';
  when data_exception or integrity_constraint_violation then return 'invalid';
  when no_data_found then return 'notYet';
  when others then
    raise warning 'Change %.% of team % waits on a fault: %', change.device, change.seq, team, sqlerrm;
    return 'notYet';
end $$;

-- The phones of everyone to whom these patches give a role or a leg.
create function private.devices_favoured_by(team uuid, patches jsonb) returns integer[]
language sql stable set search_path = '' as $$
  select array_agg(number)
  from jsonb_array_elements(patches) as patch
  join public.memberships on memberships.team_id = team
    and id = case when patch->'set'->>'role' <> 'runner' then patch->>'id' else patch->'set'->>'runnerId' end
  join public.devices on devices.team_id = team and member_id in (id, claimed_by)
$$;

-- The exchanges whose duplicate marks may need to change, each as a list of its records.
create function private.contested_exchanges(team uuid) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(records), '[]')
  from (
    select jsonb_agg(jsonb_build_object(
      'id', id, 'at', private.to_ms(recorded_at), 'kind', kind, 'stamp', stamps->'created'->0,
      'deleted', deleted, 'reopened', reopened, 'duplicate', duplicate
    )) as records
    from public.handoffs
    where team_id = team
    group by leg_id
    having count(*) > 1 or bool_or(duplicate)
  ) as exchanges
$$;

-- Public keys by device number, for anyone who is or once was on the team.
create function public.device_keys(caller uuid, team uuid) returns jsonb
language plpgsql set search_path = '' as $$
begin
  if not exists (select from public.memberships where team_id = team and user_id = caller) then
    raise 'notMember';
  end if;
  return (select jsonb_object_agg(number, public_key) from public.devices where team_id = team);
end $$;

create function public.push_changes(caller uuid, team uuid, batch jsonb) returns jsonb
language plpgsql set search_path = '' as $$
declare
  push_number integer;
  delivered jsonb;
  change public.changes;
  outcome text;
  verdicts jsonb := '[]';
  voids jsonb[];
  may_yet_qualify integer[];
begin
  update private.ledgers set push_count = push_count + 1 where team_id = team returning push_count into push_number;
  if not found then
    raise 'notMember';
  end if;

  for delivered in select jsonb_array_elements(batch->'changes') loop
    select * into change from public.changes
    where team_id = team and device = (delivered->'device')::integer and seq = (delivered->'seq')::integer;
    if found then
      outcome := coalesce(
        change.void_reason, case change.bytes when delivered->>'bytes' then 'applied' else 'displaced' end
      );
    else
      change := jsonb_populate_record(change, delivered);
      change.team_id := team;
      change.made_at := delivered->'madeAt';
      outcome := private.try_change(change, delivered);
      -- A promotion that has to wait must not cost the edits made under it.
      if outcome = 'notYet' or (outcome = 'role' and change.device = any (may_yet_qualify)) then
        outcome := 'notYet';
        may_yet_qualify := may_yet_qualify || private.devices_favoured_by(team, delivered->'patches');
      elsif outcome <> 'applied' then
        change.bytes := null;
        change.void_reason := outcome;
        insert into public.changes select change.*;
        voids := voids || private.void_patch(change);
      end if;
    end if;
    verdicts := verdicts || case
      when outcome in ('applied', 'notYet') then jsonb_build_object('verdict', outcome)
      when outcome = 'displaced' then jsonb_build_object('verdict', outcome, 'held', change.bytes)
      else jsonb_build_object('verdict', 'refused', 'reason', outcome)
    end;
  end loop;
  perform private.issue(team, voids);

  return jsonb_build_object(
    'verdicts', verdicts,
    'isMember', exists (select from public.memberships where team_id = team and user_id = caller and not deleted),
    'hasDrafts', exists (select from public.changes where team_id = team and draft is not null),
    'pushNumber', push_number,
    'contested', private.contested_exchanges(team)
  );
end $$;

-- `marks` maps a handoff's id to whether it is a duplicate. If another push has come since they were worked out
-- they are dropped, because that push works them out again from newer records.
create function public.mark_duplicates(team uuid, push_number integer, marks jsonb) returns void
language plpgsql set search_path = '' as $$
begin
  if (private.lock_team(team)).push_count = push_number then
    update public.handoffs set duplicate = value::boolean from jsonb_each(marks) where team_id = team and id = key;
  end if;
end $$;
