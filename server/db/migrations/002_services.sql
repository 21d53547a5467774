create table databases (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  name text not null,
  row_count integer not null default 0,
  column_names text[] not null default '{}',
  -- The highest version among its values. Writers hold this row's lock, so versions commit in order.
  version bigint not null default 0,
  created_at timestamptz not null default now(),
  unique (org_id, id)
);

-- No foreign key: it would be checked once for each of an import's rows, and every writer already
-- holds the lock of the database's row. A trigger does the cascade.
create table database_values (
  database_id uuid not null,
  key text collate "C" not null,
  value text not null,
  response text not null,
  status text not null check (status in ('valid', 'invalid')),
  columns jsonb not null,
  -- A deleted value stays as an emptied row, so that phones learn of the deletion.
  deleted boolean not null default false,
  version bigint not null,
  primary key (database_id, key)
);
-- Every version is above 0. The condition keeps look-ups by key from choosing this index.
create index on database_values (database_id, version) where version > 0;

create function delete_values_of_database() returns trigger language plpgsql as $$
begin
  delete from database_values where database_id = old.id;
  return null;
end $$;
create trigger delete_values after delete on databases
  for each row execute function delete_values_of_database();

create table services (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  name text not null,
  validation text not null,
  database_id uuid,
  online_url text,
  mask_pattern text,
  duplicates text not null,
  "limit" jsonb not null,
  match_on text not null,
  default_mode text not null,
  symbologies jsonb not null,
  rules jsonb not null,
  auto_next boolean not null,
  kiosk boolean not null,
  kiosk_pin text,
  postback_url text,
  questions jsonb not null,
  -- Questions that have left the script, kept so that their answers still have a heading.
  archived_questions jsonb not null,
  use text,
  settings jsonb not null,
  archived boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null default now(),
  constraint database_is_own foreign key (org_id, database_id) references databases (org_id, id)
    deferrable
);
create index on services (org_id);
