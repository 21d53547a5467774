import { SCAN_COLUMNS } from '../../server/scans/columns.js';

/** A service's scans as PostgreSQL holds them, oldest first. */
export async function scansOnServer(server, service) {
  const { rows } = await server.db.query(
    `select ${SCAN_COLUMNS} from scans s where service_id = $1 order by scanned_at, value`,
    [service.id],
  );
  return rows;
}
