import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { CLEAN_TEXT } from './reportText';

function summarize(bytes) {
  const directory = mkdtempSync(path.join(tmpdir(), 'takings-'));
  const filePath = path.join(directory, 'report.txt.gz');
  writeFileSync(filePath, bytes);
  const result = spawnSync('npm', ['run', '-s', 'summarize-report', '--', filePath], {
    encoding: 'utf8',
  });
  rmSync(directory, { recursive: true });
  return result;
}

test('prints a report’s totals in its source currencies', () => {
  expect(JSON.parse(summarize(gzipSync(CLEAN_TEXT)).stdout)).toEqual({
    rowCount: 4,
    startDate: '2026-10-05',
    endDate: '2026-10-05',
    downloadCount: 1196,
    grossByCurrency: { USD: 1183.05, VND: 99000 },
    proceedsByCurrency: { USD: 836.5, VND: 69300 },
    proceedsByAppSku: { INKWELL: { VND: 69300 }, TIDES: { USD: 836.5 } },
  });
});

test('prints only the cause for a bad file, and exits 1', () => {
  expect(summarize(gzipSync(CLEAN_TEXT).subarray(0, 90))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'The file is damaged or incomplete. Download it again.\n',
  });
});
