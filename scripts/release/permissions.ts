import assert from 'node:assert/strict';

import { runExpo } from '../../dev/expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
];
/** The local network key belongs to the dev client, which strips it from every non-Debug build. */
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription'];

interface NativeConfig {
  android: { manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } } };
  ios: { infoPlist: Record<string, unknown> };
}

/** Asserts that `expo prebuild` would request exactly the permissions that the app uses. */
export function checkPermissions(env: Record<string, string>): void {
  const config: { _internal: { modResults: NativeConfig } } = JSON.parse(
    runExpo(['config', '--type', 'introspect', '--json'], env),
  );
  const { android, ios } = config._internal.modResults;

  const androidPermissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));
  assert.deepEqual(androidPermissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const iosUsageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(iosUsageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  console.log(`Permissions: ${[...androidPermissions, ...iosUsageKeys].join(', ')}`);
}
