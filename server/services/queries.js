import { serviceFields } from '@scanstead/core/schemas/service.js';
import { columnOf, selectList } from '../db/columns.js';

const INPUT_FIELDS = Object.keys(serviceFields.shape);
const WRITTEN_FIELDS = [...INPUT_FIELDS, 'archivedQuestions', 'archived'];
const WRITTEN_COLUMNS = WRITTEN_FIELDS.map((field) => `"${columnOf(field)}"`).join(', ');
const SERVICE_COLUMNS = `${selectList('s', ['id', 'orgId', 'updatedAt', ...WRITTEN_FIELDS])},
  jsonb_path_query_array(s.questions, '$[*].id') as "questionIds"`;

function asRow(service) {
  const columns = WRITTEN_FIELDS.map((field) => [columnOf(field), service[field]]);
  return JSON.stringify(Object.fromEntries(columns));
}

export async function insertService(db, orgId, service, now) {
  const { rows } = await db.query(
    `insert into services as s (org_id, created_at, ${WRITTEN_COLUMNS})
     select $1, $2, ${WRITTEN_COLUMNS} from json_populate_record(null::services, $3)
     returning ${SERVICE_COLUMNS}`,
    [orgId, now, asRow(service)],
  );
  return rows[0];
}

export async function updateService(db, id, service) {
  const { rows } = await db.query(
    `update services s
     set (${WRITTEN_COLUMNS}) = (select ${WRITTEN_COLUMNS} from json_populate_record(null::services, $2)),
         updated_at = now()
     where id = $1
     returning ${SERVICE_COLUMNS}`,
    [id, asRow(service)],
  );
  return rows[0];
}

export async function listServices(db, orgId) {
  const { rows } = await db.query(
    `select ${SERVICE_COLUMNS} from services s where org_id = $1 order by lower(name), id`,
    [orgId],
  );
  return rows;
}

export async function findServices(db, orgId, ids) {
  const { rows } = await db.query({
    name: 'find-services',
    text: `select ${SERVICE_COLUMNS} from services s where org_id = $1 and id = any($2)`,
    values: [orgId, ids],
  });
  return rows;
}

export async function findService(db, orgId, id) {
  const [service] = await findServices(db, orgId, [id]);
  return service;
}

export async function lockService(db, orgId, id) {
  const { rows } = await db.query(
    `select ${SERVICE_COLUMNS} from services s where org_id = $1 and id = $2 for no key update`,
    [orgId, id],
  );
  return rows[0];
}
