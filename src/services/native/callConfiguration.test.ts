import { execFileSync } from 'node:child_process';

import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

interface NativeConfiguration {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: { manifest: AndroidManifest; gradleProperties: unknown[] };
}

let configuration: NativeConfiguration;

// Introspection runs every config plugin without writing files, and needs no platform SDK.
beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  configuration = JSON.parse(output)._internal.modResults;
});

describe('iOS', () => {
  test('calls continue in the background', () => {
    expect(configuration.ios.infoPlist.UIBackgroundModes).toEqual(
      expect.arrayContaining(['audio', 'voip']),
    );
  });

  test('the app is entitled to receive pushes', () => {
    expect(configuration.ios.entitlements).toHaveProperty('aps-environment');
  });

  test('the microphone prompt mentions calls', () => {
    expect(configuration.ios.infoPlist.NSMicrophoneUsageDescription).toContain('calls');
  });

  test('the system stops ringing when the server does', () => {
    expect(configuration.ios.infoPlist.ExpoCallKitTelecomIncomingCallTimeout).toBe(25);
  });
});

describe('Android', () => {
  test.each(['RECORD_AUDIO', 'MODIFY_AUDIO_SETTINGS'])('the manifest requests %s', (name) => {
    expect(configuration.android.manifest.manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}` },
    });
  });

  test('the minimum SDK supports Telecom', () => {
    expect(configuration.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'android.minSdkVersion',
      value: '26',
    });
  });
});
