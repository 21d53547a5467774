import { createParameters } from '../db/parameters.js';
import { valueOf } from './columns.js';
import { conditionOf } from './figures.js';
import { expected } from './shapes/expected.js';
import { log } from './shapes/log.js';
import { pairs } from './shapes/pairs.js';
import { state } from './shapes/state.js';
import { totals } from './shapes/totals.js';

export const SHAPES = { log, expected, state, pairs, totals };

/**
 * Starts one SQL statement about a subject from `loadSubject`. Shapes call the result their `scope`.
 * Lines of the same shape and options share a relation, which PostgreSQL computes once.
 */
export function newStatement(subject) {
  const { values, bind } = createParameters();
  const relations = new Map();

  function relationOf({ only, details, words, ...options }) {
    const key = JSON.stringify(options);
    if (!relations.has(key)) {
      const { sql, isCheap } = SHAPES[options.shape];
      const body = `${isCheap ? 'not' : ''} materialized (${sql(options, scope)})`;
      relations.set(key, { name: `lines_${relations.size}`, body });
    }
    return relations.get(key).name;
  }

  function finish(select) {
    const definitions = [...relations.values()].map(({ name, body }) => `${name} as ${body}`);
    return { text: `with ${definitions} ${select}`, values };
  }

  const bindJson = (value) => bind(JSON.stringify(value), 'jsonb');
  const scope = { ...subject, bind, bindJson, relationOf, finish };
  return scope;
}

export function countSql(lines, scope) {
  return `select count(*) from ${scope.relationOf(lines)} where ${conditionOf(lines, scope)}`;
}

/** The rows of a table in their order, each with its `cells` as text. A null `limit` gives all. */
export function rowsSql({ lines, columns }, scope, { limit = null, offset = 0 } = {}) {
  const { service, bind, relationOf } = scope;
  const order = SHAPES[lines.shape].order(lines);
  return `
    with their_runs as materialized (
      select id as run_id, answers_by_id(answers) as run_answers,
             case when closed_at is null then 'Open' else 'Closed' end as run_state
      from runs
      where service_id = ${bind(service.id, 'uuid')} and ${columns.some(isAboutRun)}
    )
    select array[${columns.map((column) => `(${valueOf(column, scope)})::text collate "C"`)}] as cells,
           status, correction, code, scan_id as "scanId", run_id as "runId"
    from (
      select * from ${relationOf(lines)} where ${conditionOf(lines, scope)}
      order by ${order} limit ${bind(limit, 'bigint')} offset ${bind(offset, 'bigint')}
    ) as page
    left join their_runs using (run_id)
    order by ${order}`;
}

function isAboutRun({ source }) {
  return source === 'runAnswer' || source === 'runState';
}

/**
 * Sets up a transaction for a report. Right after an import PostgreSQL still takes a list for
 * empty, and would join it to the scans in nested loops, which take hours. Hash joins are
 * right at every size.
 */
export function prepareForReport(db, timeZone) {
  return db.query(
    `select set_config('timezone', $1, true), set_config('enable_nestloop', 'off', true),
            set_config('enable_mergejoin', 'off', true), set_config('work_mem', '64MB', true)`,
    [timeZone],
  );
}
