import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { dependencies } from '../../package.json';
import { darkColors, lightColors } from '../../src/design/colors';

interface NativeSettings {
  ios: { infoPlist: InfoPlist; entitlements: object };
  android: { manifest: AndroidManifest };
}

const PRODUCTION_ENVIRONMENT = {
  APP_VARIANT: 'production',
  API_URL: 'https://api.example.com/',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  BUILD_NUMBER: '7',
};

function loadConfig(overrides: Partial<typeof PRODUCTION_ENVIRONMENT> = {}): ExpoConfig {
  jest.replaceProperty(process, 'env', { ...process.env, ...PRODUCTION_ENVIRONMENT, ...overrides });
  jest.resetModules();
  return jest.requireActual('../../app.config').default;
}

/** The permissions that Gradle merges in from a package's own manifest. */
function listPackagePermissions(packageName: string): string[] {
  const manifestPath = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(manifestPath)) return [];
  return readFileSync(manifestPath, 'utf8').match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [];
}

afterEach(() => jest.restoreAllMocks());

it.each([
  [{ API_URL: '' }, 'API_URL must be an https:// address'],
  [{ API_URL: 'http://api.example.com' }, 'API_URL must be an https:// address'],
  [{ API_URL: 'api.example.com' }, 'must be an origin'],
  [{ API_URL: 'https://example.com/api' }, 'must be an origin'],
  [{ GOOGLE_MAPS_IOS_API_KEY: '' }, 'GOOGLE_MAPS_IOS_API_KEY must be set'],
  [{ GOOGLE_MAPS_ANDROID_API_KEY: '' }, 'GOOGLE_MAPS_ANDROID_API_KEY must be set'],
  [{ APP_VARIANT: 'prod' }, 'APP_VARIANT (prod) must be one of'],
  [{ BUILD_NUMBER: '1.5' }, 'BUILD_NUMBER (1.5) must be a positive integer'],
])('rejects a production build with %j', (overrides, expectedMessage) => {
  expect(() => loadConfig(overrides)).toThrow(expectedMessage);
});

it('needs no settings for a development build', () => {
  const emptyEnvironment = Object.fromEntries(Object.keys(PRODUCTION_ENVIRONMENT).map((name) => [name, '']));
  expect(loadConfig(emptyEnvironment)).toMatchObject({ name: 'Samespot Dev', extra: { apiUrl: undefined } });
});

it('passes the API address to the app without a trailing slash', () => {
  expect(loadConfig().extra?.apiUrl).toBe('https://api.example.com');
});

it("uses the theme's colours for the icon and the splash screen", () => {
  const { android, plugins } = loadConfig();
  expect(android?.adaptiveIcon?.backgroundColor).toBe(lightColors.brand);
  expect(plugins?.find((plugin) => plugin[0] === 'expo-splash-screen')?.[1]).toMatchObject({
    backgroundColor: lightColors.background,
    dark: { backgroundColor: darkColors.background },
  });
});

describe('the generated native settings', () => {
  let settings: NativeSettings;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { encoding: 'utf8', env: { ...process.env, ...PRODUCTION_ENVIRONMENT, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1' } },
    );
    settings = JSON.parse(output)._internal.modResults;
  });

  it('give iOS a purpose for each permission in use, and for no other', () => {
    const purposes = Object.entries(settings.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(purposes)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Samespot adds/),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Samespot shows/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Samespot uses/),
      // A build phase of expo-dev-launcher removes this from release builds.
      NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
    });
  });

  it('request only the Android permissions in use', () => {
    const entries = settings.android.manifest.manifest['uses-permission']?.map(({ $ }) => $) ?? [];
    const permissions = new Set(Object.keys(dependencies).flatMap(listPackagePermissions));
    for (const entry of entries) {
      if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
      else permissions.add(entry['android:name']);
    }
    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  it("have the API host's links as the only iOS entitlement", () => {
    expect(settings.ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:api.example.com'],
    });
  });

  it("claim the API host's /link/ paths on Android", () => {
    const filters = settings.android.manifest.manifest.application?.[0]?.activity?.[0]?.['intent-filter'];
    expect(filters?.find(({ $ }) => $?.['android:autoVerify'])?.data).toEqual([
      { $: { 'android:scheme': 'https', 'android:host': 'api.example.com', 'android:pathPrefix': '/link/' } },
    ]);
  });

  it('give each platform its Maps key', () => {
    expect(settings.ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(settings.android.manifest.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
  });
});
