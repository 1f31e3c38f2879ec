-- Each team's log of signed changes, and the counters and keys that go with it.

create table private.ledgers (
  team_id uuid primary key references public.teams on delete cascade,
  signing_key text not null,
  server_key text not null,
  team_secret text not null,
  -- Counted under this row's lock, so positions become visible in order and a pull never passes a late commit.
  last_position integer not null default 0,
  last_server_seq integer not null default 0,
  highest_stamp bigint not null default 0,
  -- Not counting voided ones.
  change_count integer not null default 0,
  push_count integer not null default 0
);

-- A row is in one of three states: signed (`bytes`), written by the server and waiting for an Edge Function to
-- sign it (`draft`), or voided. A voided row keeps its number and nothing of what it said.
create table public.changes (
  team_id uuid not null references public.teams on delete cascade,
  device integer not null,
  seq integer not null,
  stamp bigint not null,
  made_at bigint not null,
  position integer,
  bytes text,
  draft jsonb,
  void_reason text check (void_reason in ('erased', 'role', 'removed', 'invalid', 'limit', 'lastCaptain')),
  -- The member whose name or fitness this holds.
  subject text,
  -- The member whose phones this revokes. It is all that they may read afterwards.
  revokes text,
  primary key (team_id, device, seq),
  unique (team_id, position),
  constraint in_one_state check (num_nonnulls(bytes, draft, void_reason) = 1),
  constraint signed_has_position check (bytes is null or position is not null)
);
create index on public.changes (team_id, subject) where subject is not null;
create index on public.changes (team_id) where draft is not null;

-- Whatever writes to a team takes this before it locks any of the team's rows. All null if there is no such team.
create function private.lock_team(team uuid) returns private.ledgers
language sql set search_path = '' as $$
  select * from private.ledgers where team_id = team for update
$$;

-- Every team that the account is or was on, always in one order, so that two such calls cannot deadlock.
create function private.lock_teams_of(account_id uuid) returns void
language sql set search_path = '' as $$
  select from private.ledgers
  where team_id in (select team_id from public.memberships where user_id = account_id)
  order by team_id
  for update
$$;

create function private.next_position(team uuid) returns integer
language sql set search_path = '' as $$
  update private.ledgers set last_position = last_position + 1 where team_id = team returning last_position
$$;

create function private.append(change public.changes) returns void
language plpgsql set search_path = '' as $$
begin
  if change.bytes is not null then
    change.position := private.next_position(change.team_id);
  end if;
  insert into public.changes select change.*;
  update private.ledgers
  set highest_stamp = greatest(highest_stamp, change.stamp), change_count = change_count + 1
  where team_id = change.team_id;
end $$;

-- Whether the change that would have made this row has been answered for, one way or the other.
create function private.origin_is_logged(team uuid, row_id text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.changes
    where team_id = team
      and device = split_part(row_id, '.', 1)::integer
      and seq = split_part(row_id, '.', 2)::integer
  )
$$;

-- How much of its 10,000 changes a team has used, where 1 is full.
create function private.log_fullness(team uuid) returns numeric
language sql stable set search_path = '' as $$
  select change_count / 10000.0 from private.ledgers where team_id = team
$$;

create function private.roster_overflows(team uuid) returns boolean
language sql stable set search_path = '' as $$
  select count(*) > 60 from public.memberships where team_id = team and not deleted and claimed_by is null
$$;

create function private.course_overflows(team uuid) returns boolean
language sql stable set search_path = '' as $$
  select count(*) > 400 from public.legs where team_id = team and not deleted
$$;
