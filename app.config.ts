import type { ExpoConfig } from 'expo/config';

const appId = process.env.COLDWAKE_APP_ID || 'app.coldwake';
const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const ground = '#0A0A0B';

const config: ExpoConfig = {
  name: 'Coldwake',
  slug: 'coldwake',
  scheme: 'coldwake',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: ground,
  icon: './assets/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // A backup would copy the sign-in and the cached shipments to another device.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ground },
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: ground },
  extra: { hasAndroidMapKey: androidMapKey !== undefined },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 140, backgroundColor: ground }],
    ['expo-notifications', { icon: './assets/notification-icon.png', defaultChannel: 'alerts' }],
    ['react-native-maps', { androidGoogleMapsApiKey: androidMapKey }],
    [
      'expo-camera',
      {
        cameraPermission: 'Coldwake uses the camera to scan a tracker’s barcode.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Coldwake uses your location as a shipment’s origin when you ask it to.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
  ],
};

export default config;
