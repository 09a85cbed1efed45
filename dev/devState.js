// What the dev panel sets and the stand-ins store. It lives in localStorage, which expo-sqlite
// provides on a phone, so that it survives a reload and the end-to-end tests can read it.
import 'expo-sqlite/localStorage/install';

import { useSyncExternalStore } from 'react';

import { createEmitter } from './createEmitter';

const STORAGE_KEY = 'takings-dev';

const DEFAULTS = {
  credential: null,
  snapshotsJson: '[]',
  reminderTime: null,
  failure: null,
  isOffline: false,
  isNotificationDenied: false,
  hasExtremeValues: false,
  fontScale: 1,
  latencyMs: 60,
};

const changes = createEmitter();
let state = { ...DEFAULTS, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };

export const subscribeToDevState = changes.subscribe;

export function getDevState() {
  return state;
}

export function setDevState(values) {
  state = { ...state, ...values };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  changes.emit(state);
}

export function useDevState(name) {
  return useSyncExternalStore(subscribeToDevState, () => state[name]);
}
