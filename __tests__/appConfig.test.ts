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

test('iOS asks for the camera alone, holds no entitlement and shares no files', () => {
  const keys = Object.keys(ios.infoPlist);
  expect(keys.filter(key => key.endsWith('UsageDescription'))).toEqual([
    'NSCameraUsageDescription',
  ]);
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

test('Android asks for the camera, the internet and vibration, and blocks nothing that reminders need', () => {
  const permissions = (removed: boolean) =>
    (manifest['uses-permission'] as { $: Record<string, string> }[])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name']!.replace('android.permission.', ''))
      .sort();
  expect(permissions(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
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

test.each(['apple', 'android'])(
  'a build for %s links the privacy module and the face detector',
  platform => {
    const { modules } = runJson('expo/bin/autolinking', [
      'resolve',
      '--platform',
      platform,
    ]);
    expect(
      modules.map(({ packageName }: { packageName: string }) => packageName),
    ).toEqual(
      expect.arrayContaining([
        'photo-privacy',
        '@infinitered/react-native-mlkit-face-detection',
      ]),
    );
  },
);

test('Sentry’s build plugin comes only with a token', () => {
  const plugin = '@sentry/react-native/expo';
  expect(generated.plugins).not.toContain(plugin);
  expect(
    runJson('expo/bin/cli', ['config'], { SENTRY_AUTH_TOKEN: 'token' }).plugins,
  ).toContain(plugin);
});
