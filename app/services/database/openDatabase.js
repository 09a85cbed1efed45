import pLimit from 'p-limit';

import { throwIfAborted } from '../../utils/async';

export class NewerSchemaError extends Error {
  constructor(name, version, supportedVersion) {
    super(`${name} has schema version ${version}; this build supports up to ${supportedVersion}.`);
    this.name = 'NewerSchemaError';
  }
}

async function migrate(connection, name, migrations) {
  const { user_version: version } = await connection.getFirstAsync('PRAGMA user_version');
  if (version > migrations.length) throw new NewerSchemaError(name, version, migrations.length);
  for (let index = version; index < migrations.length; index += 1) {
    await connection.withTransactionAsync(() =>
      connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

/**
 * Opens and migrates a SQLite file. Every task runs through one queue, because expo-sqlite's
 * transactions break each other when they overlap, and a read would see a half-written report.
 */
export async function openDatabase(sqlite, name, migrations) {
  const connection = await sqlite.openDatabaseAsync(name);
  try {
    await migrate(connection, name, migrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const enqueue = pLimit(1);
  let isClosed = false;
  const read = (task) =>
    enqueue(() => {
      if (isClosed) throw new Error(`${name} is closed.`);
      return task(connection);
    });

  return {
    read,
    /** Runs `task` in a transaction, which rolls back if it throws or if `signal` aborts. */
    write: (task, signal) =>
      read(async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          throwIfAborted(signal);
          result = await task(connection);
          throwIfAborted(signal);
        });
        return result;
      }),
    close: () =>
      read(() => {
        isClosed = true;
        return connection.closeAsync();
      }),
  };
}
