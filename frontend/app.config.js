const TEAL = '#007A89';
const APP_ID = process.env.APP_ID ?? 'app.twinlatch';

export default {
  name: 'Twinlatch',
  slug: 'twinlatch',
  description: 'Ward medicines, accounted for',
  version: '1.0.0',
  scheme: 'twinlatch',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // A browser prefers the second address. With neither, it calls the server that the page came from.
  extra: { apiUrl: process.env.API_URL, webApiUrl: process.env.WEB_API_URL },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    // iOS asks before an app contacts a server on the phone's own subnet.
    infoPlist: { NSLocalNetworkUsageDescription: "Twinlatch connects to your hospital's server." },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: TEAL,
    },
    allowBackup: false,
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { favicon: './assets/favicon.png', output: 'single', themeColor: TEAL },
  plugins: [
    [
      'expo-camera',
      {
        cameraPermission:
          'Twinlatch uses the camera to scan wristbands, packs and labels, and to photograph discrepancies.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: TEAL }],
    'expo-localization',
    'expo-web-browser',
  ],
};
