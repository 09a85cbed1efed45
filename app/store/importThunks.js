// Each takes `{ signal, onProgress }` and works on the current mode's database.
import { getReportCalendar } from '../domain/reportCalendar';
import { exportHistory } from '../services/import/exportHistory';
import { importFiles, previewFiles } from '../services/import/importFiles';
import { publishSnapshots } from '../services/widgets/publishSnapshots';

import { invalidateReports } from './reportsApi';

export const previewImport =
  (files, options) =>
  async (dispatch, getState, { storage }) => {
    const database = await storage.getDatabase(getState().settings.mode);
    return previewFiles({ database, files, ...options });
  };

export const confirmImport = (files, options) => async (dispatch, getState, services) => {
  const database = await services.storage.getDatabase(getState().settings.mode);
  const result = await importFiles({ database, files, ...options });
  dispatch(invalidateReports());
  await publishSnapshots(services);
  return result;
};

/** Shares the live history, one share sheet for each file. Resolves to the file count. */
export const shareHistory =
  (options) =>
  async (dispatch, getState, { storage, files }) => {
    const database = await storage.getDatabase('live');
    const { today } = getReportCalendar(Date.now());
    const exportedFiles = await exportHistory({ database, today, ...options });
    for (const file of exportedFiles) await files.shareFile(file);
    return exportedFiles.length;
  };
