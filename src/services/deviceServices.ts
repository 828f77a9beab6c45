import { randomUUID } from 'expo-crypto';
import { deviceClock } from './clock';
import { openDeviceStorage } from './deviceStorage';
import { onForeground } from './foreground';
import { playHaptic } from './haptics';
import { openNetwork } from './network';
import { openPhotoFiles } from './photos/devicePhotoFiles';
import type { Services } from './services';

export function openDeviceServices(): Services {
  return {
    clock: deviceClock,
    newId: randomUUID,
    storage: openDeviceStorage(),
    network: openNetwork(),
    onForeground,
    playHaptic,
    photoFilesOf: openPhotoFiles,
  };
}
