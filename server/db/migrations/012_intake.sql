alter table scans
  add conflict_with jsonb,
  add unchecked boolean not null default false,
  add unchecked_reason text not null default '',
  add time_uncertain boolean not null default false,
  -- An edit has moved the scan from the code that it was made under.
  add recoded boolean not null default false;
create index on scans (service_id, scanned_at, id) where unchecked;

-- Where a reply differed from what the app expected.
alter table diagnostics add issues text[] not null default '{}';

-- An offline scan is judged by how things stood when it was made. The rest of this file keeps what
-- that takes, by triggers, so that no way of editing a row, a service or a user can forget it.

-- Each is null while the row has been so for as long as is known.
alter table database_values
  add refused_since timestamptz,
  add cells_changed_at timestamptz;

create function note_change_of_value() returns trigger language plpgsql as $$
begin
  if new.status = 'valid' and not new.deleted then
    new.refused_since = null;
  elsif old.status = 'valid' and not old.deleted then
    new.refused_since = clock_timestamp();
  end if;
  if new.columns <> old.columns then
    new.cells_changed_at = clock_timestamp();
  end if;
  return new;
end $$;
create trigger note_change before update on database_values for each row
  when ((old.status, old.deleted, old.columns) <> (new.status, new.deleted, new.columns))
  execute function note_change_of_value();

create table former_services (
  service_id uuid not null references services on delete cascade,
  replaced_at timestamptz not null,
  -- The service's row as it was, without secrets and questions, which no verdict reads.
  columns jsonb not null
);
create index on former_services (service_id, replaced_at);

create function keep_former_service() returns trigger language plpgsql as $$
begin
  insert into former_services values (old.id, new.updated_at,
    to_jsonb(old) - '{online_url, postback_url, kiosk_pin, questions, archived_questions}'::text[]);
  return null;
end $$;
create trigger keep_former after update on services for each row
  when (old.updated_at <> new.updated_at) execute function keep_former_service();

-- The services that a user has had, whose offline scans may still arrive. An admin has them all.
alter table users add former_service_ids uuid[] not null default '{}';
update users set former_service_ids = scanned.service_ids
from (select user_id, array_agg(distinct service_id) as service_ids from scans group by 1) as scanned
where scanned.user_id = users.id;

create function keep_former_assignments() returns trigger language plpgsql as $$
begin
  new.former_service_ids = array(
    select unnest(old.former_service_ids || old.service_ids)
    union select id from services where org_id = old.org_id and old.role = 'admin');
  return new;
end $$;
create trigger keep_former before update on users for each row
  when ((old.role, old.service_ids) <> (new.role, new.service_ids))
  execute function keep_former_assignments();
