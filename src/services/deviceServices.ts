import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { createCaller } from './api/caller';
import { deviceServerAddress } from './api/deviceServerAddress';
import { deviceTransport } from './api/deviceTransport';
import { createServerApi } from './api/serverApi';
import { deviceClock } from './clock';
import { startCrashReports } from './crashReports/crashReports';
import { openDeviceStorage } from './deviceStorage';
import { onForeground } from './foreground';
import { playHaptic } from './haptics';
import { openNetwork } from './network';
import { openPhotoFiles } from './photos/devicePhotoFiles';
import { openDeviceNotifier } from './reminders/deviceNotifier';
import { createReminderService } from './reminders/reminderService';
import type { Services } from './services';
import { openDeviceSecrets } from './tokens/deviceSecrets';
import { createTokenVault } from './tokens/tokenVault';

export function openDeviceServices(): Services {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const reportError = dsn
    ? startCrashReports(dsn, () => import('./crashReports/sentry'))
    : () => {};
  const storage = openDeviceStorage();
  const tokens = createTokenVault(openDeviceSecrets(storage));
  const send = createCaller({
    transport: deviceTransport,
    address: deviceServerAddress,
    reportError,
  });

  return {
    clock: deviceClock,
    newId: () => randomUUID(),
    hash: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    storage,
    tokens,
    network: openNetwork(),
    server: createServerApi(send, tokens),
    reminders: createReminderService(
      openDeviceNotifier(),
      storage,
      deviceClock,
    ),
    onForeground,
    playHaptic: feel => playHaptic(feel),
    photoFilesOf: openPhotoFiles,
    reportError,
  };
}
