import { columnOf } from '../../db/columns.js';
import { addedUp, byRelation, conditionOf, shareOf } from '../figures.js';

/** A scan outside any run is an order of its own. */
const RUN = { run_id: 'run_id', scan_id: 'case when run_id is null then scan_id end' };
const CODE = { code_key: 'code_key' };
const NAMED = { code: 'code collate "C"', name: 'name collate "C"' };
const BEGUN = { time: 'time', username: 'username collate "C"' };
const SECTION = {
  keys: { section_key: 'section_key' },
  firsts: { section: 'section' },
  label: 'min(section)',
};

/** Lines with the same `keys` make one total, which keeps the least of each of their `firsts`. */
const GROUPS = {
  station: {
    keys: { station: `coalesce(nullif(station, ''), username)` },
    label: 'station',
    order: 'station',
  },
  section: { ...SECTION, order: 'section_key' },
  round: { ...SECTION, order: 'section_key desc', isTimeline: true },
  hour: {
    keys: { time: `date_trunc('hour', time)` },
    label: `to_char(time, 'FMDD Mon HH24:MI')`,
    order: 'time desc',
    isTimeline: true,
  },
  day: {
    keys: { time: `date_trunc('day', time)` },
    label: `to_char(time, 'FMDD Mon')`,
    order: 'time desc',
    isTimeline: true,
  },
  code: { keys: CODE, firsts: NAMED, order: 'name, code_key' },
  run: { keys: RUN, firsts: BEGUN, order: 'time desc, run_id, scan_id' },
  line: {
    keys: { ...RUN, ...CODE, price: `as_number(details ->> 'price')` },
    firsts: { ...NAMED, ...BEGUN },
    order: 'time desc, run_id, scan_id, code_key, price',
  },
};

/** What a table's row links to. A total has only those that it is grouped by. */
const LINKS = { code: 'text', run_id: 'uuid', scan_id: 'uuid' };

export function isTimeline(by) {
  return Boolean(GROUPS[by].isTimeline);
}

/**
 * Totals: other lines grouped `by` one of GROUPS, with a field for each of the `figures`.
 * Own field: `label`.
 */
export const totals = {
  statuses: {},
  order: ({ by }) => GROUPS[by].order,

  sql({ by, figures }, scope) {
    const { keys, firsts = {}, label = 'null' } = GROUPS[by];
    const kept = { ...keys, ...firsts };
    const fields = [
      ...Object.keys(keys),
      ...Object.keys(firsts).map((name) => `min(${name}) as ${name}`),
      ...Object.keys(LINKS)
        .filter((name) => !kept[name])
        .map((name) => `null::${LINKS[name]} as ${name}`),
      ...figures.map((figure) => `${addedUp(figure, fieldOf(figure))} as ${fieldOf(figure)}`),
    ];
    const parts = byRelation(figures, scope).map((source) =>
      sharesFrom(source, { kept, figures }, scope),
    );
    return `
      select ${fields}, ${label} as label, null as status, max(correction) as correction
      from (${parts.join(' union all ')}) as shares
      where counts or correction is not null
      group by ${Object.keys(keys)} having bool_or(counts)`;
  },
};

/** What each line of one relation adds to each figure. A voided line adds nothing but its mark. */
function sharesFrom([relation, own], { kept, figures }, scope) {
  const fields = [
    ...Object.entries(kept).map(([name, value]) => `${value} as ${name}`),
    ...figures.map(
      (figure) => `${own.includes(figure) ? shareOf(figure, scope) : '0'} as ${fieldOf(figure)}`,
    ),
  ];
  const counts = own.map(({ lines }) => conditionOf(lines, scope)).join(' or ');
  return `select ${fields}, correction, ${counts} as counts from ${relation}`;
}

function fieldOf({ id }) {
  return `"${columnOf(id)}"`;
}
