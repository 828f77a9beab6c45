import type { ExpoConfig } from 'expo/config';

const BLACK = '#000000';
const LIME = '#9DEC2C';

const appId = process.env.APP_ID || 'app.daykeep';
const projectId = process.env.EAS_PROJECT_ID;

const androidPermissions = (...names: string[]): string[] =>
  names.map(name => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Daykeep',
  slug: 'daykeep',
  version: '1.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BLACK,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: true,
      },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptiveIcon.png',
      monochromeImage: './assets/adaptiveIcon.png',
      backgroundColor: BLACK,
    },
    permissions: androidPermissions('CAMERA', 'INTERNET', 'VIBRATE'),
    blockedPermissions: androidPermissions(
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ),
  },
  web: { favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission:
          'Daykeep uses the camera for your daily progress photo, framed from the neck down.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    // Its Android backup rules also keep photos out of phone-to-phone transfer.
    [
      'expo-secure-store',
      {
        faceIDPermission:
          'Daykeep uses Face ID to unlock your progress photos.',
      },
    ],
    // An app built with the iOS 27 SDK stops at launch unless it uses scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Without it, Android restarts the screen when the phone's language or region changes.
    'expo-localization',
    './plugins/withLargerStorage',
    './plugins/withoutPush',
    [
      'expo-notifications',
      { icon: './assets/notificationIcon.png', color: LIME },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/adaptiveIcon.png',
        imageWidth: 220,
        backgroundColor: BLACK,
      },
    ],
    // It uploads source maps, and fails a release build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
  ...(projectId && { extra: { eas: { projectId } } }),
};

export default config;
