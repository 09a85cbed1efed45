import { Platform, useWindowDimensions } from 'react-native';

import { getReportCalendar } from '../app/domain/reportCalendar';
import { links } from '../app/services/device/links';

import { createFakeAppStoreConnect } from './appStoreConnect/createFakeAppStoreConnect';
import { createSampleVendors } from './appStoreConnect/createSampleVendors';
import { browserStandIns } from './browserStandIns';
import { createEmitter } from './createEmitter';
import { getDevState, setDevState, subscribeToDevState, useDevState } from './devState';

export const widgetTaps = createEmitter();
export const reminderTaps = createEmitter();

const { hasExtremeValues, latencyMs } = getDevState();

const fetchFake = createFakeAppStoreConnect({
  vendors: createSampleVendors(getReportCalendar(Date.now()).today, { hasExtremeValues }),
  latencyMs,
  getFailure({ path, reportDate }) {
    // The end-to-end tests read this log.
    (globalThis.takingsRequests ??= []).push(reportDate ?? path);
    return getDevState().isOffline ? 'offline' : getDevState().failure;
  },
});

const hasPermission = async () => !getDevState().isNotificationDenied;

export const standIns = {
  fetch: fetchFake,
  keychain: {
    getCredential: async () => getDevState().credential,
    saveCredential: async (credential) => setDevState({ credential }),
    deleteCredential: async () => setDevState({ credential: null }),
  },
  widgetStore: { saveSnapshots: (snapshotsJson) => setDevState({ snapshotsJson }) },
  reminders: {
    hasPermission,
    requestPermission: hasPermission,
    schedule: async (reminderTime) => setDevState({ reminderTime }),
    cancel: async () => setDevState({ reminderTime: null }),
    subscribeToTaps: reminderTaps.subscribe,
  },
  network: {
    subscribe(listener) {
      let { isOffline } = getDevState();
      listener(!isOffline);
      return subscribeToDevState((state) => {
        if (state.isOffline !== isOffline) listener(!state.isOffline);
        isOffline = state.isOffline;
      });
    },
  },
  links: {
    ...links,
    openSystemSettings: () => setDevState({ isNotificationDenied: false }),
    subscribe: widgetTaps.subscribe,
  },
  useFontScale: () => useWindowDimensions().fontScale * useDevState('fontScale'),
  ...(Platform.OS === 'web' && browserStandIns),
};
