-- A team's current state. The log is the record; these tables hold what it folds to, as phones derive it.
-- A row's id is "device.seq.index" within its team. `stamps` maps each column to the [stamp, device, seq] of the
-- change that last set it, and "created" to that of the change that made the row.

-- Not exposed by the API. Policies call into it, so signed-in users may look names up there.
create schema private;
grant usage on schema private to authenticated, service_role;

-- In order of rank, so that roles compare.
create type public.member_role as enum ('runner', 'vanLead', 'captain');

create table public.users (
  id uuid primary key references auth.users on delete cascade,
  display_name text not null check (char_length(display_name) between 1 and 80),
  email text,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);

create table public.teams (
  id uuid primary key default gen_random_uuid(),
  name text not null default '' check (char_length(name) <= 80),
  invite_code text unique check (invite_code ~ '^[A-Z0-9]{6}$'),
  created_at timestamptz not null default now(),
  stamps jsonb not null default '{}'
);

create table public.races (
  team_id uuid primary key references public.teams on delete cascade,
  name text not null default '' check (char_length(name) <= 80),
  start_at timestamptz not null default 'epoch',
  team_start_at timestamptz,
  time_zone text not null default 'UTC',
  buffer_pct numeric not null default 8 check (buffer_pct between 0 and 50),
  finish_name text not null default '' check (char_length(finish_name) <= 160),
  finish_lat numeric check (finish_lat between -90 and 90),
  finish_lon numeric check (finish_lon between -180 and 180),
  stamps jsonb not null default '{}'
);

-- People with an account, and roster entries that a captain added by name.
create table public.memberships (
  team_id uuid not null references public.teams on delete cascade,
  id text not null,
  user_id uuid references public.users on delete set null,
  name text not null default '' check (char_length(name) <= 80),
  role public.member_role not null default 'runner',
  van smallint not null default 1 check (van in (1, 2)),
  has_account boolean not null default false,
  claimed_by text,
  out_from_leg smallint check (out_from_leg between 1 and 400),
  deleted boolean not null default false,
  -- Went by their own choice, so no captain can bring them back.
  has_left boolean not null default false,
  -- Their account was deleted. A name or an effort that arrives for them later is voided.
  erased boolean not null default false,
  stamps jsonb not null default '{}',
  primary key (team_id, id),
  foreign key (team_id, claimed_by) references public.memberships
);
create unique index one_claim_each on public.memberships (team_id, claimed_by) where not deleted;
create unique index one_membership_each on public.memberships (user_id, team_id) where not deleted;
create index on public.memberships (user_id);

create table public.fitness (
  team_id uuid not null,
  member_id text not null,
  distance_km numeric not null check (distance_km between 1 and 50),
  duration_sec integer not null,
  run_date date not null,
  updated_by text,
  updated_at timestamptz not null,
  stamps jsonb not null default '{}',
  primary key (team_id, member_id),
  foreign key (team_id, member_id) references public.memberships on delete cascade,
  constraint pace_is_plausible check (duration_sec between 180 * distance_km and 720 * distance_km)
);

-- Neither `runner_id` here nor a handoff's `leg_id` is a foreign key: the row that it names may still be on a
-- phone with no signal.
create table public.legs (
  team_id uuid not null references public.teams on delete cascade,
  id text not null,
  position numeric not null default 0,
  distance_km numeric check (distance_km > 0 and distance_km <= 30),
  gain_m numeric not null default 0 check (gain_m between 0 and 10000),
  loss_m numeric not null default 0 check (loss_m between 0 and 10000),
  exchange_name text not null default '' check (char_length(exchange_name) <= 160),
  start_lat numeric check (start_lat between -90 and 90),
  start_lon numeric check (start_lon between -180 and 180),
  runner_id text,
  drive_min integer not null default 20 check (drive_min between 0 and 600),
  note text not null default '' check (char_length(note) <= 500),
  profile integer[] check (cardinality(profile) <= 64),
  typed_temp_c numeric check (typed_temp_c between -60 and 60),
  forecast_temp_c numeric check (forecast_temp_c between -60 and 60),
  forecast_fetched_at timestamptz,
  pace_sec_per_km numeric check (pace_sec_per_km between 150 and 1800),
  out_of_form boolean not null default false,
  left_at timestamptz,
  hold_ends_at timestamptz,
  skipped boolean not null default false,
  deleted boolean not null default false,
  stamps jsonb not null default '{}',
  primary key (team_id, id)
);

create table public.handoffs (
  team_id uuid not null references public.teams on delete cascade,
  id text not null,
  -- The leg that ended here, or null for the start.
  leg_id text,
  recorded_at timestamptz not null,
  kind text not null check (kind in ('tap', 'estimate', 'correction', 'heard')),
  recorded_by text,
  device integer not null,
  edited_at timestamptz,
  deleted boolean not null default false,
  reopened boolean not null default false,
  -- A tap that lost to an earlier one. Kept apart from `deleted`, so that undoing the winner brings it back.
  duplicate boolean not null default false,
  stamps jsonb not null default '{}',
  primary key (team_id, id)
);
create index on public.handoffs (team_id, leg_id);

create table public.devices (
  team_id uuid not null,
  number integer not null check (number > 0),
  member_id text not null,
  public_key text not null,
  platform text not null check (platform in ('ios', 'android', 'web')),
  revoked boolean not null default false,
  stamps jsonb not null default '{}',
  primary key (team_id, number),
  foreign key (team_id, member_id) references public.memberships on delete cascade
);

-- A leg with a real record is over, and stays on the course even if another phone deleted it.
create function private.is_finished(leg public.legs) returns boolean
language sql stable set search_path = '' as $$
  select exists (
    select from public.handoffs
    where team_id = leg.team_id and leg_id = leg.id and kind <> 'estimate' and not deleted and not reopened
  )
$$;

-- The team list, in the names that the app reads.
create view public.my_teams with (security_invoker = true) as
select
  teams.id as "teamId",
  teams.name as "teamName",
  races.name as "raceName",
  (extract(epoch from coalesce(races.team_start_at, races.start_at)) * 1000)::float8 as "startAt",
  races.time_zone as "timeZone",
  me.role,
  (
    select count(*)::integer from public.memberships
    where team_id = teams.id and not deleted and claimed_by is null
  ) as "memberCount",
  course.leg_count as "legCount",
  coalesce(course.finished_from_last[1], false) as "isFinished"
from public.memberships me
join public.teams on teams.id = me.team_id
join public.races on races.team_id = me.team_id
cross join lateral (
  select
    count(*)::integer as leg_count,
    array_agg(finished order by position desc, id collate "C" desc) filter (where not skipped) as finished_from_last
  from public.legs, private.is_finished(legs) as finished
  where team_id = me.team_id and (finished or not deleted)
) as course
where me.user_id = (select auth.uid()) and not me.deleted;
