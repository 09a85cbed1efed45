import { parseSettings } from '../domain/settings';

import { getProperties, saveProperties } from './database/properties';

export async function loadSettings({ storage, locale }) {
  return parseSettings(await storage.read('settings', getProperties), locale.getCurrency());
}

export function saveSettings({ storage }, changes) {
  return storage.write('settings', (connection) => saveProperties(connection, changes));
}
