// Prints a report file's totals as JSON, using the app's own decoder and parser.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { decodeReport } from '../app/domain/reports/decodeReport';
import { parseSalesReport } from '../app/domain/reports/parseSalesReport';

import { summarizeReports } from './summarizeReports';

async function printSummary(filePath) {
  if (!filePath) throw new Error('Usage: npm run -s summarize-report -- FILE');
  // npm runs scripts in the package root and passes the caller's directory as INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? '.', filePath));
  const text = await decodeReport(bytes);
  const reports = await parseSalesReport(text, { fileName: path.basename(filePath) });
  console.log(JSON.stringify(summarizeReports(reports), null, 2));
}

printSummary(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
