import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import type { SecretStorage } from './tokenVault';

export function openDeviceSecrets(_storage: SecretStorage): SecretStorage {
  return {
    getItem: key => getItemAsync(key),
    // The default cannot be read while the phone is locked, and is copied into backups.
    setItem: (key, value) =>
      setItemAsync(key, value, {
        keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    removeItem: key => deleteItemAsync(key),
  };
}
