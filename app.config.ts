import type { ExpoConfig } from 'expo/config';

const NAVY = '#081420';

const appConfig: ExpoConfig = {
  name: 'Dockward',
  slug: 'dockward',
  scheme: 'dockward',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/brand/icon.png',
  locales: { es: './src/i18n/es/system.json' },
  ios: {
    bundleIdentifier: 'app.dockward',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: 'app.dockward',
    // A backup would copy the install's secret to another phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: NAVY,
      foregroundImage: './assets/brand/adaptive.png',
      monochromeImage: './assets/brand/monochrome.png',
    },
    permissions: ['SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    ['expo-splash-screen', { image: './assets/brand/splash.png', imageWidth: 180, backgroundColor: NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Dockward uses your location to work out how long you need to reach the terminal.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/brand/notification.png', color: '#0a62ae' }],
    'expo-background-task',
    '@maplibre/maplibre-react-native',
  ],
};

export default function createConfig(): ExpoConfig {
  const apiUrl = process.env.DOCKWARD_API_URL?.trim().replace(/\/+$/, '') ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error('Set DOCKWARD_API_URL to the https:// address of your Dockward server. Phones refuse plain http.');
  }
  return { ...appConfig, extra: { apiUrl, privacyUrl: process.env.DOCKWARD_PRIVACY_URL?.trim() } };
}
