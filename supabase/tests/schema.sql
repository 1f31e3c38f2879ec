-- What must hold of the schema as a whole, so that a later migration cannot open a door unnoticed.
begin;
select plan(13);

create temporary view our_relations as
select pg_class.oid, relname, relkind, relrowsecurity, reloptions, nspname
from pg_class join pg_namespace on pg_namespace.oid = relnamespace
where nspname in ('public', 'private') and relkind in ('r', 'v');

create temporary view our_functions as
select pg_proc.oid, proname, proconfig, nspname
from pg_proc join pg_namespace on pg_namespace.oid = pronamespace
where nspname in ('public', 'private');

select is_empty(
  $$ select relname from our_relations where nspname = 'public'
     and not (relrowsecurity or coalesce('security_invoker=true' = any (reloptions), false)) $$,
  'everything that the API exposes is under row-level security'
);
select is_empty(
  $$ select relname from our_relations
     where has_any_column_privilege('anon', oid, 'select, insert, update, references')
       or has_table_privilege('anon', oid, 'delete, truncate, trigger')
     union all select proname from our_functions where has_function_privilege('anon', oid, 'execute') $$,
  'anon is granted nothing'
);
select is_empty(
  $$ select relname from our_relations where has_table_privilege('authenticated', oid, 'delete, truncate, trigger') $$,
  'no client can delete a row'
);
select set_eq(
  $$ select relname::text from our_relations
     where nspname = 'private' and has_any_column_privilege('authenticated', oid, 'select, insert, update') $$,
  array['fields'],
  'no client is granted the keys, the guesses or the cache'
);
select is_empty(
  $$ select proname from our_functions
     where nspname = 'public' and has_function_privilege('authenticated', oid, 'execute') $$,
  'no client can call a function through the API'
);
select is_empty(
  $$ select proname from our_functions where not coalesce('search_path=""' = any (proconfig), false) $$,
  'every function fixes its search path'
);

insert into public.teams (id) values ('00000000-0000-0000-0000-000000000001');
insert into public.memberships (team_id, id) values ('00000000-0000-0000-0000-000000000001', '0.1.0');

prepare effort as
insert into public.fitness (team_id, member_id, distance_km, duration_sec, run_date, updated_at)
values ('00000000-0000-0000-0000-000000000001', '0.1.0', $1, $2, '2026-12-01', now())
on conflict do nothing;

prepare leg as
insert into public.legs (team_id, id, distance_km) values ('00000000-0000-0000-0000-000000000001', '1.1.0', $1);

select lives_ok('execute effort(1, 180); execute effort(50, 36000); execute leg(30)', 'the bounds are inclusive');
select throws_ok('execute effort(0.999, 300)', '23514', null, 'an effort is at least 1 km');
select throws_ok('execute effort(50.001, 18000)', '23514', null, 'an effort is at most 50 km');
select throws_ok('execute effort(2, 359)', '23514', null, 'an effort is no faster than 3:00 a km');
select throws_ok('execute effort(2, 1441)', '23514', null, 'an effort is no slower than 12:00 a km');
select throws_ok('execute leg(0)', '23514', null, 'a leg is longer than nothing');
select throws_ok('execute leg(30.001)', '23514', null, 'a leg is at most 30 km');

select * from finish();
rollback;
