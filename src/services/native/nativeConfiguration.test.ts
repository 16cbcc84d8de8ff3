import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface NativeConfiguration {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: { manifest: AndroidManifest; gradleProperties: unknown[] };
}

let appConfig: ExpoConfig;
let ios: NativeConfiguration['ios'];
let android: NativeConfiguration['android'];

/** Introspection runs every config plugin without writing files, and needs no platform SDK. */
function introspectConfig(environment?: Partial<NodeJS.ProcessEnv>): ExpoConfig {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      stdio: 'pipe',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    },
  );
  return JSON.parse(output);
}

beforeAll(() => {
  appConfig = introspectConfig();
  ({ ios, android } = appConfig._internal?.modResults);
});

test('both platforms have the same application ID', () => {
  expect(appConfig).toMatchObject({
    ios: { bundleIdentifier: 'com.shopbell.app' },
    android: { package: 'com.shopbell.app' },
  });
});

test('every icon exists', () => {
  const iconPaths = [appConfig.icon, ...Object.values(appConfig.android?.adaptiveIcon ?? {})];

  expect(iconPaths.map((path) => existsSync(path ?? ''))).toEqual([true, true, true, true]);
});

test('a production build with an HTTP address fails', () => {
  expect(() =>
    introspectConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'http://api.example.com' }),
  ).toThrow('a production build needs an https:// address');
});

describe('iOS', () => {
  test('only calls run in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['voip', 'audio']);
  });

  test('the app is entitled to pushes and Sign in with Apple', () => {
    expect(Object.keys(ios.entitlements).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.applesignin',
    ]);
  });

  test('Square and Google can reopen the app', () => {
    expect(ios.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toEqual(
      expect.arrayContaining(['shopbell', 'com.shopbell.app']),
    );
  });

  test('each permission prompt names its purpose', () => {
    const prompts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('Description'));

    expect(Object.fromEntries(prompts)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('pictures'),
      NSContactsUsageDescription: expect.stringContaining('import'),
      NSMicrophoneUsageDescription: expect.stringContaining('calls'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('pictures'),
      // expo-dev-launcher removes this one from a release build.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('the system stops ringing when the server does', () => {
    expect(ios.infoPlist.ExpoCallKitTelecomIncomingCallTimeout).toBe(25);
  });
});

describe('Android', () => {
  test('the app’s manifest requests only permissions that it uses', () => {
    const permissionNames = android.manifest.manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissionNames?.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'READ_CONTACTS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      // expo-image-picker needs it for the camera before Android 10.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('a decline without JavaScript goes to the receiver of modules/call-decline', () => {
    expect(android.manifest.manifest.application?.[0]?.receiver).toMatchObject([
      { $: { 'android:name': 'com.shopbell.calldecline.CallEventReceiver' } },
    ]);
  });

  test('the minimum SDK supports Telecom', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });
});
