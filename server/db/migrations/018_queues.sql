-- Postbacks and plan orders are their own queues. A server claims what it is about to send, for long
-- enough to send it. If that server crashes, the claim lapses and another takes over.
alter table postbacks add claimed_until timestamptz not null default '-infinity';
create index on postbacks (org_id, next_at, place) where state = 'pending';
create index on postbacks (created_at) where state <> 'pending';

-- Null when there is nothing to mail.
alter table plan_orders add mail_at timestamptz;
create index on plan_orders (mail_at) where mail_at is not null;

do $$
begin
  if to_regnamespace('graphile_worker') is not null then
    update plan_orders set mail_at = now()
    where id::text in (select payload ->> 'id' from graphile_worker._private_jobs);
    drop schema graphile_worker cascade;
  end if;
end $$;

-- Pictures that were replaced.
delete from media_files f
where not exists (select from media where org_id = f.org_id and hash = f.hash);
