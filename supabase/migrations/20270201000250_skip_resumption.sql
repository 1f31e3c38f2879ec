-- When the next runner sets off after a skipped leg. It is stored apart from the leg's own hold and restart, so that
-- removing the skip leaves those as they were.
alter table public.legs add resumes_at timestamptz;

insert into private.fields values ('legs', 'resumesAt', 'resumes_at', 'captain', false, null);

grant insert (resumes_at), update (resumes_at) on public.legs to authenticated;
