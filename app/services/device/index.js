import { fetch } from 'expo/fetch';
import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import * as sqlite from 'expo-sqlite';
import { Switch, useWindowDimensions } from 'react-native';

import { files } from './files';
import { keychain } from './keychain';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { reminders } from './reminders';
import { TimePicker } from './TimePicker';
import { widgetStore } from './widgetStore';

/** Everything that the app needs from the device. An entry point passes it to `createServices`. */
export const deviceServices = {
  fetch,
  sqlite,
  keychain,
  files,
  reminders,
  widgetStore,
  network,
  links,
  locale,
  Switch,
  TimePicker,
  createId: randomUUID,
  playSelectionHaptic: selectionAsync,
  useFontScale: () => useWindowDimensions().fontScale,
};
