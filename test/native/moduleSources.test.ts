import { readdirSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { findByName, listIntents, listNames } from './androidManifest';
import { coreKotlinFiles, deviceKotlinFiles, listQualifiedNames } from './kotlinSources';
import {
  listCaptures,
  MODULE_DIRECTORY,
  MODULE_SOURCE_DIRECTORY,
  PROJECT_DIRECTORY,
  readFiles,
  readText,
} from './projectFiles';

const NAMESPACE = 'app.evenhour.device';
const RESOURCE_DIRECTORY = path.join(MODULE_SOURCE_DIRECTORY, 'res');

const kotlinFiles = [...deviceKotlinFiles, ...coreKotlinFiles];
const declaredNames = kotlinFiles.flatMap(listQualifiedNames);
const xmlFiles = readFiles(MODULE_SOURCE_DIRECTORY, '.xml');

/** Lists the module's resources in `type/name` form. */
function listResources() {
  const fileResources = readdirSync(RESOURCE_DIRECTORY)
    .filter((directory) => !directory.startsWith('values'))
    .flatMap((directory) =>
      readdirSync(path.join(RESOURCE_DIRECTORY, directory)).map(
        (fileName) => `${directory.split('-')[0]}/${path.parse(fileName).name}`,
      ),
    );
  const inlineResources = xmlFiles.flatMap(({ text }) => [
    ...[...text.matchAll(/<(\w+)\s+name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`),
    ...listCaptures(text, /@\+(id\/\w+)/g),
  ]);
  return [...fileResources, ...inlineResources];
}

describe('manifest', () => {
  let manifest;
  let application;

  beforeAll(async () => {
    const manifestPath = path.join(MODULE_SOURCE_DIRECTORY, 'AndroidManifest.xml');
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
    [application] = manifest.application;
  });

  const listComponents = () => [
    ...application.activity,
    ...application.service,
    ...application.receiver,
  ];

  test('requests only the documented permissions', () => {
    expect(listNames(manifest['uses-permission'])).toEqual([
      'android.permission.EXPAND_STATUS_BAR',
      'android.permission.PACKAGE_USAGE_STATS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.REQUEST_DELETE_PACKAGES',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.android.alarm.permission.SET_ALARM',
    ]);
  });

  test.each([
    ['apps', ['android.intent.action.MAIN', 'android.intent.category.LAUNCHER']],
    ['launchers', ['android.intent.action.MAIN', 'android.intent.category.HOME']],
    ['widget providers', ['android.appwidget.action.APPWIDGET_UPDATE']],
    ['keyboards', ['android.view.InputMethod']],
    ['dialers', ['android.intent.action.DIAL']],
    ['settings apps', ['android.settings.SETTINGS']],
  ])('makes %s visible', (_name, expectedIntent) => {
    expect(listIntents(manifest.queries[0].intent)).toContainEqual(expectedIntent);
  });

  test('declares exactly the components that Kotlin defines', () => {
    const componentClassNames = deviceKotlinFiles.flatMap(({ code }) => {
      const [packageName] = listCaptures(code, /^package (\S+)/gm);
      return listCaptures(code, /^class (\w+) :\s+\w*(?:Activity|Service|Receiver)\(\)/gm).map(
        (className) => `${packageName}.${className}`,
      );
    });

    const manifestClassNames = listNames(listComponents()).map((name) => NAMESPACE + name);

    expect(manifestClassNames.sort()).toEqual(componentClassNames.sort());
  });

  test('exports no component', () => {
    expect(
      listNames(listComponents().filter(({ $ }) => $['android:exported'] !== 'false')),
    ).toEqual([]);
  });

  test.each([
    [
      '.blocker.BlockerAccessibilityService',
      'android.permission.BIND_ACCESSIBILITY_SERVICE',
      'android.accessibilityservice.AccessibilityService',
    ],
    [
      '.focus.SilenceListenerService',
      'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE',
      'android.service.notification.NotificationListenerService',
    ],
  ])('lets only the system bind %s', (name, expectedPermission, expectedAction) => {
    const service = findByName(application.service, name);

    expect(service.$['android:permission']).toBe(expectedPermission);
    expect(listIntents(service['intent-filter'])).toEqual([[expectedAction]]);
  });
});

describe('resources', () => {
  test('defines every resource that XML references', () => {
    const references = xmlFiles.flatMap(({ text }) => listCaptures(text, /[">]@(\w+\/[\w.]+)/g));

    expect(references).toContain('xml/blocker_accessibility_service');
    expect(listResources()).toEqual(expect.arrayContaining(references));
  });

  test('defines every resource that Kotlin references', () => {
    const references = deviceKotlinFiles.flatMap(({ code }) =>
      listCaptures(code, /(?<![\w.])R\.(\w+\.\w+)/g),
    );
    const fieldNames = listResources().map((name) => name.replaceAll('.', '_').replace('/', '.'));

    expect(references).toContain('drawable.notification_icon');
    expect(fieldNames).toEqual(expect.arrayContaining(references));
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes app storage from %s', (section) => {
    const rules = readText(RESOURCE_DIRECTORY, 'xml/data_extraction_rules.xml');
    const [sectionText] = listCaptures(rules, new RegExp(`<${section}>([^]*)</${section}>`, 'g'));

    expect(listCaptures(sectionText, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });
});

describe('Kotlin', () => {
  test('defines every project symbol that it imports', () => {
    const importedNames = deviceKotlinFiles.flatMap(({ code }) =>
      listCaptures(code, /^import (app\.evenhour\.\S+)/gm),
    );

    const undefinedNames = importedNames.filter(
      (name) => name !== `${NAMESPACE}.R` && !declaredNames.includes(name),
    );

    expect(importedNames).toContain('app.evenhour.core.launcher.WidgetBinder');
    expect(undefinedNames).toEqual([]);
  });

  test('never reads the text or the content description of a node', () => {
    const textAccessPattern =
      /\.(?:text|contentDescription|hintText|tooltipText|stateDescription|paneTitle|beforeText)\b(?! = )|\bget(?:Text|ContentDescription)\b|findAccessibilityNodeInfosByText/g;
    const accessibilityFiles = deviceKotlinFiles.filter(({ code }) =>
      /\bAccessibility(?:NodeInfo|Event|WindowInfo)\b/.test(code),
    );

    const accesses = accessibilityFiles.flatMap(
      ({ code }) => code.replace(/^import .*/gm, '').match(textAccessPattern) ?? [],
    );

    expect(accessibilityFiles).not.toHaveLength(0);
    expect(accesses).toEqual([]);
  });

  test('keeps Android out of the core', () => {
    const androidFiles = coreKotlinFiles.filter(({ code }) => /^import (android|expo)/m.test(code));

    expect(androidFiles.map(({ relativePath }) => relativePath)).toEqual([]);
  });

  test('builds the core against the serialization version that its tests use', () => {
    const gradleText = readText(MODULE_DIRECTORY, 'android/build.gradle');
    const [version] = listCaptures(gradleText, /kotlinx-serialization-json:([\d.]+)/g);

    expect(readText(PROJECT_DIRECTORY, 'modules/core/pom.xml')).toMatch(
      new RegExp(`kotlinx-serialization-json[\\w-]*</artifactId>\\s*<version>${version}<`),
    );
  });
});
