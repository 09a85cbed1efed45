const cachesByConnection = new WeakMap();

/** Returns the result of `read()`, which is kept under `key` until `connection` writes a row. */
export async function readCached(connection, key, read) {
  const { changeCount } = await connection.getFirstAsync('SELECT total_changes() AS changeCount');
  if (cachesByConnection.get(connection)?.changeCount !== changeCount) {
    cachesByConnection.set(connection, { changeCount, results: new Map() });
  }
  const { results } = cachesByConnection.get(connection);
  if (!results.has(key)) results.set(key, await read());
  return results.get(key);
}
