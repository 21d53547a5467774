import { serviceFields } from '@scanstead/core/schemas/service.js';
import sql, { raw } from 'sql-template-tag';
import { columnOf, selectList } from '../db/columns.js';
import { prepared } from '../db/pool.js';
import { takeLocks } from '../scans/queries.js';

const INPUT_FIELDS = Object.keys(serviceFields.shape);
const WRITTEN_FIELDS = [...INPUT_FIELDS, 'archivedQuestions', 'archived'];
const WRITTEN_COLUMNS = raw(WRITTEN_FIELDS.map((field) => `"${columnOf(field)}"`).join(', '));
const SERVICE_COLUMNS = raw(`${selectList('s', ['id', 'orgId', 'updatedAt', ...WRITTEN_FIELDS])},
  jsonb_path_query_array(s.questions, '$[*].id') as "questionIds"`);

/** A service as a table of one row, whose columns have the types of the real ones. */
function asRow(service) {
  const columns = WRITTEN_FIELDS.map((field) => [columnOf(field), service[field]]);
  return sql`json_populate_record(null::services, ${JSON.stringify(Object.fromEntries(columns))})`;
}

export async function insertService(db, orgId, service, now) {
  const { rows } = await db.query(sql`
    insert into services as s (org_id, created_at, request_id, ${WRITTEN_COLUMNS})
    select ${orgId}, ${now}, ${service.requestId}, ${WRITTEN_COLUMNS} from ${asRow(service)}
    returning ${SERVICE_COLUMNS}`);
  return rows[0];
}

export async function updateService(db, id, service) {
  const { rows } = await db.query(sql`
    update services s
    set (${WRITTEN_COLUMNS}) = (select ${WRITTEN_COLUMNS} from ${asRow(service)}), updated_at = now()
    where id = ${id}
    returning ${SERVICE_COLUMNS}`);
  return rows[0];
}

export async function listServices(db, orgId) {
  const { rows } = await db.query(sql`
    select ${SERVICE_COLUMNS} from services s where org_id = ${orgId} order by lower(name), id`);
  return rows;
}

export async function findServices(db, orgId, ids) {
  const statement = sql`
    select ${SERVICE_COLUMNS} from services s where org_id = ${orgId} and id = any(${ids})`;
  const { rows } = await db.query(prepared('find-services', statement));
  return rows;
}

export async function findService(db, orgId, id) {
  const [service] = await findServices(db, orgId, [id]);
  return service;
}

export async function lockService(db, orgId, id) {
  const { rows } = await db.query(sql`
    select ${SERVICE_COLUMNS} from services s where org_id = ${orgId} and id = ${id}
    for no key update`);
  return rows[0];
}

/** The service that this request has made before, if any. A first try still under way is waited for. */
export async function lockServiceOfRequest(db, orgId, requestId) {
  await takeLocks(db, [`service-request:${orgId}:${requestId}`]);
  const { rows } = await db.query(sql`
    select ${SERVICE_COLUMNS} from services s where org_id = ${orgId} and request_id = ${requestId}
    for no key update`);
  return rows[0];
}
