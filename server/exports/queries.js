import sql, { empty, raw } from 'sql-template-tag';
import { hasCode, holdsText, passesFilters } from '../scans/scanFilters.js';
import { FIXED_COLUMNS } from './columns.js';
import { streamRows } from './downloads.js';

const FIXED_CELLS = raw(FIXED_COLUMNS.map((column) => column.sql).join(', '));

function isExported(scope, filters) {
  const { q } = filters;
  const andFound = q ? sql`and (${hasCode(scope)} or ${holdsText(q)})` : empty;
  return sql`${passesFilters(scope, filters)} ${andFound}`;
}

export async function countScans(db, scope, filters) {
  const { rows } = await db.query(sql`
    select count(*) from scans
    where service_id = any(${scope.serviceIds}) and ${isExported(scope, filters)}`);
  return rows[0].count;
}

/** The details, GS1 identifiers and questions that occur among the exported scans, commonest first. */
export async function listFieldsInUse(db, scope, filters) {
  const { rows } = await db.query(sql`
    select service_id as "serviceId", kind, name, prompt, bool_or(is_number) as "isNumber"
    from scans, lateral (
      select 'detail', key, null, jsonb_typeof(detail) = 'number'
      from jsonb_each(details) as given(key, detail) where details <> '{}'
      union all select 'gs1', jsonb_object_keys(gs1), null, false
      union all select 'question', answer ->> 'questionId', answer ->> 'prompt', false
      from jsonb_array_elements(answers) as answer
    ) as field(kind, name, prompt, is_number)
    where service_id = any(${scope.serviceIds}) and ${isExported(scope, filters)}
      and (details <> '{}' or gs1 is not null or answers <> '[]')
    group by 1, 2, 3, 4 order by count(*) desc`);
  return rows;
}

/** A service's scans, oldest first. A row is an array: the fixed cells, then details, GS1 and answers. */
export function streamScans(db, service, scope, filters) {
  const query = sql`
    select ${FIXED_CELLS}, nullif(details, '{}'), gs1, nullif(answers, '[]')
    from scans, (values (${service.name})) as service(name)
    where service_id = ${service.id} and ${isExported(scope, filters)}
    order by scanned_at, id`;
  return streamRows(db, query, { rowMode: 'array' });
}
