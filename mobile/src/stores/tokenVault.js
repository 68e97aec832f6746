import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Background work needs the tokens while the phone is locked; a backup must not carry them.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = {
  read: async () => JSON.parse(await SecureStore.getItemAsync(KEY, OPTIONS)),
  write: (session) => SecureStore.setItemAsync(KEY, JSON.stringify(session), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  // On a phone one copy of the app runs, so nothing else writes here.
  exclusively: (task) => task(),
  onOutsideChange: () => {},
};
