-- A batch's one photo answers a question for up to 100 scans, and is stored once.
create table media_files (
  org_id uuid not null references organisations on delete cascade,
  hash bytea not null,
  content_type text not null,
  bytes bytea not null,
  primary key (org_id, hash)
);
-- Pictures are compressed already.
alter table media_files alter bytes set storage external;

create table media (
  org_id uuid not null,
  -- A scan or a run.
  owner_id uuid not null,
  question_id text not null,
  author_id uuid,
  hash bytea not null,
  primary key (org_id, owner_id, question_id),
  foreign key (org_id, hash) references media_files on delete cascade
);
create index on media (org_id, hash);

-- One row, so that every server signs links with the same key and none needs a setting for it.
create table media_link_key (key text not null);
insert into media_link_key values (gen_random_uuid()::text || gen_random_uuid()::text);
