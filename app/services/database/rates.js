import { rebuildTotals } from './rebuildTotals';
import { findRateTable, getConversionDate } from '../../domain/rates';

export function listRateDates(connection) {
  return connection.getAllAsync('SELECT DISTINCT rate_date AS date FROM rates ORDER BY rate_date');
}

const INCOMING_RATES = `
  SELECT rate_table.value ->> 'date' AS rate_date, entry.key, entry.value
  FROM json_each(?1) AS rate_table, json_each(rate_table.value, '$.rates') AS entry`;

/** Stores `tables`, and rebuilds the totals of the reports whose rates differ as a result. */
export async function installRates(connection, tables) {
  const tablesJson = JSON.stringify(tables);
  const changedRows = await connection.getAllAsync(
    `SELECT rate_date FROM (${INCOMING_RATES} EXCEPT SELECT * FROM rates)
     UNION SELECT rate_date FROM (SELECT * FROM rates EXCEPT ${INCOMING_RATES})`,
    [tablesJson],
  );
  if (changedRows.length === 0) return;

  await connection.runAsync('DELETE FROM rates');
  await connection.runAsync(`INSERT INTO rates ${INCOMING_RATES}`, [tablesJson]);

  const changedDates = new Set(changedRows.map((row) => row.rate_date));
  const reports = await connection.getAllAsync(
    'SELECT id, start_date AS startDate, end_date AS endDate, rate_date AS rateDate FROM reports',
  );
  for (const report of reports) {
    const { date } = findRateTable(tables, getConversionDate(report));
    if (date === report.rateDate && !changedDates.has(date)) continue;
    await connection.runAsync('UPDATE reports SET rate_date = ? WHERE id = ?', [date, report.id]);
    await rebuildTotals(connection, [report.id]);
  }
}
