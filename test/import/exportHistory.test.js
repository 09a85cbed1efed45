import { gunzipSync } from 'node:zlib';

import { getMonthRange } from '../../app/domain/dates';
import { PERIOD_IDS } from '../../app/domain/periods';
import { exportHistory } from '../../app/services/import/exportHistory';
import { connectKey } from '../../app/store/accountThunks';
import { SECOND_VENDOR_NUMBER, TEST_CREDENTIAL } from '../../dev/appStoreConnect/testKey';
import { launchConnected, launchSynced, launchWithReports } from '../support/launchApp';
import {
  createDailyReport,
  createPickedFile,
  createReportFile,
  createRow,
  listTestRows,
  YESTERDAY,
} from '../support/reportData';

async function exportFiles(app, options) {
  const database = await app.services.storage.getDatabase('live');
  return exportHistory({ database, today: '2027-01-11', onProgress() {}, ...options });
}

async function importOnFreshInstall(files) {
  const app = await launchConnected();
  await app.importFiles(files.map(({ name, bytes }) => createPickedFile(name, bytes)));
  return app;
}

function listAllFigures(app) {
  return Promise.all(
    PERIOD_IDS.flatMap((period) =>
      ['', 'INKWELL'].map((scope) => app.getFigures({ period, scope })),
    ),
  );
}

const readText = ({ bytes }) => gunzipSync(bytes).toString();

test('30 loaded days come back with the same figures and the same Partial state', async () => {
  const app = await launchSynced();
  const restoredApp = await importOnFreshInstall(await exportFiles(app));
  expect(await listAllFigures(restoredApp)).toEqual(await listAllFigures(app));
});

test('a full history with empty days, imports and yearly reports comes back the same', async () => {
  const app = await launchSynced({
    listRows: (date) => (date.endsWith('7') ? [] : listTestRows(date)),
  });
  await app.refresh();
  await app.importFiles([
    createReportFile({ ...getMonthRange('2025-09-01'), rows: [createRow({ units: 2.5 })] }),
  ]);
  const restoredApp = await importOnFreshInstall(await exportFiles(app));
  expect(await listAllFigures(restoredApp)).toEqual(await listAllFigures(app));
});

describe('a history past the file limit', () => {
  const maxFileBytes = 2000;

  test('is split into files within the limit', async () => {
    const files = await exportFiles(await launchSynced(), { maxFileBytes });
    expect(files.length).toBeGreaterThan(1);
    expect(Math.max(...files.map(({ bytes }) => gunzipSync(bytes).length))).toBeLessThanOrEqual(
      maxFileBytes,
    );
  });

  test('comes back whole', async () => {
    const app = await launchSynced();
    const restoredApp = await importOnFreshInstall(await exportFiles(app, { maxFileBytes }));
    expect(await listAllFigures(restoredApp)).toEqual(await listAllFigures(app));
  });
});

test('the export holds no part of the credential', async () => {
  const [file] = await exportFiles(await launchSynced());
  const exportedText = file.name + readText(file);
  expect(Object.values(TEST_CREDENTIAL).filter((value) => exportedText.includes(value))).toEqual(
    [],
  );
});

test('no exported text cell starts a formula', async () => {
  const [file] = await exportFiles(
    await launchWithReports([createDailyReport(YESTERDAY, { title: '=SUM(A1)' })]),
  );
  expect(readText(file)).toContain('\t =SUM(A1)\t');
});

test('another vendor’s account refuses the export', async () => {
  const app = await launchSynced();
  const [{ name, bytes }] = await exportFiles(app);
  await app.dispatch(connectKey({ ...TEST_CREDENTIAL, vendorNumber: SECOND_VENDOR_NUMBER }));
  const { failures } = await app.importFiles([createPickedFile(name, bytes)]);
  expect(failures[0].errorMessage).toContain('another vendor’s account');
});
