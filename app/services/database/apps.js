/** Stores the app list from the API. Apps that have left it stay, because their sales do. */
export function saveApps(connection, apps) {
  return connection.runAsync(
    `INSERT OR REPLACE INTO apps (sku, apple_id, name, bundle_id)
     SELECT trim(value ->> 'sku'), value ->> 'id', value ->> 'name', value ->> 'bundleId'
     FROM json_each(?)
     WHERE trim(value ->> 'sku') <> ''`,
    [JSON.stringify(apps)],
  );
}

/** Lists every app by name. One that the API does not list is named by its newest report row. */
export function listApps(connection) {
  return connection.getAllAsync(
    `SELECT sku,
            coalesce(apps.apple_id, products.apple_id) AS id,
            coalesce(apps.name, products.title, sku) AS name,
            bundle_id AS bundleId
     FROM apps LEFT JOIN products ON product_key = 'app:' || sku
     ORDER BY 3 COLLATE NOCASE`,
  );
}
