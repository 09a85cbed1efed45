import pLimit from 'p-limit';

import { REPORT_MIGRATIONS, SETTINGS_MIGRATIONS } from './migrations';
import { openDatabase } from './openDatabase';
import { installRates } from './rates';

const FILE_NAMES = { settings: 'settings.db', live: 'live.db', demo: 'demo.db' };

/** Opens the three databases on first use. A database name is 'settings', 'live' or 'demo'. */
export function createStorage({ sqlite, ratesSource }) {
  const databases = new Map();
  // A file must not be opened twice, or opened while it is being deleted.
  const enqueue = pLimit(1);

  async function openFile(name) {
    if (name === 'settings') return openDatabase(sqlite, FILE_NAMES[name], SETTINGS_MIGRATIONS);
    const database = await openDatabase(sqlite, FILE_NAMES[name], REPORT_MIGRATIONS);
    try {
      await database.write((connection) => installRates(connection, ratesSource.listTables()));
    } catch (error) {
      await database.close();
      throw error;
    }
    return database;
  }

  const getDatabase = (name) =>
    enqueue(async () => {
      if (!databases.has(name)) databases.set(name, await openFile(name));
      return databases.get(name);
    });

  return {
    getDatabase,
    read: async (name, task) => (await getDatabase(name)).read(task),
    write: async (name, task) => (await getDatabase(name)).write(task),
    deleteDatabase: (name) =>
      enqueue(async () => {
        await databases.get(name)?.close();
        databases.delete(name);
        // expo-sqlite refuses to delete a file that does not exist. Opening one creates it.
        const connection = await sqlite.openDatabaseAsync(FILE_NAMES[name]);
        await connection.closeAsync();
        await sqlite.deleteDatabaseAsync(FILE_NAMES[name]);
      }),
  };
}
