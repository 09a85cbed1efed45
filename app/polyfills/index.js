import './intl';

import { getRandomValues } from 'expo-crypto';

import { createCrypto } from './createCrypto';

// Hermes has no `crypto` global. An engine that has one keeps it.
globalThis.crypto ??= createCrypto(getRandomValues);
