import sql from 'sql-template-tag';
import { columnOf } from '../db/columns.js';

/** The versions of the service that were replaced after `time`, oldest first, with `replacedAt`. */
export async function listFormerServices(db, service, time) {
  if (service.updatedAt <= time) return [];
  const { rows } = await db.query(sql`
    select replaced_at as "replacedAt", columns from former_services
    where service_id = ${service.id} and replaced_at > ${time} order by replaced_at`);

  return rows.map(({ replacedAt, columns }) => {
    const kept = Object.keys(service).filter((field) => columnOf(field) in columns);
    const fields = Object.fromEntries(kept.map((field) => [field, columns[columnOf(field)]]));
    return { ...service, ...fields, replacedAt };
  });
}
