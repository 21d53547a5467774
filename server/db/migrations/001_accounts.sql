create table organisations (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  plan text not null default 'free' check (plan in ('free', 'paid')),
  time_zone text not null,
  brand jsonb,
  api_key_hash bytea unique,
  created_at timestamptz not null default now()
);

create table users (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  username text not null,
  -- Lower-cased by the server, because lower() here depends on the database's locale.
  username_key text not null constraint username_is_unique unique,
  -- Scans keep the name of their day, and deleting the account must find every one.
  former_usernames text[] not null default '{}',
  is_email boolean not null,
  display_name text not null,
  role text not null check (role in ('admin', 'operator')),
  status text not null check (status in ('active', 'disabled')),
  service_ids uuid[] not null default '{}',
  password_hash text,
  auth_subject text,
  -- A deleted account stays as a nameless row, for the scans that refer to it.
  deleted boolean not null default false,
  created_at timestamptz not null default now()
);
create index on users (org_id);

create table tokens (
  hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now()
);
create index on tokens (user_id);

create table devices (
  org_id uuid not null references organisations on delete cascade,
  id text not null,
  user_id uuid not null references users on delete cascade,
  station text not null,
  unsent integer not null,
  synced_at timestamptz not null,
  primary key (org_id, id)
);
