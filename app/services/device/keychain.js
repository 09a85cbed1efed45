import * as SecureStore from 'expo-secure-store';

const ITEM_KEY = 'credential';
// Readable by a background task while the phone is locked. Never synced, or restored elsewhere.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain = {
  getCredential: async () => JSON.parse(await SecureStore.getItemAsync(ITEM_KEY, OPTIONS)),
  saveCredential: (credential) =>
    SecureStore.setItemAsync(ITEM_KEY, JSON.stringify(credential), OPTIONS),
  deleteCredential: () => SecureStore.deleteItemAsync(ITEM_KEY, OPTIONS),
};
