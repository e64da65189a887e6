import { cpSync, existsSync, mkdtempSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { FONT_FAMILIES } from '@Constants/typography';
import { AndroidConfig } from 'expo/config-plugins';

import { findByName, listIntents, listNames } from './androidManifest';
import { listCaptures, PROJECT_DIRECTORY, readText, runExpo } from './projectFiles';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'evenhour-prebuild-'));
const appDirectory = path.join(projectDirectory, 'android/app');

let manifest;
let application;

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--platform', 'android', '--no-install']);

  const manifestPath = path.join(appDirectory, 'src/main/AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  [application] = manifest.application;
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

const getMainActivity = () => findByName(application.activity, '.MainActivity');

function readGradleProperty(name) {
  const properties = readText(projectDirectory, 'android/gradle.properties');
  return listCaptures(properties, new RegExp(`^${name}=(.*)$`, 'gm'))[0];
}

function listPermissions(mergeRule) {
  return listNames(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === mergeRule));
}

test('builds app.evenhour.launcher for Android 8 and later', () => {
  expect(readText(appDirectory, 'build.gradle')).toContain("applicationId 'app.evenhour.launcher'");
  expect(readGradleProperty('android.minSdkVersion')).toBe('26');
});

test('offers MainActivity as a home screen', () => {
  expect(listIntents(getMainActivity()['intent-filter'])).toContainEqual([
    'android.intent.action.MAIN',
    'android.intent.category.HOME',
    'android.intent.category.DEFAULT',
  ]);
});

test('runs MainActivity as one restartable task with no fixed orientation', () => {
  expect(getMainActivity().$).toMatchObject({
    'android:launchMode': 'singleTask',
    'android:stateNotNeeded': 'true',
    'android:screenOrientation': 'unspecified',
  });
});

test('shows the wallpaper through a transparent window', async () => {
  const styles = await AndroidConfig.Styles.readStylesXMLAsync({
    path: path.join(appDirectory, 'src/main/res/values/styles.xml'),
  });

  expect(AndroidConfig.Styles.getStylesGroupAsObject(styles, { name: 'AppTheme' })).toMatchObject({
    'android:windowShowWallpaper': 'true',
    'android:windowBackground': '@android:color/transparent',
    enforceNavigationBarContrast: 'false',
  });
});

test('turns off cloud backup and device transfer', () => {
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(application.$).not.toHaveProperty('android:fullBackupContent');
});

test('does not allow cleartext traffic in a release build', () => {
  expect(application.$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('requests only the documented permissions', () => {
  expect(listPermissions(undefined)).toEqual([
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
    'android.permission.INTERNET',
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.VIBRATE',
  ]);
});

test('removes the unused permissions that libraries add', () => {
  expect(listPermissions('remove')).toEqual([
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('declares one foreground service, of type specialUse', () => {
  expect(application.service).toMatchObject([
    {
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
    },
  ]);
});

test("points Gradle at Notifee's Maven repository", () => {
  const [{ url }] = JSON.parse(readGradleProperty('android.extraMavenRepos'));

  expect(existsSync(path.resolve(appDirectory, url, 'app/notifee/core'))).toBe(true);
});

test('embeds a font file for each font family of the theme', () => {
  const expectedFileNames = Object.values(FONT_FAMILIES).map((family) => `${family}.ttf`);

  expect(readdirSync(path.join(appDirectory, 'src/main/assets/fonts')).sort()).toEqual(
    expectedFileNames.sort(),
  );
});
