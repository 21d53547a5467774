-- No foreign keys: each would lock the same parent row for every scan of a busy gate. Services and
-- users are archived, never deleted, and a trigger does the organisation's cascade.
create table scans (
  org_id uuid not null,
  id uuid not null,
  service_id uuid not null,
  user_id uuid,
  username text not null,
  value text not null,
  code text not null,
  -- The code as indexed. It equals database_values.key when the scan matched a row.
  code_key text collate "C" not null,
  symbology text not null,
  capture_type text not null,
  gs1 jsonb,
  mode text not null,
  -- In whole milliseconds, as the cursors that page by it are.
  scanned_at timestamptz(3) not null,
  received_at timestamptz not null,
  device_id text not null,
  station text not null,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  run_id uuid,
  input jsonb not null,
  note text not null,
  offline boolean not null,
  result text not null check (result in ('valid', 'invalid', 'duplicate', 'recorded')),
  reason text not null,
  response text not null,
  warning text not null,
  details jsonb not null,
  last_use jsonb,
  validated_by text not null,
  answers jsonb not null,
  answered_at timestamptz,
  unanswered boolean not null,
  recorded_anyway boolean not null,
  voided jsonb,
  -- Accepted and not voided.
  counts_as_use boolean not null,
  counted boolean not null,
  over_limit boolean not null,
  conflict boolean not null,
  conflict_reason text not null,
  -- The transaction that last wrote the row. Change feeds compare it with snapshots.
  changed_in xid8 not null default pg_current_xact_id(),
  primary key (org_id, id)
);
-- The duplicate check. Its key is one expression, so that PostgreSQL cannot choose another of the
-- service's indexes and read all its scans, as it does while statistics know nothing of the service.
create index on scans ((service_id::text || code_key), scanned_at) where counts_as_use;
create index on scans (service_id, changed_in, id);
create index on scans (service_id, scanned_at, id);
create index on scans (run_id) where run_id is not null;
-- Reviewers look for the few scans that went wrong. An ordinary scan enters neither of these.
create index on scans ((service_id::text || code_key)) where not counts_as_use;
create index on scans (service_id, scanned_at, id)
  where conflict or over_limit or unanswered or voided is not null
    or result in ('invalid', 'duplicate');

create function delete_scans_of_organisation() returns trigger language plpgsql as $$
begin
  delete from scans where org_id = old.id;
  return null;
end $$;
create trigger delete_scans after delete on organisations
  for each row execute function delete_scans_of_organisation();

-- A month's count is the sum of its slots. Connections add to different slots, so that one phone's
-- upload does not make another's live scan wait for the row.
create table monthly_usage (
  org_id uuid not null references organisations on delete cascade,
  month_start date not null,
  slot integer not null,
  scans integer not null,
  primary key (org_id, month_start, slot)
);
