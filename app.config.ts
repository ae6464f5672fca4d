import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

const VARIANTS: Partial<Record<string, { name: string; applicationId: string; isRelease: boolean }>> = {
  development: { name: 'Samespot Dev', applicationId: 'app.samespot.dev', isRelease: false },
  staging: { name: 'Samespot Staging', applicationId: 'app.samespot.staging', isRelease: true },
  production: { name: 'Samespot', applicationId: 'app.samespot', isRelease: true },
};

/** Expo cannot import src/design from here. A test keeps these equal to its colours. */
const COLORS = { brand: '#DE1D55', lightBackground: '#FBFBFC', darkBackground: '#101113' };

const PERMISSION_PURPOSES = {
  location: 'Samespot shows places near you and checks you in at meetups. Other members never see where you are.',
  photos: 'Samespot uses the photos you choose for your profile and your events.',
  calendar: 'Samespot adds a meetup or an event to your calendar when you ask it to.',
};

/** Added by the template, a library or one of its Gradle dependencies, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // From NetInfo: the name and signal strength of a Wi-Fi network.
  'android.permission.ACCESS_WIFI_STATE',
  // From expo-secure-store: biometric prompts.
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // From expo-notifications: remote push, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function assertReleaseSettings(variantName: string, apiUrl: URL | undefined): void {
  if (apiUrl?.protocol !== 'https:') {
    throw new Error(`API_URL must be an https:// address when APP_VARIANT is ${variantName}`);
  }
  for (const name of ['GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY']) {
    if (!process.env[name]) throw new Error(`${name} must be set when APP_VARIANT is ${variantName}`);
  }
}

function readSettings() {
  const variantName = process.env.APP_VARIANT || 'development';
  const variant = VARIANTS[variantName];
  if (!variant) throw new Error(`APP_VARIANT (${variantName}) must be one of ${Object.keys(VARIANTS).join(', ')}`);

  const address = process.env.API_URL;
  if (address && !/^https?:\/\/[^/?#\s]+\/?$/.test(address)) {
    throw new Error(`API_URL (${address}) must be an origin, such as https://api.example.com`);
  }
  const apiUrl = address ? new URL(address) : undefined;
  if (variant.isRelease) assertReleaseSettings(variantName, apiUrl);

  const buildNumber = process.env.BUILD_NUMBER || '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error(`BUILD_NUMBER (${buildNumber}) must be a positive integer`);

  return { ...variant, apiUrl, buildNumber };
}

const PLUGINS: ExpoConfig['plugins'] = [
  // Leaves only the purpose string of iOS 16. Later versions open the calendar's editor without a permission.
  [
    'expo-calendar',
    {
      calendarPermission: PERMISSION_PURPOSES.calendar,
      remindersPermission: false,
      writeOnlyAccess: true,
      writeOnlyCalendarPermission: false,
    },
  ],
  ['expo-dev-client', { addGeneratedScheme: false }],
  [
    'expo-image-picker',
    { photosPermission: PERMISSION_PURPOSES.photos, cameraPermission: false, microphonePermission: false },
  ],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PERMISSION_PURPOSES.location,
      locationAlwaysPermission: false,
      locationAlwaysAndWhenInUsePermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-navigation-bar', { enforceContrast: false }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.brand }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 88,
      backgroundColor: COLORS.lightBackground,
      dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.darkBackground },
    },
  ],
  [
    'react-native-maps',
    {
      iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
    },
  ],
];

/** expo-notifications always adds the remote push entitlement, and the app's reminders are local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

const { name, applicationId, apiUrl, buildNumber } = readSettings();
const linkHost = apiUrl?.protocol === 'https:' ? apiUrl.hostname : undefined;

export default withoutPushEntitlement({
  name,
  slug: 'samespot',
  scheme: 'samespot',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: COLORS.brand,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: applicationId,
    versionCode: Number(buildNumber),
    // Cached chats and drafts stay on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: COLORS.brand,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/link/' },
          },
        ]
      : undefined,
  },
  plugins: PLUGINS,
  extra: { apiUrl: apiUrl?.origin },
});
