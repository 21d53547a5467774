create table runs (
  org_id uuid not null references organisations on delete cascade,
  id uuid not null,
  service_id uuid not null,
  user_id uuid,
  username text not null,
  name text not null,
  device_id text not null,
  answers jsonb not null,
  started_at timestamptz not null,
  closed_at timestamptz,
  scan_count integer not null,
  completed_at timestamptz,
  primary key (org_id, id)
);
create index on runs (service_id, started_at);
