-- Who may read and write what. The rules for writing are those of src/domain/roles.ts, and a test holds them equal.

create table private.fields (
  patch_table text not null,
  field text not null,
  column_name text not null,
  -- Null where only the server writes.
  least_role public.member_role,
  -- Anyone may set it on a row of their own.
  or_own boolean not null,
  primary key (patch_table, field)
);

insert into private.fields values
  ('team',     'name',              'name',                'captain', false),
  ('team',     'inviteCode',        'invite_code',         null,      false),
  ('race',     'name',              'name',                'captain', false),
  ('race',     'startAt',           'start_at',            'captain', false),
  ('race',     'teamStartAt',       'team_start_at',       'captain', false),
  ('race',     'timeZone',          'time_zone',           'captain', false),
  ('race',     'bufferPct',         'buffer_pct',          'captain', false),
  ('race',     'finishName',        'finish_name',         'captain', false),
  ('race',     'finishLat',         'finish_lat',          'captain', false),
  ('race',     'finishLon',         'finish_lon',          'captain', false),
  ('members',  'role',              'role',                'captain', false),
  ('members',  'van',               'van',                 'captain', false),
  ('members',  'deleted',           'deleted',             'captain', false),
  ('members',  'hasAccount',        'has_account',         null,      false),
  ('members',  'claimedBy',         'claimed_by',          null,      false),
  ('members',  'outFromLeg',        'out_from_leg',        'captain', false),
  ('names',    'name',              'name',                'captain', true),
  ('fitness',  'distanceKm',        'distance_km',         'vanLead', true),
  ('fitness',  'durationSec',       'duration_sec',        'vanLead', true),
  ('fitness',  'runDate',           'run_date',            'vanLead', true),
  ('legs',     'position',          'position',            'captain', false),
  ('legs',     'distanceKm',        'distance_km',         'captain', false),
  ('legs',     'gainM',             'gain_m',              'captain', false),
  ('legs',     'lossM',             'loss_m',              'captain', false),
  ('legs',     'exchangeName',      'exchange_name',       'captain', false),
  ('legs',     'startLat',          'start_lat',           'captain', false),
  ('legs',     'startLon',          'start_lon',           'captain', false),
  ('legs',     'runnerId',          'runner_id',           'captain', false),
  ('legs',     'driveMin',          'drive_min',           'captain', false),
  ('legs',     'note',              'note',                'captain', false),
  ('legs',     'profile',           'profile',             'captain', false),
  ('legs',     'typedTempC',        'typed_temp_c',        'captain', false),
  ('legs',     'forecastTempC',     'forecast_temp_c',     null,      false),
  ('legs',     'forecastFetchedAt', 'forecast_fetched_at', null,      false),
  ('legs',     'paceSecPerKm',      'pace_sec_per_km',     'vanLead', true),
  ('legs',     'outOfForm',         'out_of_form',         'vanLead', true),
  ('legs',     'leftAt',            'left_at',             'vanLead', false),
  ('legs',     'holdEndsAt',        'hold_ends_at',        'vanLead', false),
  ('legs',     'skipped',           'skipped',             'captain', false),
  ('legs',     'deleted',           'deleted',             'captain', false),
  ('handoffs', 'legId',             'leg_id',              'vanLead', true),
  ('handoffs', 'at',                'recorded_at',         'runner',  false),
  ('handoffs', 'kind',              'kind',                'runner',  false),
  ('handoffs', 'deleted',           'deleted',             'captain', true),
  ('handoffs', 'reopened',          'reopened',            'captain', false),
  ('devices',  'memberId',          'member_id',           null,      false),
  ('devices',  'publicKey',         'public_key',          null,      false),
  ('devices',  'platform',          'platform',            null,      false),
  ('devices',  'revoked',           'revoked',             null,      false);

-- A member's own rows: their name and fitness, a leg they run and a record they made. A claimed entry counts as them.
create function private.is_own(author public.memberships, patch_table text, row_id text) returns boolean
language plpgsql stable set search_path = '' as $$
declare
  person text := row_id;
begin
  if patch_table = 'handoffs' then
    select member_id into person from public.devices
    where team_id = author.team_id and number = split_part(row_id, '.', 1)::integer;
  elsif patch_table = 'legs' then
    select runner_id into person from public.legs where team_id = author.team_id and id = row_id;
  end if;
  return exists (
    select from public.memberships where team_id = author.team_id and id = person and author.id in (id, claimed_by)
  );
end $$;

-- Only leads type times, and only a captain brings back a deleted record.
create function private.least_role_for_values(patch jsonb) returns public.member_role
language sql immutable set search_path = '' as $$
  select case
    when patch->>'table' <> 'handoffs' then 'runner'
    when patch->'set'->'deleted' = 'false' then 'captain'
    when patch->'set'->>'kind' in ('correction', 'heard') then 'vanLead'
    else 'runner'
  end::public.member_role
$$;

-- Judges the patch that push has announced in `legwork.patch`, column by column, for auth.uid(). The API gives a
-- client no way to announce one, so nothing reaches a table without entering the log.
create function private.may_write(team uuid, row_id text default '') returns boolean
language plpgsql stable security definer set search_path = '' as $$
declare
  patch jsonb := nullif(current_setting('legwork.patch', true), '');
  author public.memberships;
begin
  select * into author from public.memberships where team_id = team and user_id = auth.uid() and not deleted;
  if not found or patch->>'id' is distinct from row_id or author.role < private.least_role_for_values(patch) then
    return false;
  end if;
  return not exists (
    select from jsonb_object_keys(patch->'set') as written
    left join private.fields on patch_table = patch->>'table' and field = written
    where (author.role >= least_role or (or_own and private.is_own(author, patch_table, row_id))) is not true
  );
end $$;

create function private.my_team_ids() returns setof uuid
language sql stable security definer set search_path = '' as $$
  select team_id from public.memberships where user_id = auth.uid() and not deleted
$$;

create function private.was_me(team uuid, member_id text) returns boolean
language sql stable strict security definer set search_path = '' as $$
  select exists (select from public.memberships where team_id = team and id = member_id and user_id = auth.uid())
$$;

alter table public.users enable row level security;
create policy "People read their own account" on public.users for select to authenticated
  using (id = (select auth.uid()));

alter table public.teams enable row level security;
create policy "Members read" on public.teams for select to authenticated
  using (id in (select private.my_team_ids()));
create policy "Members edit by role" on public.teams for update to authenticated
  using (id in (select private.my_team_ids())) with check (private.may_write(id));

-- Each of these shows a team's rows to its members, and checks every row written. Nobody is granted delete.
alter table public.races enable row level security;
create policy "Members read, and write by role" on public.races to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id));

alter table public.memberships enable row level security;
create policy "Members read, and write by role" on public.memberships to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id, id));

alter table public.fitness enable row level security;
create policy "Members read, and write by role" on public.fitness to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id, member_id));

alter table public.legs enable row level security;
create policy "Members read, and write by role" on public.legs to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id, id));

alter table public.handoffs enable row level security;
create policy "Members read, and write by role" on public.handoffs to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id, id));

alter table public.devices enable row level security;
create policy "Members read" on public.devices for select to authenticated
  using (team_id in (select private.my_team_ids()));

alter table public.changes enable row level security;
create policy "Members read the log, and a former member their revocation" on public.changes
  for select to authenticated
  using (bytes is not null and (team_id in (select private.my_team_ids()) or private.was_me(team_id, revokes)));
