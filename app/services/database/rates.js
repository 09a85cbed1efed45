import { findRateTable, getConversionDate } from '../../domain/rates';

import { rebuildTotals } from './rebuildTotals';

export function listRateDates(connection) {
  return connection.getAllAsync('SELECT DISTINCT rate_date AS date FROM rates ORDER BY rate_date');
}

/** Stores `tables`, and rebuilds the totals of the reports whose rates differ as a result. */
export async function installRates(connection, tables) {
  const tablesJson = JSON.stringify(tables);
  const installed = await connection.getFirstAsync('SELECT json FROM rate_tables');
  if (installed?.json === tablesJson) return;

  await connection.execAsync('DELETE FROM rate_tables; DELETE FROM rates');
  await connection.runAsync('INSERT INTO rate_tables VALUES (?)', [tablesJson]);
  await connection.runAsync(
    `INSERT INTO rates
     SELECT rate_table.value ->> 'date', entry.key, entry.value
     FROM json_each(?) AS rate_table, json_each(rate_table.value, '$.rates') AS entry`,
    [tablesJson],
  );

  const unchangedDates = new Set(
    tables
      .filter((table) => installed?.json.includes(JSON.stringify(table)))
      .map(({ date }) => date),
  );
  const reports = await connection.getAllAsync(
    'SELECT id, start_date AS startDate, end_date AS endDate, rate_date AS rateDate FROM reports',
  );
  for (const report of reports) {
    const { date } = findRateTable(tables, getConversionDate(report));
    if (date === report.rateDate && unchangedDates.has(date)) continue;
    await connection.runAsync('UPDATE reports SET rate_date = ? WHERE id = ?', [date, report.id]);
    await rebuildTotals(connection, [report.id]);
  }
}
