import type { ExpoConfig } from 'expo/config';

const FELT = '#205B4C';

const config: ExpoConfig = {
  name: 'Billiard Club',
  slug: 'billiard-club',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.billiardclub.counter',
    supportsTablet: true,
    infoPlist: {
      NSBluetoothAlwaysUsageDescription: 'The app sends receipts to your Bluetooth printer.',
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: "The app talks to your club's server on this network.",
    },
  },
  android: {
    package: 'app.billiardclub.counter',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: FELT },
    // The sign-in token and unsent sales must not be restored onto another phone.
    allowBackup: false,
    permissions: ['android.permission.BLUETOOTH_CONNECT'],
    blockedPermissions: [
      // Only printers already paired with the phone are listed, which needs no location.
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', themeColor: FELT },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: FELT },
    ],
    // A hall's own server has no certificate. The app refuses plain http beyond the local network.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-image-picker',
      {
        photosPermission: "Choose a photo for a member's profile.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  extra: { apiUrl: process.env.API_URL ?? '' },
};

export default config;
