import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { DeviceStorage } from './keyValueStorage';
import { splitLongValues } from './longValues';

// A phone runs one copy of the app, so nothing can take its storage over.
export function openDeviceStorage(): DeviceStorage {
  const storage =
    Platform.OS === 'android' ? splitLongValues(AsyncStorage) : AsyncStorage;
  return { ...storage, onTakenOver: () => () => {}, takeBack: () => {} };
}
