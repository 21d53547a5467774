-- An erased scan stays as an empty, voided record, so that phones and scripts learn of it by its id.
alter table scans add erased boolean not null default false;
alter table runs add erased boolean not null default false;
-- A scan that is erased as it arrives must leave its phone too.
create trigger note_erased_arrival before insert on scans
  for each row when (new.erased) execute function note_revision();

-- Added by an admin afterwards, with no phone involved. Only such a scan has a note and no device.
alter table scans add missed boolean not null default false;
update scans set missed = true, unanswered = false
  where capture_type = 'manual' and note <> '' and device_id = '';

-- An erased row leaves no trace for a feed to send, so the feed starts over when this changes.
alter table databases add last_erasure_id uuid;

-- A phone that was offline may still hold scans of an erased code. They are erased as they arrive.
create table erased_codes (
  service_id uuid not null references services on delete cascade,
  code_hash bytea not null,
  erased_at timestamptz not null,
  erased_by uuid references users on delete set null,
  primary key (service_id, code_hash)
);

create table report_links (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  service_id uuid not null references services on delete cascade,
  view text not null,
  view_title text not null,
  days integer,
  secret_hash bytea not null unique,
  secret_ending text not null,
  created_by uuid not null references users on delete cascade,
  created_at timestamptz not null,
  last_read_at timestamptz
);
create index on report_links (service_id);

-- An order keeps the price and terms that it was placed at, and is open until the plan changes.
alter table plan_orders
  add price text not null default '',
  add terms text not null default '',
  add is_open boolean not null default true;
update plan_orders set is_open = false
  where org_id in (select id from organisations where plan = 'paid');

create function close_plan_orders() returns trigger language plpgsql as $$
begin
  update plan_orders set is_open = false where org_id = new.id;
  return null;
end $$;
create trigger close_orders after update of plan on organisations
  for each row when (old.plan <> new.plan) execute function close_plan_orders();
