import { createCrypto } from '../app/polyfills/createCrypto';

// A browser has its own Web Crypto. Replacing it runs the phone's signing code in development too.
Object.defineProperty(globalThis.crypto, 'subtle', { value: createCrypto().subtle });
