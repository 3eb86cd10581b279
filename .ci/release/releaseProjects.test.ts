import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { ALERT_TONES } from '../../domain/src';
import { copyProject, PLATFORMS, RELEASE_VARIABLES, type ProjectCopy } from './projectCopy';

const APP_ID = 'org.example.liftline';
const SOUND_FILES = Object.values(ALERT_TONES).map(({ soundFile }) => soundFile);

const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const GRADLE_FILE = 'android/app/build.gradle';
const APP_DELEGATE = 'ios/Liftline/AppDelegate.swift';
const INFO_PLIST = 'ios/Liftline/Info.plist';
const XCODE_PROJECT = 'ios/Liftline.xcodeproj/project.pbxproj';

describe.each([
  { title: 'without Firebase files', hasFirebase: false },
  { title: 'with Firebase files', hasFirebase: true },
])('release $title', ({ hasFirebase }) => {
  let project: ProjectCopy;

  beforeAll(async () => {
    project = copyProject('mobile-app');
    if (hasFirebase) {
      project.writeFile('google-services.json', '{}');
      project.writeFile('GoogleService-Info.plist', '<plist version="1.0"><dict></dict></plist>');
    }
    await project.runPrebuild({ ...RELEASE_VARIABLES, APP_ID });
    return project.removeCopy;
  });

  function listFiles(path: string): string[] {
    return readdirSync(join(project.directory, path));
  }

  describe.each(PLATFORMS)('native modules on %s', (platform) => {
    it('include Crashlytics only with Firebase files', async () => {
      const packageNames = await project.listLinkedPackages(platform);

      expect(packageNames.filter((name) => name.includes('firebase')).toSorted()).toEqual(
        hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : [],
      );
    });

    it('exclude the development client', async () => {
      expect(await project.listLinkedPackages(platform)).not.toContain('expo-dev-launcher');
    });
  });

  describe('Android project', () => {
    it('uses APP_ID', () => {
      expect(project.readFile(GRADLE_FILE)).toContain(`applicationId '${APP_ID}'`);
    });

    it('bundles every alert tone', () => {
      expect(listFiles(`${ANDROID_RESOURCES}/raw`)).toEqual(expect.arrayContaining(SOUND_FILES));
    });

    it('declares only permissions that the app uses', () => {
      const declaredPermissions = project
        .readFile(ANDROID_MANIFEST)
        .split('\n')
        .filter((line) => line.includes('<uses-permission') && !line.includes('"remove"'))
        .map((line) => /android:name="(.+?)"/.exec(line)?.[1]);

      expect(declaredPermissions).toEqual([
        'android.permission.ACCESS_COARSE_LOCATION',
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.INTERNET',
        'android.permission.MODIFY_AUDIO_SETTINGS',
        'android.permission.VIBRATE',
      ]);
    });

    it('disables backup', () => {
      expect(project.readFile(ANDROID_MANIFEST)).toContain('android:allowBackup="false"');
    });

    it('does not allow cleartext traffic', () => {
      expect(project.readFile(ANDROID_MANIFEST)).not.toContain('usesCleartextTraffic="true"');
    });

    it('has the Maps key', () => {
      expect(project.readFile(ANDROID_MANIFEST)).toContain(
        `"com.google.android.geo.API_KEY" android:value="${RELEASE_VARIABLES.GOOGLE_MAPS_ANDROID_API_KEY}"`,
      );
    });

    it('has no URL scheme of the development client', () => {
      expect(project.readFile(ANDROID_MANIFEST)).not.toContain('exp+liftline');
    });

    it('has a monochrome launcher icon', () => {
      expect(project.readFile(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/ic_launcher.xml`)).toContain(
        '<monochrome',
      );
    });

    it('has a notification icon', () => {
      expect(listFiles(`${ANDROID_RESOURCES}/drawable-xxhdpi`)).toContain('notification_icon.png');
    });

    it('applies the Crashlytics plugin only with Firebase files', () => {
      expect(project.readFile(GRADLE_FILE).includes('com.google.firebase.crashlytics')).toBe(
        hasFirebase,
      );
    });
  });

  describe('iOS project', () => {
    it('uses APP_ID', () => {
      expect(project.readFile(XCODE_PROJECT)).toContain(`PRODUCT_BUNDLE_IDENTIFIER = "${APP_ID}"`);
    });

    it.each(SOUND_FILES)('bundles %s', (soundFile) => {
      expect(project.readFile(XCODE_PROJECT)).toContain(`${soundFile} in Resources`);
    });

    it('asks only for location while in use', () => {
      expect(project.readFile(INFO_PLIST).match(/\w+UsageDescription/g)).toEqual([
        'NSLocationWhenInUseUsageDescription',
      ]);
    });

    it('declares no background mode', () => {
      expect(project.readFile(INFO_PLIST)).not.toContain('UIBackgroundModes');
    });

    it('has the time-sensitive notification entitlement', () => {
      expect(project.readFile('ios/Liftline/Liftline.entitlements')).toMatch(
        /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
      );
    });

    it('has the Maps key', () => {
      expect(project.readFile(APP_DELEGATE)).toContain(
        `provideAPIKey("${RELEASE_VARIABLES.GOOGLE_MAPS_IOS_API_KEY}")`,
      );
    });

    it.each(['Ionicons.ttf', 'MaterialDesignIcons.ttf'])('registers %s at launch', (fontFile) => {
      expect(project.readFile(INFO_PLIST)).toContain(`<string>${fontFile}</string>`);
    });

    it('starts Firebase only with Firebase files', () => {
      expect(project.readFile(APP_DELEGATE).includes('FirebaseApp.configure()')).toBe(hasFirebase);
    });
  });
});
