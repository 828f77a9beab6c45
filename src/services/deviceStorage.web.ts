import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from './keyValueStorage';

const OWNER_KEY = 'daykeep/tab';

/**
 * Each tab holds records in memory, so two would overwrite each other. The tab
 * opened last owns the storage, and every write checks that first: a sleeping
 * tab can fire a timer before it hears that it was replaced.
 */
export function openDeviceStorage(): DeviceStorage {
  const tab = Math.random().toFixed(12);
  // Claimed with the first read, so that a browser that refuses shows as a failed load.
  let claimed: Promise<void> | undefined;
  const claim = (): Promise<void> =>
    (claimed ??= AsyncStorage.setItem(OWNER_KEY, tab));
  const isOwner = (): boolean => localStorage.getItem(OWNER_KEY) === tab;
  const asOwner = async (write: () => Promise<void>): Promise<void> => {
    if (!claimed) await claim();
    if (!isOwner()) throw new Error('Another tab has taken the storage over.');
    return write();
  };

  return {
    getItem: key => claim().then(() => AsyncStorage.getItem(key)),
    getAllKeys: () => claim().then(() => AsyncStorage.getAllKeys()),
    setItem: (key, value) => asOwner(() => AsyncStorage.setItem(key, value)),
    removeItem: key => asOwner(() => AsyncStorage.removeItem(key)),
    onTakenOver: listener => {
      const check = (): void => {
        if (claimed && !isOwner()) listener();
      };
      window.addEventListener('storage', check);
      return () => window.removeEventListener('storage', check);
    },
    takeBack: () => window.location.reload(),
  };
}
