// Rebuilds assets/rates/usd.json: the first published table of each month, against USD.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { groups, least, sort } from 'd3-array';

import { CURRENCY_CODES } from '../app/domain/currencies';

const PACKAGE_NAME = '@fawazahmed0/currency-api';
const DATE_VERSION_PATTERN = /^20\d{2}\.\d{1,2}\.\d{1,2}$/;
const OUTPUT_PATH = path.join(__dirname, '../assets/rates/usd.json');

function runCommand(command, args, cwd) {
  return execFileSync(command, args, { cwd, encoding: 'utf8' }).trim();
}

function listMonthlyVersions() {
  const versions = JSON.parse(runCommand('npm', ['view', PACKAGE_NAME, 'versions', '--json']));
  const dateVersions = versions.filter((version) => DATE_VERSION_PATTERN.test(version));
  return groups(dateVersions, (version) => version.replace(/\.\d+$/, '')).map(([, monthVersions]) =>
    least(monthVersions, (version) => Number(version.split('.')[2])),
  );
}

function downloadTable(version, directory) {
  const archive = runCommand('npm', ['pack', '--silent', `${PACKAGE_NAME}@${version}`], directory);
  const { date, usd } = JSON.parse(
    runCommand('tar', ['-xzOf', archive, 'package/v1/currencies/usd.min.json'], directory),
  );
  const rates = CURRENCY_CODES.map((code) => {
    const rate = usd[code.toLowerCase()];
    if (!(rate > 0)) throw new Error(`Version ${version} has no positive rate for ${code}.`);
    return [code, rate];
  });
  return { date, base: 'USD', rates: Object.fromEntries(rates) };
}

const directory = mkdtempSync(path.join(tmpdir(), 'takings-rates-'));
try {
  const tables = listMonthlyVersions().map((version) => downloadTable(version, directory));
  const lines = sort(tables, (table) => table.date).map((table) => JSON.stringify(table));
  writeFileSync(OUTPUT_PATH, `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${tables.length} tables to ${OUTPUT_PATH}.`);
} finally {
  rmSync(directory, { recursive: true });
}
