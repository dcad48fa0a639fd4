import type { ExpoConfig } from 'expo/config';

const appId = 'org.tasmee.teacher';

const config: ExpoConfig = {
  name: 'Tasmee',
  slug: 'tasmee',
  version: '0.1.0',
  scheme: 'tasmee',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: appId, supportsTablet: true },
  android: {
    package: appId,
    // Children's records and the sign-in tokens stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/images/adaptive-icon.png', backgroundColor: '#211C17' },
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  plugins: [
    // The screens are small, and a chunk for each would put a wait in the start and in first taps.
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 96,
        backgroundColor: '#FDFBF7',
        dark: { backgroundColor: '#17130F' },
      },
    ],
    'expo-font',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
  extra: { apiUrl: process.env.TASMEE_API_URL },
};

export default config;
