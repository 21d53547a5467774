-- What phones follow, beside scans, and the transaction that last changed it. Triggers keep this, so
-- no writer has to announce anything. A topic is a hash, so that no id outlives its record.
create table changes (
  topic text primary key,
  changed_in xid8 not null default pg_current_xact_id()
);
create index on changes (changed_in);

-- The topic is the table's name and the value of the column that the trigger names.
create function note_change() returns trigger language plpgsql as $$
begin
  insert into changes values (md5(tg_table_name || (to_jsonb(coalesce(new, old)) ->> tg_argv[0])))
  on conflict (topic) do update set changed_in = default;
  return null;
end $$;

-- Deferred, so that two writers of one topic wait for each other only while they commit.
create constraint trigger note_change after update or delete on organisations
  initially deferred for each row execute function note_change('id');
create constraint trigger note_change after update on users
  initially deferred for each row execute function note_change('id');
create constraint trigger note_change after delete on tokens
  initially deferred for each row execute function note_change('user_id');
create constraint trigger note_change after insert or update on services
  initially deferred for each row execute function note_change('org_id');
create constraint trigger note_change after update on databases
  initially deferred for each row execute function note_change('id');
-- No phone waits for these two, but a restore that loses only a run or a picture must be noticed.
create constraint trigger note_change after insert or update on runs
  initially deferred for each row execute function note_change('org_id');
create constraint trigger note_change after insert or update on media
  initially deferred for each row execute function note_change('org_id');
-- Later migrations share this transaction, and cannot alter a table whose triggers are still to run.
set constraints note_change immediate;

-- A revised scan has changed since it was stored, so the phone that made it may not know all of it.
alter table scans add revised boolean not null default false;
update scans set revised = true where voided is not null;
create index on scans (org_id, device_id, changed_in, id) where revised;

-- Every scan meets this condition. It keeps all queries but those of the view from choosing the index:
-- a quiet service's feed would otherwise read through every other service's scans.
create index on scans (changed_in) where received_at > '-infinity';
create view scans_by_change as
  select changed_in, service_id, device_id, revised from scans where received_at > '-infinity';

create function note_revision() returns trigger language plpgsql as $$
begin
  new.revised := true;
  new.changed_in := pg_current_xact_id();
  return new;
end $$;
create trigger note_revision before update on scans for each row execute function note_revision();

-- A restore from a copy of PostgreSQL's files looks like a restart, except that writes are missing. So
-- each start notes the last write that it found, and a cursor that has seen a later one starts over.
create table postgres_starts (id text primary key, last_write xid8);

create view present_start as
  select left(md5(concat(extract(epoch from pg_postmaster_start_time()), ' ', oid)), 12) as id,
         greatest((select max(changed_in) from scans_by_change),
                  (select max(changed_in) from changes), '0') as last_write
  from pg_database where datname = current_database();

-- Each connection calls this before it writes anything.
create procedure note_postgres_start() language sql as $$
  update postgres_starts set last_write = (select last_write from present_start)
  where last_write is null and id <> (select id from present_start);
  insert into postgres_starts select id from present_start on conflict do nothing;
$$;

-- Only a row here makes a phone wipe an organisation's scans. A missing organisation is not enough,
-- since a restored backup may simply be older than it.
create table deleted_organisations (id_hash text primary key);

create function note_deleted_organisation() returns trigger language plpgsql as $$
begin
  insert into deleted_organisations values (md5(old.id::text)) on conflict do nothing;
  return null;
end $$;
create trigger note_deletion after delete on organisations
  for each row execute function note_deleted_organisation();

alter table devices
  add app_version text not null default '',
  -- Unsent scans of users who are not signed in on the phone: [{ "userId": ..., "unsent": 3 }].
  add waiting jsonb not null default '[]';
