-- One row for each distinct fault. It holds no time finer than a day, which could be matched to a scan.
create table diagnostics (
  fingerprint bytea primary key,
  platform text not null,
  app_version text not null,
  error_name text not null,
  frames text[] not null,
  occurrences bigint not null default 1,
  last_seen_on date not null
);
