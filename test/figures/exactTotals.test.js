import { Decimal } from 'decimal.js';
import * as fc from 'fast-check';

import { CURRENCY_CODES } from '../../app/domain/currencies';
import { addDays } from '../../app/domain/dates';
import { bundledRatesSource } from '../../app/services/rates/bundledRatesSource';
import { launchWithReports } from '../support/launchApp';
import { createDailyReport, YESTERDAY } from '../support/reportData';

const rateTables = bundledRatesSource.listTables();
const currency = fc.constantFrom(...CURRENCY_CODES);
const amount = fc.integer({ min: -10_000_000, max: 10_000_000 }).map((cents) => cents / 100);

const row = fc.record({
  sku: fc.constantFrom('TIDES', 'INKWELL'),
  productType: fc.constantFrom('1F', '7', 'IAY'),
  units: fc.integer({ min: -50, max: 5000 }),
  proceeds: amount,
  proceedsCurrency: currency,
  customerPrice: amount,
  customerCurrency: currency,
});

const reports = fc
  .uniqueArray(
    fc.tuple(fc.integer({ min: 0, max: 1200 }), fc.array(row, { minLength: 1, maxLength: 30 })),
    {
      minLength: 1,
      maxLength: 20,
      selector: ([ageDays]) => ageDays,
    },
  )
  .map((entries) =>
    entries.map(([ageDays, rows]) => createDailyReport(addDays(YESTERDAY, -ageDays), ...rows)),
  );

function sumExactly(storedReports, { amountField, currencyField, displayCurrency }) {
  const amounts = storedReports.flatMap(({ startDate, rows }) => {
    const { rates } = rateTables.filter((table) => table.date <= startDate).at(-1) ?? rateTables[0];
    return rows.map((storedRow) =>
      new Decimal(storedRow[amountField])
        .abs()
        .times(storedRow.units)
        .times(rates[displayCurrency])
        .div(rates[storedRow[currencyField]]),
    );
  });
  return {
    total: Decimal.sum(...amounts),
    magnitude: Decimal.sum(...amounts.map((value) => value.abs())),
  };
}

test.each([
  ['proceeds', 'proceeds', 'proceedsCurrency'],
  ['gross', 'customerPrice', 'customerCurrency'],
])('stored %s totals match exact decimals to 14 digits', (metric, amountField, currencyField) =>
  fc.assert(
    fc.asyncProperty(reports, currency, async (storedReports, displayCurrency) => {
      const app = await launchWithReports(storedReports, { rateTables });
      const { metrics } = await app.getFigures({ period: 'lifetime', currency: displayCurrency });
      const { total, magnitude } = sumExactly(storedReports, {
        amountField,
        currencyField,
        displayCurrency,
      });
      expect(total.minus(metrics[metric].value).abs().toNumber()).toBeLessThanOrEqual(
        magnitude.toNumber() * 1e-14,
      );
    }),
    { seed: 20270111, numRuns: 40 },
  ),
);

test('every bundled table has a positive rate for all 45 currencies', () => {
  const rateCounts = rateTables.map(
    ({ rates }) => CURRENCY_CODES.filter((code) => rates[code] > 0).length,
  );
  expect(new Set(rateCounts)).toEqual(new Set([45]));
});
