// Changes of key and mode. Each one first stops any sync, so that the sync writes nothing more.
import { hashVendorNumber } from '../domain/credential';
import { ACCOUNT_SCOPE } from '../domain/scopes';

import { NewerSchemaError } from './database/openDatabase';
import { getProperties, saveProperties } from './database/properties';
import { loadSettings, saveSettings } from './settings';
import { publishSnapshots } from './widgets/publishSnapshots';

/** A damaged demo file holds nothing of the user's, and must not stand between them and the app. */
async function openReports(storage, mode) {
  try {
    await storage.getDatabase(mode);
  } catch (error) {
    if (mode === 'live' || error instanceof NewerSchemaError) throw error;
    await storage.deleteDatabase(mode);
    await storage.getDatabase(mode);
  }
}

/** Opens the stored state at launch. Resolves to `{ settings, hasCredential }`. */
export async function openAccount(services) {
  const { keychain, storage } = services;
  const settings = await loadSettings(services);
  if (settings.mode === null) {
    // Keychain items survive an uninstall, so a key found before Onboarding is a leftover.
    await keychain.deleteCredential();
  } else {
    await openReports(storage, settings.mode);
  }
  return { settings, hasCredential: (await keychain.getCredential()) !== null };
}

/** Returns whether the stored history belongs to a vendor other than `vendorNumber`. */
export async function isOtherVendor({ storage }, vendorNumber) {
  const { vendorHash } = await storage.read('live', getProperties);
  return vendorHash !== undefined && vendorHash !== hashVendorNumber(vendorNumber);
}

async function applyMode(services, mode) {
  const { mode: previousMode } = await loadSettings(services);
  if (mode === previousMode) return;
  await openReports(services.storage, mode);
  await saveSettings(services, { mode, scope: ACCOUNT_SCOPE });
  if (previousMode === 'demo') await services.storage.deleteDatabase('demo');
}

export function switchMode(services, mode) {
  return services.syncLock.runExclusive(async () => {
    await applyMode(services, mode);
    await publishSnapshots(services);
  });
}

/** Stores a tested credential and enters live mode. Another vendor's history is deleted. */
export function connectAccount(services, credential) {
  const { keychain, storage, syncLock } = services;
  return syncLock.runExclusive(async () => {
    if (await isOtherVendor(services, credential.vendorNumber)) {
      // In this order, a crash at any step leaves no key beside another vendor's database.
      await keychain.deleteCredential();
      await storage.deleteDatabase('live');
      await saveSettings(services, { scope: ACCOUNT_SCOPE, lastBackgroundRunAt: 0 });
    }
    const vendorHash = hashVendorNumber(credential.vendorNumber);
    await storage.write('live', (connection) => saveProperties(connection, { vendorHash }));
    await keychain.saveCredential({ ...credential, createdAt: new Date().toISOString() });
    await applyMode(services, 'live');
    await publishSnapshots(services);
  });
}

/** Deletes the credential and all reports, snapshots and reminders. Widget styles are kept. */
export function disconnectAccount(services) {
  const { keychain, reminders, storage, syncLock } = services;
  return syncLock.runExclusive(async () => {
    await keychain.deleteCredential();
    await reminders.cancel();
    await storage.deleteDatabase('live');
    await storage.deleteDatabase('demo');
    await saveSettings(services, {
      mode: null,
      scope: ACCOUNT_SCOPE,
      isReminderOn: false,
      lastBackgroundRunAt: 0,
    });
    await publishSnapshots(services);
  });
}
