import { Platform } from 'react-native';
import { checkedServerAddress } from './serverAddress';

/** The web build is served by its own server, unless it was built for another. */
export function deviceServerAddress(): string {
  const ownOrigin = Platform.OS === 'web' ? window.location.origin : undefined;
  return checkedServerAddress(
    process.env.EXPO_PUBLIC_API_URL || ownOrigin,
    !__DEV__,
  );
}
