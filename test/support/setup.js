import '../../app/polyfills/intl';

import { getRandomValues } from 'node:crypto';

import { createCrypto } from '../../app/polyfills/createCrypto';

import { NOW } from './reportData';

// Tests sign tokens with the phone's polyfill, not with Node's Web Crypto.
Object.defineProperty(globalThis, 'crypto', {
  value: createCrypto((bytes) => getRandomValues(bytes)),
});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each test starts at NOW. Time then passes at its real speed unless the test advances it. The
// clock stays fake between tests, so that work left by one never starts a real timer.
beforeEach(() => {
  jest.useFakeTimers({
    now: NOW,
    advanceTimers: 1,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
