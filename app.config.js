const { version } = require('./package.json');

const APP_ID = 'app.yaulok';
const BRAND_COLOR = '#0B6B45';
const NOTIFICATION_ICON = './assets/notification-icon.png';

// The system shows these texts outside the app, so they cannot come from src/locales.
const SYSTEM_TEXTS = {
  en: {
    name: 'Yau Lok',
    locationPurpose:
      'Yau Lok uses your location to alert you before your stop and to find nearby stops. It never leaves your phone.',
    motionPurpose: 'Yau Lok does not read your motion or fitness activity.',
  },
  'zh-Hant': {
    name: '有落',
    locationPurpose:
      '「有落」會使用你的位置，在到站前提示你落車，並尋找附近的車站。位置資料不會離開你的手機。',
    motionPurpose: '「有落」不會讀取你的運動與健身資料。',
  },
};

const FIGTREE_FONTS = [
  { weight: 400, path: '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf' },
  { weight: 600, path: '@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf' },
  { weight: 700, path: '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf' },
].map(({ weight, path }) => ({ weight, path: `./node_modules/${path}` }));

// Expo's template and the libraries' manifests declare these.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
];

function createNativeLocale({ name, locationPurpose, motionPurpose }) {
  return {
    ios: {
      CFBundleDisplayName: name,
      NSLocationWhenInUseUsageDescription: locationPurpose,
      NSMotionUsageDescription: motionPurpose,
    },
    android: { app_name: name },
  };
}

// Expo CLI sets NODE_ENV to "production" when it builds a release bundle.
function validateApiUrl({ NODE_ENV, EXPO_PUBLIC_API_URL = '' }) {
  if (NODE_ENV !== 'production' || URL.parse(EXPO_PUBLIC_API_URL)?.protocol === 'https:') return;
  throw new Error(
    `A release build requires EXPO_PUBLIC_API_URL to be the API's https address, not "${EXPO_PUBLIC_API_URL}".`
  );
}

const BASE_CONFIG = {
  name: SYSTEM_TEXTS.en.name,
  slug: 'yau-lok',
  version,
  scheme: 'yaulok',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {
    en: createNativeLocale(SYSTEM_TEXTS.en),
    'zh-Hant': createNativeLocale(SYSTEM_TEXTS['zh-Hant']),
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // The audio mode lets a trip's announcements play with the screen locked.
    infoPlist: { CFBundleAllowMixedLocalizations: true, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    './plugins/withoutUnusedCapabilities',
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-font',
      {
        ios: { fonts: FIGTREE_FONTS.map(({ path }) => path) },
        android: { fonts: [{ fontFamily: 'Figtree', fontDefinitions: FIGTREE_FONTS }] },
      },
    ],
    'expo-localization',
    [
      'expo-location',
      {
        locationWhenInUsePermission: SYSTEM_TEXTS.en.locationPurpose,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // expo-location links Core Motion, so App Store Connect rejects a build without this text.
        motionUsagePermission: SYSTEM_TEXTS.en.motionPurpose,
        // These two keep a started trip running on foreground permission with the screen locked.
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: '#F6F5F0',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#101613' },
      },
    ],
  ],
};

// Expo CLI can load this file before it sets NODE_ENV and reads .env, so a function reads them.
module.exports = function createConfig() {
  validateApiUrl(process.env);
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...BASE_CONFIG,
    extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
    plugins: [...BASE_CONFIG.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
  };
};
