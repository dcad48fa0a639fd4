import type { ExpoConfig } from 'expo/config';

const appId = 'org.tasmee.teacher';
const version = '0.2.0';

/** The stores want a greater number with each upload: 1.2.3 gives 1020300, and a second upload of it names its own. */
const buildNumber = Number(
  process.env.TASMEE_BUILD_NUMBER ?? version.split('.').reduce((number, part) => (number + Number(part)) * 100, 0),
);

/** Xcode and Gradle read this file again as they build, without the shell's variables, so a release checks here. */
function serverAddress(): string | undefined {
  const { TASMEE_API_URL: address, TASMEE_WEB_BUILD, NODE_ENV } = process.env;
  // The web app talks to the server that serves it.
  if (TASMEE_WEB_BUILD) return undefined;
  const isReachable = /^https:\/\/(?!(localhost|127\.[\d.]+|0\.0\.0\.0|\[::1\])([:/]|$))\S+$/i.test(address ?? '');
  if (NODE_ENV === 'production' && !isReachable) {
    throw new Error(
      `A release needs the https address of a server that phones can reach, and has ${address || 'none'}. ` +
        'Put TASMEE_API_URL=https://… in apps/teacher/.env.',
    );
  }
  return address;
}

const config: ExpoConfig = {
  name: 'Tasmee',
  slug: 'tasmee',
  version,
  scheme: 'tasmee',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: appId, buildNumber: String(buildNumber), supportsTablet: true },
  android: {
    package: appId,
    versionCode: buildNumber,
    // Expo's template asks for these, and the app uses none.
    blockedPermissions: ['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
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
    // Only the permission is used, so there is no push entitlement.
    ['expo-notifications', { enableRemoteNotifications: false }],
    'expo-font',
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
  experiments: { typedRoutes: true, reactCompiler: true, baseUrl: '/app' },
  extra: { apiUrl: serverAddress() },
};

export default config;
