import { isAdmin } from '@scanstead/core/common/roles.js';
import sql from 'sql-template-tag';

/** Whether the user has the service or ever had it. Nobody else can have used it offline. */
export async function hasHadService(db, user, service) {
  if (isAdmin(user) || user.serviceIds.includes(service.id)) return true;
  const { rowCount } = await db.query(
    sql`select from users where id = ${user.id} and ${service.id} = any(former_service_ids)`,
  );
  return rowCount > 0;
}
