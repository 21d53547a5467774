import pg from 'pg';

const IN_THE_FUTURE = 'changed_in >= pg_snapshot_xmax(pg_current_snapshot())';

/**
 * A dump that is restored on another PostgreSQL brings transaction numbers which that one has not
 * reached. Feeds would leave those scans out, so before the server starts they count as written now.
 */
export async function adoptRestoredData(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const { rowCount } = await client.query(
      'select from present_start where last_write >= pg_snapshot_xmax(pg_current_snapshot())',
    );
    if (rowCount === 0) return;
    await client.query(`
      begin;
      alter table scans disable trigger note_revision;
      update scans set changed_in = default where ${IN_THE_FUTURE};
      alter table scans enable trigger note_revision;
      update changes set changed_in = default where ${IN_THE_FUTURE};
      commit`);
  } finally {
    await client.end();
  }
}
