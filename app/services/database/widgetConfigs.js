export async function listWidgetConfigs(connection) {
  const rows = await connection.getAllAsync('SELECT json FROM widget_configs ORDER BY position');
  return rows.map(({ json }) => JSON.parse(json));
}

export function upsertWidgetConfig(connection, config) {
  return connection.runAsync(
    `INSERT INTO widget_configs (id, json) VALUES (?, ?)
     ON CONFLICT (id) DO UPDATE SET json = excluded.json`,
    [config.id, JSON.stringify(config)],
  );
}

export function deleteWidgetConfig(connection, id) {
  return connection.runAsync('DELETE FROM widget_configs WHERE id = ?', [id]);
}
