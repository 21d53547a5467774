-- Counts of recent tries. The key is a hash, so no username or address is kept.
create table throttles (
  key bytea primary key,
  tries integer not null,
  resets_at timestamptz not null
);
create index on throttles (resets_at);

create table password_resets (
  user_id uuid primary key references users on delete cascade,
  -- The address that the code went to. The code is void once the user has another.
  username_key text not null,
  code_hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null
);

create table sso_connections (
  org_id uuid primary key references organisations on delete cascade,
  domain text not null,
  txt_record text not null,
  proved boolean not null default false,
  metadata_url text not null,
  -- What the metadata said, and when.
  provider jsonb not null,
  read_at timestamptz not null
);
create unique index domain_has_one_owner on sso_connections (domain) where proved;

-- A trip through the browser to Google, or to the identity provider of org_id. On the way back it
-- gets its code, and either its user or the reason why there is none.
create table browser_sign_ins (
  state_hash bytea primary key,
  method text not null check (method in ('google', 'sso')),
  org_id uuid references organisations on delete cascade,
  challenge text not null,
  return_url text not null,
  code_hash bytea unique,
  user_id uuid references users on delete cascade,
  refusal jsonb,
  expires_at timestamptz not null
);
create index on browser_sign_ins (expires_at);
