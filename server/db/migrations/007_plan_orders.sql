create table plan_orders (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null references organisations on delete cascade,
  user_id uuid references users on delete set null,
  company text not null,
  contact_name text not null,
  email text not null,
  address text not null,
  tax_id text not null,
  note text not null,
  ordered_at timestamptz not null
);
create index on plan_orders (org_id);
