import initSqlJs from 'sql.js';

/** A SQLite database in memory, empty or from a file's bytes, with the methods of expo-sqlite that the app calls. */
export async function openMemoryDatabase(bytes) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes);

  function all(sql, params) {
    const statement = sqlite.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync: async (sql, params) => all(sql, params),
    getFirstAsync: async (sql, params) => all(sql, params)[0] ?? null,
    async runAsync(sql, params) {
      all(sql, params);
      return { changes: sqlite.getRowsModified() };
    },
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async withTransactionAsync(work) {
      sqlite.exec('begin');
      try {
        await work();
        sqlite.exec('commit');
      } catch (error) {
        sqlite.exec('rollback');
        throw error;
      }
    },
    closeAsync: async () => sqlite.close(),
  };
}
