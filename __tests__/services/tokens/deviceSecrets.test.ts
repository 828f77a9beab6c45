import { setItemAsync } from 'expo-secure-store';
import { createMemoryStorage } from '../../../src/services/local/memoryStorage';
import { openDeviceSecrets } from '../../../src/services/tokens/deviceSecrets';
import { createTokenVault } from '../../../src/services/tokens/tokenVault';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device',
  setItemAsync: jest.fn(),
}));

test('on a phone, tokens go to the keychain alone, under a key that it allows', async () => {
  const ordinary = new Map<string, string>();
  const vault = createTokenVault(
    openDeviceSecrets(createMemoryStorage(ordinary)),
  );
  await vault.write('user', { accessToken: 'access', refreshToken: 'refresh' });
  expect(setItemAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^[\w.-]+$/),
    expect.stringContaining('refresh'),
    {
      keychainAccessible: 'after first unlock, this device',
    },
  );
  expect(ordinary.size).toBe(0);
});
