-- The tables and columns of format 2, with who may write each.

alter table public.races
  add start_name text not null default '' check (char_length(start_name) <= 160),
  add start_lat numeric check (start_lat between -90 and 90),
  add start_lon numeric check (start_lon between -180 and 180),
  add start_note text not null default '' check (char_length(start_note) <= 500),
  add van1_drive_min integer check (van1_drive_min between 0 and 600),
  add van2_drive_min integer check (van2_drive_min between 0 and 600),
  add delayed_start_at timestamptz,
  add terrain text not null default 'road' check (terrain in ('road', 'trail')),
  add running_order text[] not null default '{}' check (cardinality(running_order) <= 60),
  add legs_per_turn smallint not null default 1 check (legs_per_turn between 1 and 3),
  add van_count smallint not null default 2 check (van_count in (0, 1, 2));

alter table public.memberships
  add is_driver boolean not null default false,
  add is_pinned boolean not null default false;

alter table public.fitness add deleted boolean not null default false;

alter table public.legs
  add end_name text not null default '' check (char_length(end_name) <= 160),
  add end_lat numeric check (end_lat between -90 and 90),
  add end_lon numeric check (end_lon between -180 and 180),
  add closes_at timestamptz,
  add van1_drive_min integer check (van1_drive_min between 0 and 600),
  add van2_drive_min integer check (van2_drive_min between 0 and 600),
  add reopened_at timestamptz,
  add first_runner_id text,
  add first_runner_km numeric check (first_runner_km > 0 and first_runner_km <= 30),
  add name text not null default '' check (char_length(name) <= 80);

alter table public.handoffs add source_id text;

create table public.contacts (
  team_id uuid not null,
  member_id text not null,
  phone text not null check (char_length(phone) <= 40),
  note text not null check (char_length(note) <= 500),
  stamps jsonb not null default '{}',
  primary key (team_id, member_id),
  foreign key (team_id, member_id) references public.memberships on delete cascade
);

create table public.preferences (
  team_id uuid not null,
  member_id text not null,
  max_km numeric check (max_km between 1 and 1000),
  avoids_climbs boolean not null,
  avoids_descents boolean not null,
  ride_with_id text,
  stamps jsonb not null default '{}',
  primary key (team_id, member_id),
  foreign key (team_id, member_id) references public.memberships on delete cascade
);

alter table public.contacts enable row level security;
create policy "Members read, and write by role" on public.contacts to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id, member_id));

alter table public.preferences enable row level security;
create policy "Members read, and write by role" on public.preferences to authenticated
  using (team_id in (select private.my_team_ids())) with check (private.may_write(team_id, member_id));

-- Anyone who rides in van `or_van` may write the field, whatever their role.
alter table private.fields add or_van smallint;

insert into private.fields values
  ('race',        'startName',      'start_name',       'captain', false, null),
  ('race',        'startLat',       'start_lat',        'captain', false, null),
  ('race',        'startLon',       'start_lon',        'captain', false, null),
  ('race',        'startNote',      'start_note',       'captain', false, null),
  ('race',        'van1DriveMin',   'van1_drive_min',   'captain', false, 1),
  ('race',        'van2DriveMin',   'van2_drive_min',   'captain', false, 2),
  ('race',        'delayedStartAt', 'delayed_start_at', 'vanLead', false, null),
  ('race',        'terrain',        'terrain',          'captain', false, null),
  ('race',        'runningOrder',   'running_order',    'captain', false, null),
  ('race',        'legsPerTurn',    'legs_per_turn',    'captain', false, null),
  ('race',        'vanCount',       'van_count',        'captain', false, null),
  ('members',     'isDriver',       'is_driver',        'captain', false, null),
  ('members',     'isPinned',       'is_pinned',        'captain', false, null),
  ('fitness',     'deleted',        'deleted',          'vanLead', true,  null),
  ('legs',        'endName',        'end_name',         'captain', false, null),
  ('legs',        'endLat',         'end_lat',          'captain', false, null),
  ('legs',        'endLon',         'end_lon',          'captain', false, null),
  ('legs',        'closesAt',       'closes_at',        'captain', false, null),
  ('legs',        'van1DriveMin',   'van1_drive_min',   'captain', false, 1),
  ('legs',        'van2DriveMin',   'van2_drive_min',   'captain', false, 2),
  ('legs',        'reopenedAt',     'reopened_at',      'captain', false, null),
  ('legs',        'firstRunnerId',  'first_runner_id',  'captain', false, null),
  ('legs',        'firstRunnerKm',  'first_runner_km',  'captain', false, null),
  ('legs',        'name',           'name',             'captain', false, null),
  ('handoffs',    'sourceId',       'source_id',        'runner',  false, null),
  ('contacts',    'phone',          'phone',            'captain', true,  null),
  ('contacts',    'note',           'note',             'captain', true,  null),
  ('preferences', 'maxKm',          'max_km',           'captain', true,  null),
  ('preferences', 'avoidsClimbs',   'avoids_climbs',    'captain', true,  null),
  ('preferences', 'avoidsDescents', 'avoids_descents',  'captain', true,  null),
  ('preferences', 'rideWithId',     'ride_with_id',     'captain', true,  null);

revoke all on public.contacts, public.preferences from public, anon, authenticated, service_role;
grant select, insert, update, delete on public.contacts, public.preferences to service_role;
grant select, insert, update (phone, note, stamps) on public.contacts to authenticated;
grant select, insert, update (max_km, avoids_climbs, avoids_descents, ride_with_id, stamps)
on public.preferences to authenticated;

grant update (
  start_name, start_lat, start_lon, start_note, van1_drive_min, van2_drive_min, delayed_start_at, terrain,
  running_order, legs_per_turn, van_count
) on public.races to authenticated;

grant insert (is_driver, is_pinned), update (is_driver, is_pinned) on public.memberships to authenticated;
grant update (deleted) on public.fitness to authenticated;
grant insert (source_id) on public.handoffs to authenticated;

grant
  insert (
    end_name, end_lat, end_lon, closes_at, van1_drive_min, van2_drive_min, reopened_at, first_runner_id,
    first_runner_km, name
  ),
  update (
    end_name, end_lat, end_lon, closes_at, van1_drive_min, van2_drive_min, reopened_at, first_runner_id,
    first_runner_km, name
  )
on public.legs to authenticated;
