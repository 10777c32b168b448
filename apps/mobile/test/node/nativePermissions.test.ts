// Reads the Info.plist and AndroidManifest.xml that Expo generates from app.config.ts.
import { execFileSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';
import { binOf, mobileDir } from '../../../../scripts/support/run';

let generated: any;

beforeAll(() => {
  const command = [binOf('expo'), 'config', '--type', 'introspect', '--json'];
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const config = execFileSync(process.execPath, command, { cwd: mobileDir, env, encoding: 'utf8' });
  generated = JSON.parse(config)._internal.modResults;
});

test('iOS may ask for location only while the app is in use, and says why', () => {
  const { infoPlist } = generated.ios;
  expect(Object.keys(infoPlist).filter((key) => key.startsWith('NSLocation'))).toEqual([
    'NSLocationWhenInUseUsageDescription',
  ]);
  expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain('when you check in');
  expect(infoPlist.UIBackgroundModes ?? []).not.toContain('location');
});

test('Android may ask for location only in the foreground, whatever a library declares', () => {
  const location = generated.android.manifest.manifest['uses-permission']
    .map(({ $ }: any) => [$['android:name'], $['tools:node'] ?? 'declare'])
    .filter(([name]: string[]) => /LOCATION|FOREGROUND_SERVICE/.test(name));
  expect(Object.fromEntries(location)).toEqual({
    'android.permission.ACCESS_COARSE_LOCATION': 'declare',
    'android.permission.ACCESS_FINE_LOCATION': 'declare',
    'android.permission.ACCESS_BACKGROUND_LOCATION': 'remove',
  });
});
