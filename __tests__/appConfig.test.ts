import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

function runJson(tool: string, args: string[], env: object = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(tool), ...args, '--json'],
    {
      cwd: join(__dirname, '..'),
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        SENTRY_AUTH_TOKEN: '',
        ...env,
      },
    },
  );
  return JSON.parse(output);
}

const generated = runJson('expo/bin/cli', ['config', '--type', 'introspect']);
const { ios, android } = generated._internal.modResults;
const { manifest } = android.manifest;

test('iOS asks for the camera and Face ID alone, holds no entitlement and shares no files', () => {
  const keys = Object.keys(ios.infoPlist);
  expect(keys.filter(key => key.endsWith('UsageDescription')).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
  ]);
  expect(ios.infoPlist.NSFaceIDUsageDescription).toMatch(/progress photos/);
  expect(ios.entitlements).toEqual({});
  expect(
    keys.filter(key =>
      /FileSharing|DocumentsInPlace|BackgroundModes/.test(key),
    ),
  ).toEqual([]);
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
    false,
  );
});

test('Android asks for the camera, the internet, the lock and vibration, and blocks nothing that reminders need', () => {
  const permissions = (removed: boolean) =>
    (manifest['uses-permission'] as { $: Record<string, string> }[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();
  expect(permissions(false)).toEqual([
    'CAMERA',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  expect(permissions(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android backups are off, and transfers follow the secure store’s rules', () => {
  expect(manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
  });
});

test('iOS uses scenes, without which a build from the iOS 27 SDK stops at launch', () => {
  expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
});

test('Android gives AsyncStorage 64 MB, and does not restart for a new locale', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '64',
  });
  expect(
    manifest.application[0].activity[0].$['android:configChanges'],
  ).toContain('locale');
});

const [appleLinks, androidLinks] = ['apple', 'android'].map(platform =>
  runJson('expo/bin/autolinking', ['resolve', '--platform', platform]),
);

test('both builds link the privacy module, the face detector and the lock', () => {
  for (const { modules } of [appleLinks, androidLinks]) {
    expect(
      modules.map(({ packageName }: { packageName: string }) => packageName),
    ).toEqual(
      expect.arrayContaining([
        'photo-privacy',
        '@infinitered/react-native-mlkit-face-detection',
        'expo-local-authentication',
      ]),
    );
  }
});

test('Android builds the camera from source, which is what leaves its barcode libraries out', () => {
  expect(androidLinks.configuration.buildFromSource).toEqual(['expo-camera']);
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'expo.camera.barcode-scanner-enabled',
    value: 'false',
  });
});

test('the app and the package have one version', () => {
  expect(generated.version).toBe(require('../package.json').version);
});

test('Sentry’s build plugin comes only with a token', () => {
  const plugin = '@sentry/react-native/expo';
  expect(generated.plugins).not.toContain(plugin);
  expect(
    runJson('expo/bin/cli', ['config'], { SENTRY_AUTH_TOKEN: 'token' }).plugins,
  ).toContain(plugin);
});
