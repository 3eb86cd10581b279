import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withDangerousMod, withRunOnce } from 'expo/config-plugins';
import { version } from './package.json';

type Plugins = NonNullable<ExpoConfig['plugins']>;

const DEFAULT_APP_ID = 'app.liftline.mobile';
const PRIMARY_COLOR = '#2563A8';
const SPLASH_COLOR = '#1F4F86';
const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Declared by the project template or by a library, for features that Liftline does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Launcher badge counts, from the ShortcutBadger dependency of expo-notifications.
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

// Google Maps on iOS needs static frameworks, and Firebase's Swift packages are dynamic.
const FIREBASE_PLUGINS: Plugins = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/** Treats an empty variable as unset. */
function readVariable(name: string): string | undefined {
  const variables: Record<string, string | undefined> = process.env;
  return variables[name]?.trim() || undefined;
}

function readApiUrl(): string | undefined {
  const apiUrl = readVariable('API_URL')?.replace(/\/$/, '');
  // Socket.IO would read a path as a namespace.
  if (apiUrl !== undefined && !/^https:\/\/[^/?#@\s]+$/.test(apiUrl)) {
    throw new Error(`API_URL must be an https address without a path, received ${apiUrl}`);
  }
  return apiUrl;
}

/** Fails `expo prebuild` for `platform` if the variable is unset. Bundling needs no variable. */
function requireVariable(config: ExpoConfig, platform: 'android' | 'ios', name: string): void {
  withDangerousMod(config, [
    platform,
    (modConfig) => {
      if (!readVariable(name)) {
        throw new Error(`${name} must be set to build for ${platform}; see docs/phone-builds.md`);
      }
      return modConfig;
    },
  ]);
}

function listPlugins(projectRoot: string, assetDirectory: string): Plugins {
  const soundDirectory = `${assetDirectory}/sounds`;
  const soundPaths = readdirSync(join(projectRoot, soundDirectory))
    .filter((fileName) => fileName.endsWith('.wav'))
    .map((fileName) => `${soundDirectory}/${fileName}`);

  return [
    '@react-native-vector-icons/ionicons',
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Liftline uses your location to set the pickup point, find nearby landing zones and hospitals, and share an aircraft’s position when you choose to.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: `${assetDirectory}/images/notification.png`,
        color: PRIMARY_COLOR,
        sounds: soundPaths,
      },
    ],
    // Its backup rules also keep the cache out of device transfers, which ignore allowBackup.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/images/splash.png`,
        imageWidth: 190,
        backgroundColor: SPLASH_COLOR,
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: readVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
        iosGoogleMapsApiKey: readVariable('GOOGLE_MAPS_IOS_API_KEY'),
      },
    ],
  ];
}

interface BaseConfigOptions {
  projectRoot: string;
  /** Relative to `projectRoot`. */
  assetDirectory: string;
  appIdSuffix?: string;
}

/** Returns what the release and the development build have in common. */
export function createBaseConfig({
  projectRoot,
  assetDirectory,
  appIdSuffix = '',
}: BaseConfigOptions): ExpoConfig {
  const appId = (readVariable('APP_ID') ?? DEFAULT_APP_ID) + appIdSuffix;
  const buildNumber = readVariable('BUILD_NUMBER') ?? '1';
  if (!/^[1-9]\d*$/.test(buildNumber)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, received ${buildNumber}`);
  }

  const config: ExpoConfig = {
    name: 'Liftline',
    slug: 'liftline',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    platforms: ['ios', 'android'],
    primaryColor: PRIMARY_COLOR,
    icon: `${assetDirectory}/images/icon.png`,
    ios: {
      bundleIdentifier: appId,
      buildNumber,
      infoPlist: { UIStatusBarStyle: 'UIStatusBarStyleLightContent' },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    },
    android: {
      package: appId,
      versionCode: Number(buildNumber),
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        backgroundImage: `${assetDirectory}/images/adaptive_background.png`,
        foregroundImage: `${assetDirectory}/images/adaptive_foreground.png`,
        monochromeImage: `${assetDirectory}/images/adaptive_monochrome.png`,
      },
    },
    plugins: listPlugins(projectRoot, assetDirectory),
  };
  // Without a key, the Android map crashes and the iOS map is not compiled in.
  requireVariable(config, 'android', 'GOOGLE_MAPS_ANDROID_API_KEY');
  requireVariable(config, 'ios', 'GOOGLE_MAPS_IOS_API_KEY');
  return config;
}

function addFirebase(config: ExpoConfig): ExpoConfig {
  return {
    ...config,
    android: { ...config.android, googleServicesFile: FIREBASE_FILES.android },
    ios: { ...config.ios, googleServicesFile: FIREBASE_FILES.ios },
    plugins: [...(config.plugins ?? []), ...FIREBASE_PLUGINS],
  };
}

export default function createReleaseConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const config = createBaseConfig({ projectRoot, assetDirectory: './assets' });
  config.extra = { apiUrl: readApiUrl() };
  requireVariable(config, 'android', 'API_URL');
  requireVariable(config, 'ios', 'API_URL');
  // Prebuild applies this plugin whenever any workspace installs it, unless it has already run.
  withRunOnce(config, { name: 'expo-dev-client', plugin: (unchangedConfig) => unchangedConfig });

  const hasFirebaseFile = Object.values(FIREBASE_FILES).some((path) =>
    existsSync(join(projectRoot, path)),
  );
  return hasFirebaseFile ? addFirebase(config) : config;
}
