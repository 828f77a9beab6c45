import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import { createCaller } from './api/caller';
import { deviceServerAddress, deviceTransport } from './api/deviceTransport';
import { createServerApi } from './api/serverApi';
import { deviceCamera } from './camera/deviceCamera';
import { deviceClock, type Clock } from './clock';
import { startCrashReports } from './crashReports/crashReports';
import { openDeviceStorage } from './deviceStorage';
import { onBackground, onForeground } from './foreground';
import { playHaptic } from './haptics';
import type { DeviceStorage } from './keyValueStorage';
import { deviceLock } from './lock/deviceLock';
import { openNetwork } from './network';
import { deviceCaptures } from './photos/deviceCaptures';
import { openPhotoFiles } from './photos/devicePhotoFiles';
import { createFaceCheck } from './photos/faceCheck';
import { loadFaceDetector } from './photos/faceDetector';
import { deviceRegion } from './region';
import { openDeviceNotifier } from './reminders/deviceNotifier';
import { createReminderService } from './reminders/reminderService';
import type { Services } from './services';
import { openDeviceSecrets } from './tokens/deviceSecrets';
import { createTokenVault } from './tokens/tokenVault';

export function openDeviceServices(
  clock: Clock = deviceClock,
  storage: DeviceStorage = openDeviceStorage(),
): Services {
  const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
  const reportError = dsn ? startCrashReports(dsn) : () => {};

  const tokens = createTokenVault(openDeviceSecrets(storage));
  const send = createCaller({
    transport: deviceTransport,
    address: deviceServerAddress,
    reportError,
  });

  return {
    clock,
    newId: () => randomUUID(),
    hash: text => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    storage,
    tokens,
    network: openNetwork(),
    server: createServerApi(send, tokens),
    reminders: createReminderService(openDeviceNotifier(), storage, clock),
    onForeground,
    onBackground,
    playHaptic: feel => playHaptic(feel),
    region: deviceRegion,
    camera: deviceCamera,
    captures: deviceCaptures,
    faceCheck: createFaceCheck(() => loadFaceDetector()),
    lock: deviceLock,
    photoFilesOf: openPhotoFiles,
    reportError,
  };
}
