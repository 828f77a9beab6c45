import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './keyValueStorage';

// A phone runs one copy of the app, so nothing can take its storage over.
export function openDeviceStorage(): DeviceStorage {
  return { ...AsyncStorage, onTakenOver: () => () => {}, takeBack: () => {} };
}
