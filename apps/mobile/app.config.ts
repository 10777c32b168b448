import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#2563EB';
const APP_ID = 'com.wholesaleparts.crm';

const config: ExpoConfig = {
  name: 'Wholesale Parts CRM',
  slug: 'wholesale-parts-crm',
  scheme: 'partscrm',
  version: '0.2.1',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // Tokens are kept in AsyncStorage, which a backup would copy off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_BLUE },
    // Without it, Android may deliver a visit's reminder after the visit.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png', themeColor: BRAND_BLUE },
  experiments: { reactCompiler: true },
  plugins: [
    'expo-router',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/logo.png', imageWidth: 120, backgroundColor: BRAND_BLUE },
    ],
    ['expo-notifications', { icon: './assets/logo.png', color: BRAND_BLUE }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location is recorded once, when you check in, to show how far you are from the shop.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera takes photos of wrong or damaged parts for an issue.',
        photosPermission: 'Photos that you choose are attached to an issue or a campaign.',
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
