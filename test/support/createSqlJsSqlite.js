import initSqlJs from 'sql.js';

function listRows(database, sql, params) {
  const statement = database.prepare(sql, params);
  try {
    // getAsObject would decode the column names again for every row, which expo-sqlite does not.
    const names = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const row = {};
      statement.get().forEach((value, index) => (row[names[index]] = value));
      rows.push(row);
    }
    return rows;
  } finally {
    statement.free();
  }
}

function createConnection(database, sqlite) {
  async function runStatement(sql, execute) {
    sqlite.onStatement(sql);
    const startTime = performance.now();
    const result = execute();
    sqlite.busyMs += performance.now() - startTime;
    return result;
  }
  const getAllAsync = (sql, params = []) =>
    runStatement(sql, () => listRows(database, sql, params));
  const execAsync = (sql) => runStatement(sql, () => database.exec(sql));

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
 * `busyMs` is the total time spent inside SQLite.
 */
export function createSqlJsSqlite() {
  const sqlite = {
    files: new Map(),
    busyMs: 0,
    onStatement: () => {},
    async openDatabaseAsync(name) {
      const { Database } = await initSqlJs();
      if (!sqlite.files.has(name)) sqlite.files.set(name, new Database());
      return createConnection(sqlite.files.get(name), sqlite);
    },
    async deleteDatabaseAsync(name) {
      if (!sqlite.files.delete(name)) throw new Error(`Database ${name} was not found.`);
    },
  };
  return sqlite;
}
