alter table organisations
  add api_key_ending text,
  add api_key_created_at timestamptz,
  add signing_key bytea not null
    default uuid_send(gen_random_uuid()) || uuid_send(gen_random_uuid());

-- The log. A body is made from its scan or run at each try, so none is kept here. As with scans, a
-- foreign key would lock the organisation's row on every scan, so a trigger does the cascade.
create table postbacks (
  id uuid primary key default gen_random_uuid(),
  place bigint generated always as identity,
  org_id uuid not null,
  service_id uuid not null,
  scan_id uuid,
  run_id uuid,
  event text not null,
  url text not null,
  state text not null default 'pending' check (state in ('pending', 'delivered', 'failed')),
  status integer,
  problem text not null default '',
  tries integer not null default 0,
  -- Tries that the schedule made. A Resend uses up none of them.
  scheduled_tries integer not null default 0,
  created_at timestamptz not null default now(),
  last_at timestamptz,
  next_at timestamptz
);
create index on postbacks (org_id, place);
create index on postbacks (org_id, state, place) where state <> 'delivered';
create index on postbacks (scan_id);

create function delete_postbacks_of_organisation() returns trigger language plpgsql as $$
begin
  delete from postbacks where org_id = old.id;
  return null;
end $$;
create trigger delete_postbacks after delete on organisations
  for each row execute function delete_postbacks_of_organisation();
