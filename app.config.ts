import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const page = '#DDD1C3';
const brand = '#6B3F22';
const appId = 'app.schoolcheck';

const config: ExpoConfig = {
  name: 'School Check',
  slug: 'school-check',
  version,
  scheme: 'schoolcheck',
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  locales: { ko: './assets/locales/ko.json', en: './assets/locales/en.json' },
  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: appId,
    // A restored backup would put one student's queued checks on another phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: brand },
    blockedPermissions: [
      'RECORD_AUDIO',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', lang: 'ko', favicon: './assets/favicon.png', themeColor: page },
  experiments: { baseUrl: '/app' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 120, backgroundColor: page },
    ],
    [
      'expo-font',
      {
        fonts: ['./assets/fonts/Pretendard-Regular.otf', './assets/fonts/Pretendard-SemiBold.otf'],
      },
    ],
    ['expo-localization', { supportedLocales: ['ko', 'en'] }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera is used only to scan your school’s QR code.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: brand }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
  ],
  // Phones need the server's address. The web build talks to the server that served it.
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
};

export default config;
