alter table tokens
  -- For administrators to name it by.
  add id uuid not null unique default gen_random_uuid(),
  -- The default counts the idle time of older tokens from this upgrade.
  add used_at timestamptz not null default now(),
  add in_console boolean not null default false,
  add joined_with_code boolean not null default false,
  add device_id text;

-- An administrator who disabled themselves kept a token, which would work again once they were enabled.
delete from tokens using users where users.id = user_id and status = 'disabled';

-- A Google account that is new to the user. It is tied to them once they have given their password.
alter table browser_sign_ins add new_subject text;
-- A sign-in's state says where it returns to.
alter table browser_sign_ins drop return_url;

alter table sso_connections
  alter metadata_url drop not null,
  add metadata_xml text,
  add check (num_nonnulls(metadata_url, metadata_xml) = 1);

-- The hash of an e-mail address and a code that was mailed to it. It refers to no user, so nothing that
-- the present holder of the address does can void it.
create table address_codes (
  hash bytea primary key,
  expires_at timestamptz not null
);

create table join_codes (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  code_hash bytea not null unique,
  station text not null,
  phones integer not null default 0,
  expires_at timestamptz not null
);
create index on join_codes (user_id);
