import type { SecretStorage } from './tokenVault';

// A browser has no keychain.
export function openDeviceSecrets(storage: SecretStorage): SecretStorage {
  return storage;
}
