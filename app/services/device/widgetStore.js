import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';

// targets/widget/SnapshotStore.swift reads this key.
const SNAPSHOTS_KEY = 'snapshots';

export const widgetStore = {
  saveSnapshots(json) {
    new ExtensionStorage(Constants.expoConfig.extra.appGroup).set(SNAPSHOTS_KEY, json);
    ExtensionStorage.reloadWidget();
  },
};
