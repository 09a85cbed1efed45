import { createSalesApi } from '../appStoreConnect/createSalesApi';
import { loadDemoHistory } from '../demo/loadDemoHistory';
import { loadSettings } from '../settings';
import { publishSnapshots } from '../widgets/publishSnapshots';

import { syncReports } from './syncReports';

/** Brings the current mode's reports up to date and, if that succeeds, rebuilds the snapshots. */
export async function refreshReports(services, { signal, onProgress, onPause }) {
  const { storage, keychain, fetch } = services;
  const { mode } = await loadSettings(services);
  let historyError;
  if (mode === 'demo') {
    await loadDemoHistory({ database: await storage.getDatabase(mode), signal, onProgress });
  } else {
    const credential = mode === 'live' && (await keychain.getCredential());
    if (!credential) return;
    const api = createSalesApi({ credential, fetch, signal });
    const database = await storage.getDatabase(mode);
    historyError = await syncReports({ api, database, signal, onProgress, onPause });
  }
  await publishSnapshots(services);
  if (historyError) throw historyError;
}
