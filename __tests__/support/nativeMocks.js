jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Native views and modules that a whole app needs. Each loads only when a test reaches it.
jest.mock('expo-camera', () => require('./fakeCamera'));
jest.mock('expo-local-authentication', () => require('./fakeLock'));
jest.mock('expo-notifications', () => require('./fakeNotifications'));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@callstack/liquid-glass', () => ({
  isLiquidGlassSupported: require('react-native').Platform.OS === 'ios',
  LiquidGlassView: require('react-native').View,
}));

// Jest's React Native calls itself 1000.0.0, for which React Navigation takes a deprecated path.
const { Platform, ReactNativeVersion } = require('react-native');
Object.assign(Platform.constants.reactNativeVersion, {
  major: ReactNativeVersion.major,
  minor: ReactNativeVersion.minor,
});

// Jest lays nothing out, and FlashList draws only the rows that it can measure. Its own setup file is broken in 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
