-- Merges format 2 changes, and moves the exchanges of existing teams to where format 2 stores them.

create or replace function private.locate(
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
    ('contacts', 'contacts',    'member_id', 'team_id = $1 and member_id = $2'),
    ('preferences', 'preferences', 'member_id', 'team_id = $1 and member_id = $2'),
    ('legs',     'legs',        'id',        'team_id = $1 and id = $2'),
    ('handoffs', 'handoffs',    'id',        'team_id = $1 and id = $2'),
    ('devices',  'devices',     'number',    'team_id = $1 and number = $2::integer')
  ) as places (patch_table, relation, id_column, condition)
  where patch_table = patch->>'table'
$$;

create or replace function private.creates_row(change public.changes, patch jsonb) returns boolean
language plpgsql stable set search_path = '' as $$
begin
  return case
    when patch->>'table' = 'names' then false
    when patch->>'table' in ('fitness', 'contacts', 'preferences')
      then exists (select from public.memberships where team_id = change.team_id and id = patch->>'id')
    when patch->>'table' = 'devices' then patch->'set'->'publicKey' is not null
    else starts_with(patch->>'id', format('%s.%s.', change.device, change.seq))
  end;
end $$;

-- Format 1 flagged each reopened record. Format 2 stores the reopening on the leg.
create function private.is_reopened(handoff public.handoffs, reopened_at timestamptz) returns boolean
language sql immutable set search_path = '' as $$
  select handoff.reopened or (private.to_instant((handoff.stamps->'created'->>0)::numeric) < reopened_at) is true
$$;

create or replace function private.is_finished(leg public.legs) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.handoffs
    where team_id = leg.team_id and leg_id = leg.id and kind <> 'estimate' and not deleted
      and not private.is_reopened(handoffs, leg.reopened_at)
  )
$$;

create or replace function private.contested_exchanges(team uuid) returns jsonb
language sql stable set search_path = '' as $$
  select coalesce(jsonb_agg(records), '[]')
  from (
    select jsonb_agg(jsonb_build_object(
      'id', handoffs.id, 'at', private.to_ms(recorded_at), 'kind', kind,
      'logicalTimestamp', handoffs.stamps->'created'->0, 'deleted', handoffs.deleted,
      'reopened', private.is_reopened(handoffs, legs.reopened_at), 'duplicate', duplicate
    )) as records
    from public.handoffs
    left join public.legs on legs.team_id = team and legs.id = leg_id
    where handoffs.team_id = team
    group by leg_id
    having count(*) > 1 or bool_or(duplicate)
  ) as exchanges
$$;

-- Each exchange of a course, as the legs that end and start there. The start has no incoming leg, and the finish no
-- outgoing one.
create function private.list_exchanges(team uuid) returns table (incoming_id text, outgoing_id text)
language sql stable set search_path = '' as $$
  select exchanges.*
  from (
    select array_agg(id order by position, id collate "C") as ids
    from public.legs
    where team_id = team and (not deleted or private.is_finished(legs))
  ) as course,
  unnest(null::text || ids, ids || null::text) as exchanges
$$;

-- Format 1 stored an exchange's place on its outgoing leg. This copies it to the incoming leg, in each column that no
-- format 2 change has written.
create function private.migrate_format1_places(team uuid) returns void
language sql set search_path = '' as $$
  with places as (
    select
      incoming_id,
      case when outgoing_id is null then finish_name else outgoing.exchange_name end as place_name,
      case when outgoing_id is null then finish_lat else outgoing.start_lat end as lat,
      case when outgoing_id is null then finish_lon else outgoing.start_lon end as lon
    from private.list_exchanges(team)
    join public.races on races.team_id = team
    left join public.legs outgoing on outgoing.team_id = team and outgoing.id = outgoing_id
  ), updated_race as (
    update public.races set
      start_name = case when stamps ? 'start_name' then start_name else place_name end,
      start_lat = case when stamps ? 'start_lat' then start_lat else lat end,
      start_lon = case when stamps ? 'start_lon' then start_lon else lon end
    from places where team_id = team and incoming_id is null
  )
  update public.legs set
    end_name = case when stamps ? 'end_name' then end_name else place_name end,
    end_lat = case when stamps ? 'end_lat' then end_lat else lat end,
    end_lon = case when stamps ? 'end_lon' then end_lon else lon end
  from places where team_id = team and id = incoming_id
$$;

-- Derives each leg's starting place, which the forecast reads, and the race's finish from the exchanges.
create function private.refresh_start_places(team uuid) returns void
language sql set search_path = '' as $$
  with places as (
    select
      outgoing_id,
      case when incoming_id is null then start_name else incoming.end_name end as place_name,
      case when incoming_id is null then races.start_lat else incoming.end_lat end as lat,
      case when incoming_id is null then races.start_lon else incoming.end_lon end as lon
    from private.list_exchanges(team)
    join public.races on races.team_id = team
    left join public.legs incoming on incoming.team_id = team and incoming.id = incoming_id
  ), updated_race as (
    update public.races set (finish_name, finish_lat, finish_lon) = (place_name, lat, lon)
    from places
    where team_id = team and outgoing_id is null
      and (finish_name, finish_lat, finish_lon) is distinct from (place_name, lat, lon)
  )
  update public.legs set (exchange_name, start_lat, start_lon) = (place_name, lat, lon)
  from places
  where team_id = team and id = outgoing_id
    and (exchange_name, start_lat, start_lon) is distinct from (place_name, lat, lon)
$$;

revoke all on function
  private.is_reopened, private.list_exchanges, private.migrate_format1_places, private.refresh_start_places
from public, anon, authenticated;
grant execute on function
  private.is_reopened, private.list_exchanges, private.migrate_format1_places, private.refresh_start_places
to service_role;
grant execute on function private.is_reopened to authenticated;

select private.migrate_format1_places(id) from public.teams;
