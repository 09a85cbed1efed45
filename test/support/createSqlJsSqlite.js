import initSqlJs from 'sql.js';

function createConnection(database, onStatement) {
  async function getAllAsync(sql, params = []) {
    onStatement(sql);
    const statement = database.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  async function execAsync(sql) {
    onStatement(sql);
    database.exec(sql);
  }

  return {
    getAllAsync,
    execAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (sql, params) => (await getAllAsync(sql, params))[0] ?? null,
    closeAsync: async () => {},
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

/**
 * Real SQLite, in memory, behind the part of expo-sqlite's interface that the app uses. `files`
 * maps each file name to its sql.js database. `onStatement(sql)` may throw to simulate a failure.
 */
export function createSqlJsSqlite() {
  const sqlite = {
    files: new Map(),
    onStatement: () => {},
    async openDatabaseAsync(name) {
      const { Database } = await initSqlJs();
      if (!sqlite.files.has(name)) sqlite.files.set(name, new Database());
      return createConnection(sqlite.files.get(name), (sql) => sqlite.onStatement(sql));
    },
    async deleteDatabaseAsync(name) {
      if (!sqlite.files.delete(name)) throw new Error(`Database ${name} was not found.`);
    },
  };
  return sqlite;
}
