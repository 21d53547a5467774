alter table runs
  -- Who cancelled it, when and why: { by, at, reason }.
  add column cancelled jsonb,
  -- The version of the service's database when the run's close arrived. A load cannot have missed a
  -- parcel that was listed later.
  add column database_version bigint;

create index on runs (org_id, started_at, id);
-- Reports mark the lines that were corrected. An ordinary scan does not enter this index.
create index on scans (service_id, scanned_at) where voided is not null or capture_type = 'manual';

-- A row is not missed at a time before it was added. Those that are there already have always been.
alter table database_values add added_at timestamptz not null default 'epoch';
alter table database_values alter added_at set default now();

update services
set settings = case use
  when 'tickets' then '{"gates": "", "passOuts": false, "capacity": 0, "emptyAt": "05:00"}'
  when 'patrols' then '{"days": ""}'
  else '{"scaleLabels": "nothing"}' end::jsonb || settings
where use in ('tickets', 'patrols', 'inventory', 'priceAudits', 'orders');

-- JavaScript could not hold a number of any length. Trimming digits tells most numbers sooner than the pattern.
create or replace function as_number(given text) returns numeric language sql immutable parallel safe
  return case when octet_length(given) between 1 and 40 and given <> '.'
                and (btrim(given, '0123456789') in ('', '.') or given ~ '^[-+]?[0-9]+(?:[.][0-9]+)?$')
              then given::numeric end;

-- A report calls this for each scan, and a loop costs a third of starting a query.
create or replace function answers_by_id(answers jsonb) returns jsonb
  language plpgsql immutable strict parallel safe as $$
declare
  by_id jsonb := '{}';
  answer jsonb;
  given text;
begin
  for place in 0 .. jsonb_array_length(answers) - 1 loop
    answer := answers -> place;
    given := coalesce(answer ->> 'mediaPath', answer ->> 'value', '');
    continue when given = '';
    by_id := by_id || jsonb_build_object(
      answer ->> 'questionId', given, concat_ws(':', answer ->> 'questionId', answer ->> 'prompt'), given);
  end loop;
  return by_id;
end $$;
