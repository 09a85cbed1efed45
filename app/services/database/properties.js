// Named JSON values. The settings database holds the settings here, and a report database holds
// `vendorHash` and `lastSyncedAt`.

export async function getProperties(connection) {
  const rows = await connection.getAllAsync('SELECT name, json FROM properties');
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

export async function saveProperties(connection, properties) {
  for (const [name, value] of Object.entries(properties)) {
    await connection.runAsync('INSERT OR REPLACE INTO properties VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
