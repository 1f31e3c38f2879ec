-- Folds one patch into its table: the last writer of each column wins, whatever order changes arrive in.
-- A patch is { table, id, set } in the app's own names. This runs with its caller's rights, so policies apply.

create function private.to_instant(ms numeric) returns timestamptz
language sql immutable set search_path = '' as $$
  select to_timestamp(div(ms, 1000)) + mod(ms, 1000) * interval '1 millisecond'
$$;

create function private.to_ms(instant timestamptz) returns bigint
language sql immutable set search_path = '' as $$
  select (extract(epoch from instant) * 1000)::bigint
$$;

-- Where a patch's row is: its table, the values of its key, and a condition on $1 (the team) and $2 (the id).
create function private.locate(
  team uuid, patch jsonb, out relation text, out key_columns jsonb, out condition text
)
language sql immutable set search_path = '' as $$
  select relation, jsonb_build_object('team_id', team, id_column, patch->'id'), condition
  from (values
    ('team',     'teams',       'id',        'id = $1'),
    ('race',     'races',       'id',        'team_id = $1'),
    ('members',  'memberships', 'id',        'team_id = $1 and id = $2'),
    ('names',    'memberships', 'id',        'team_id = $1 and id = $2'),
    ('fitness',  'fitness',     'member_id', 'team_id = $1 and member_id = $2'),
    ('legs',     'legs',        'id',        'team_id = $1 and id = $2'),
    ('handoffs', 'handoffs',    'id',        'team_id = $1 and id = $2'),
    ('devices',  'devices',     'number',    'team_id = $1 and number = $2::integer')
  ) as places (patch_table, relation, id_column, condition)
  where patch_table = patch->>'table'
$$;

create function private.creates_row(change public.changes, patch jsonb) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return case patch->>'table'
    when 'names' then false
    when 'fitness' then exists (select from public.memberships where team_id = change.team_id and id = patch->>'id')
    when 'devices' then patch->'set'->'publicKey' is not null
    else starts_with(patch->>'id', format('%s.%s.', change.device, change.seq))
  end;
end $$;

-- In a handoff update, `at` is a precondition. A different value means that the patch targets another record, which
-- was created with the same id.
create function private.fails_precondition(team uuid, patch jsonb) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return patch->>'table' = 'handoffs' and exists (
    select from public.handoffs
    where team_id = team and id = patch->>'id' and recorded_at <> private.to_instant((patch->'set'->>'at')::numeric)
  );
end $$;

-- The columns that a patch sets, with those that say who set them and when.
create function private.columns_of(change public.changes, patch jsonb, is_new boolean) returns jsonb
language plpgsql stable set search_path = '' as $$
declare
  author text := (select member_id from public.devices where team_id = change.team_id and number = change.device);
  made_at timestamptz := private.to_instant(change.made_at);
begin
  return (
    select jsonb_object_agg(
      column_name,
      case when column_name like '%\_at' then to_jsonb(private.to_instant((value #>> '{}')::numeric)) else value end
    )
    from jsonb_each(patch->'set')
    join private.fields on patch_table = patch->>'table' and field = key
    where is_new or column_name <> 'recorded_at'
  ) || case
    when patch->>'table' = 'fitness' then jsonb_build_object('updated_by', author, 'updated_at', made_at)
    when patch->>'table' <> 'handoffs' then '{}'
    when is_new then jsonb_build_object('recorded_by', author, 'device', change.device)
    else jsonb_build_object('edited_at', made_at)
  end;
end $$;

-- Raises insufficient_privilege for a patch that its author may not write, and no_data_found for one whose row
-- is still to come.
create function private.apply_patch(change public.changes, patch jsonb) returns void
language plpgsql set search_path = '' as $$
declare
  team uuid := change.team_id;
  row_id text := patch->>'id';
  place record;
  -- Arrays of one length compare item by item, which is the order that phones merge in.
  stamp jsonb := jsonb_build_array(change.stamp, change.device, change.seq);
  stamps jsonb;
  is_new boolean;
  written jsonb;
  column_list text;
  row_count integer;
begin
  select * into place from private.locate(team, patch);
  if place.relation is null then
    raise insufficient_privilege;
  end if;
  execute format('select stamps from public.%I where %s for update', place.relation, place.condition)
    into stamps using team, row_id;
  is_new := stamps is null;

  if (is_new and not private.creates_row(change, patch)) or private.fails_precondition(team, patch) then
    -- No row is written, so no policy runs. A forbidden patch must still reject its whole change, as on phones.
    if current_user = 'authenticated' and not private.may_write(team, row_id) then
      raise insufficient_privilege;
    elsif not private.origin_is_logged(team, row_id) then
      raise no_data_found;
    end if;
    return;
  end if;

  -- Phones drop an edit that sorts before its row was made. Names they keep apart from the row.
  stamps := coalesce(stamps, jsonb_build_object('created', stamp));
  select
    coalesce(jsonb_object_agg(key, value), '{}')
      || jsonb_build_object('stamps', stamps || coalesce(jsonb_object_agg(key, stamp), '{}'))
      || case when is_new then place.key_columns else '{}' end
  into written
  from jsonb_each(private.columns_of(change, patch, is_new))
  where stamp >= coalesce(stamps->key, case when patch->>'table' <> 'names' then stamps->'created' end, stamp);

  -- A patch that loses on every column still rewrites `stamps`, so that the policy judges it too.
  select string_agg(quote_ident(name), ', ') into column_list from jsonb_object_keys(written) as name;
  execute format(
    case when is_new
      then 'insert into public.%1$I (%2$s) select %2$s from jsonb_populate_record(null::public.%1$I, $3)'
      else 'update public.%1$I set (%2$s) = (select %2$s from jsonb_populate_record(null::public.%1$I, $3)) where %3$s'
    end,
    place.relation, column_list, place.condition
  ) using team, row_id, written;
  get diagnostics row_count = row_count;
  if row_count <> 1 then
    raise insufficient_privilege;
  end if;
end $$;
