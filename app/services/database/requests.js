// The outcome of the last request for each report. A report never requested has no row.
//
//   loaded           Apple sent the report, or a final "no sales"
//   provisional      "no sales", too soon after its date to be final
//   notYetAvailable  not published yet
//   failed           a server error, a timeout or a damaged response
//   expired          410: Apple has deleted it

export function listRequests(connection) {
  return connection.getAllAsync(
    'SELECT start_date AS startDate, end_date AS endDate, state FROM requests',
  );
}

export async function getRequestState(connection, { startDate, endDate }) {
  const row = await connection.getFirstAsync(
    'SELECT state FROM requests WHERE start_date = ? AND end_date = ?',
    [startDate, endDate],
  );
  return row?.state;
}

/** Records `{ startDate, endDate, state }` outcomes. A later failure never downgrades a state. */
export function saveRequests(connection, requests, fetchedAt) {
  const values = requests.map(({ startDate, endDate, state }) => [startDate, endDate, state]);
  return connection.runAsync(
    `INSERT INTO requests
     SELECT value ->> 0, value ->> 1, value ->> 2, ? FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET state = excluded.state, fetched_at = excluded.fetched_at
     WHERE excluded.state = 'loaded'
        OR (state <> 'loaded' AND excluded.state IN ('provisional', 'expired'))
        OR state = 'failed'
        OR (state = 'notYetAvailable' AND excluded.state <> 'failed')`,
    [fetchedAt, JSON.stringify(values)],
  );
}
