import { SCAN_FIELDS } from '../sources.js';
import { intoSections } from './sections.js';

/**
 * Expected against found: one line for each row that is valid in the period, and for each other code
 * that was accepted, with its latest scan.
 *
 * Options: `section` or `roundsOn` compare within each bin, route or round; `foundBy` takes only scans
 * with those details; `flag` names a detail that marks a line; `oneRunEach` puts what is missing down to
 * its section's latest run; `countsUnits` compares quantities in that run alone, and adds the fields
 * `expected`, `counted`, `difference` and `value`.
 */
export const expected = {
  statuses: {
    found: ['Found', 'good'],
    flagged: ['Flagged', 'warning'],
    short: ['Short', 'bad'],
    over: ['Over', 'warning'],
    missing: ['Missing', 'bad'],
    extra: ['Extra', 'warning'],
    notStarted: ['Not started', null],
  },
  order: () => 'section_key, code_key',

  sql(options, scope) {
    const compared = compare(options, scope);
    return options.countsUnits
      ? withQuantities(compared)
      : `select *, presence as status from ${compared}`;
  },
};

function compare(options, scope) {
  const { period, runId, bind, bindJson } = scope;
  const { sections, rows, scans } = intoSections(options, scope);
  const isFlagged = options.flag ? `details @> ${bindJson({ [options.flag]: true })}` : 'false';
  return `(
    with sections as (${sections}),
    wanted as (
      select * from (${rows}) as listed
      where (nullif(cells ->> 'validFrom', '') > ${bind(period.lastDay)}) is not true
        and (nullif(cells ->> 'validUntil', '') < ${bind(period.firstDay)}) is not true
    ),
    sectioned as not materialized (${scans}),
    found as (
      select distinct on (code_key, section_key)
             section_key, code_key, section, code, name, run_id, details, ${SCAN_FIELDS},
             sum(as_number(details ->> 'units')) over line as units
      from sectioned where counts_as_use
      window line as (partition by code_key, section_key order by time desc, received_at desc
                      rows between unbounded preceding and unbounded following)
      order by code_key, section_key, time desc, received_at desc
    ),
    corrected as (
      select section_key, code_key, max(correction) as correction
      from sectioned where correction is not null group by section_key, code_key
    )
    select section_key, code_key, cells, details, units, correction, ${SCAN_FIELDS},
           coalesce(wanted.section, found.section) as section,
           coalesce(wanted.code, found.code) as code,
           coalesce(wanted.name, found.name) as name,
           ${options.oneRunEach ? 'coalesce(found.run_id, sections.run_id)' : 'found.run_id'} as run_id,
           case when wanted.code is null then 'extra'
                when ${isFlagged} then 'flagged'
                when scan_id is not null then 'found'
                when is_due then 'missing'
                else 'notStarted' end as presence
    from wanted
    full join found using (section_key, code_key)
    left join corrected using (section_key, code_key)
    ${runId ? '' : 'left'} join sections using (section_key)
  ) as compared`;
}

/** A scan's own copy of the expected quantity and the cost comes before the row's present cells. */
function withQuantities(compared) {
  return `
    with counts as materialized (
      select *, as_number(coalesce(details ->> 'cost', cells ->> 'cost')) as cost,
             coalesce(as_number(coalesce(details ->> 'expected', cells ->> 'expected')),
                      case when presence <> 'extra' then 0 end) as expected,
             case when presence <> 'notStarted' then coalesce(units, 0) end as counted
      from ${compared}
    )
    select *, case when difference = 0 then 0 else round(difference * cost, 2) end as value,
           case when presence in ('extra', 'notStarted') then presence
                when difference = 0 then 'found'
                when presence = 'missing' then presence
                when difference < 0 then 'short'
                else 'over' end as status
    from (select *, counted - coalesce(expected, 0) as difference from counts) as counts`;
}
