import tables from '../../../assets/rates/usd.json';

/** A RatesSource lists `{ date, base: 'USD', rates }` tables in date order. */
export const bundledRatesSource = { listTables: () => tables };
