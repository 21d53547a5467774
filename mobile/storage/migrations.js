import { recode } from './recode.js';

/** One entry for each version of the phone's database: SQL, or a function. A released one is never edited. */
export const MIGRATIONS = [
  `
  -- This phone's own work. Each table is also its upload queue: "body" is the record as it stands,
  -- and "revision" grows with each change, so a reply to an older upload cannot mark it synced.
  create table scans (
    seq integer primary key,
    id text not null unique,
    org_id text not null,
    user_id text not null,
    service_id text not null,
    run_id text,
    code text not null,
    value text not null,
    scanned_at text not null,
    counts_as_use integer not null,
    revision integer not null default 1,
    sync_state text not null default 'pending',
    sync_error text not null default '',
    synced_at text,
    body text not null
  );
  create index scans_by_code on scans (service_id, code, scanned_at) where counts_as_use;
  create index scans_by_service on scans (service_id, seq);
  create index scans_by_run on scans (run_id) where run_id is not null;
  create index unsent_scans on scans (sync_state, seq) where sync_state <> 'synced';
  create index unsent_scans_by_code on scans (service_id, code) where sync_state <> 'synced';

  -- Counting a long queue after each scan would slow a phone down the longer it is offline.
  create table scan_counts (
    org_id text not null,
    user_id text not null,
    sync_state text not null,
    scans integer not null,
    primary key (org_id, user_id, sync_state)
  ) without rowid;
  create trigger count_new_scan after insert on scans begin
    insert into scan_counts values (new.org_id, new.user_id, new.sync_state, 1)
    on conflict do update set scans = scans + excluded.scans;
  end;
  create trigger count_changed_scan after update of sync_state on scans begin
    insert into scan_counts values (old.org_id, old.user_id, old.sync_state, -1),
                                   (new.org_id, new.user_id, new.sync_state, 1)
    on conflict do update set scans = scans + excluded.scans;
  end;
  create trigger count_deleted_scan after delete on scans begin
    insert into scan_counts values (old.org_id, old.user_id, old.sync_state, -1)
    on conflict do update set scans = scans + excluded.scans;
  end;

  create table runs (
    seq integer primary key,
    id text not null unique,
    org_id text not null,
    user_id text not null,
    service_id text not null,
    is_open integer not null,
    revision integer not null default 1,
    sync_state text not null default 'pending',
    sync_error text not null default '',
    synced_at text,
    body text not null
  );
  create index open_runs on runs (service_id, user_id) where is_open;
  create index unsent_runs on runs (sync_state, seq) where sync_state <> 'synced';

  -- Photos and signatures. The owner is a scan or a run.
  create table media (
    seq integer primary key,
    owner_id text not null,
    owner_kind text not null,
    question_id text not null,
    org_id text not null,
    user_id text not null,
    file_name text not null,
    sync_state text not null default 'pending',
    sync_error text not null default '',
    unique (owner_id, question_id)
  );
  create index unsent_media on media (sync_state, seq) where sync_state <> 'synced';

  -- Downloads. A feed's id is that of its database (for values) or service (for others' scans).
  create table feeds (id text primary key, body text not null);

  create table list_rows (
    database_id text not null,
    key text not null,
    generation integer not null,
    body text not null,
    primary key (database_id, key)
  ) without rowid;

  create table others_scans (
    service_id text not null,
    code text not null,
    id text not null,
    run_id text,
    scanned_at text not null,
    generation integer not null,
    body text not null,
    primary key (service_id, code, id)
  ) without rowid;

  create trigger delete_download after delete on feeds begin
    delete from list_rows where database_id = old.id;
    delete from others_scans where service_id = old.id;
  end;
  `,
  `
  -- One for each scan, run or picture that the server has lately acknowledged: see receipts.js.
  create table receipts (
    seq integer primary key autoincrement,
    id text not null,
    org_id text not null,
    in_doubt integer not null default 0
  );
  create trigger scan_receipt after update of sync_state on scans when new.sync_state = 'synced' begin
    insert into receipts (id, org_id) values (new.id, new.org_id);
  end;
  create trigger run_receipt after update of sync_state on runs when new.sync_state = 'synced' begin
    insert into receipts (id, org_id) values (new.id, new.org_id);
  end;
  create trigger media_receipt after update of sync_state on media when new.sync_state = 'synced' begin
    insert into receipts (id, org_id) values (new.owner_id, new.org_id);
  end;

  -- A sent picture's file is removed after "kept_until". Its row stays.
  alter table media add kept_until text;
  alter table media add on_phone integer not null default 1;
  create index media_on_phone on media (kept_until) where on_phone;

  create index conflicts on scans (org_id, user_id, service_id) where body ->> 'conflict';
  create unique index others_scans_by_id on others_scans (id);

  -- Rows and scans have new fields, so they are downloaded again. The old ones serve until then.
  update feeds set body = json_remove(body, '$.cursor');
  `,
  recode,
];
