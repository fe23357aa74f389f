const STORE_BUILD_VARIABLES = ['EXPO_PUBLIC_MAPBOX_TOKEN', 'EXPO_PUBLIC_CONTENT_HOST_URL'];

const APPLICATION_ID = 'pl.steenke.guide';
const BACKGROUND_COLOR = '#101014';

const LOCATION_USAGE_EN =
  'Steenke shows where you are on the map, measures distances and confirms quest stops.';
const LOCATION_USAGE_PL =
  'Steenke pokazuje Twoje położenie na mapie, mierzy odległości i potwierdza przystanki w questach.';

function assertStoreBuildVariables(environment) {
  const missingNames = STORE_BUILD_VARIABLES.filter((name) => !environment[name]?.trim());
  if (environment.EAS_BUILD_PROFILE === 'production' && missingNames.length > 0) {
    throw new Error(
      `The production build requires ${missingNames.join(' and ')}; see .env.example.`,
    );
  }
}

const PLUGINS = [
  '@rnmapbox/maps',
  ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
  ['expo-localization', { supportedLocales: ['en', 'pl'] }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: LOCATION_USAGE_EN,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
  ],
];

export default function createAppConfig() {
  assertStoreBuildVariables(process.env);
  return {
    name: 'Steenke',
    slug: 'steenke',
    version: '1.1.0',
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_USAGE_EN } },
      pl: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_USAGE_PL } },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      // Records leave the phone only in the app's own backup file. The media pack would also exceed
      // the 25 MB limit of Android's backup, which then stops silently.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
        backgroundColor: '#1A73E8',
      },
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: PLUGINS,
  };
}
