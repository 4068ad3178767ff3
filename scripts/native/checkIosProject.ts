import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '@/features/settings/domain/settings.types';

import { assertFileIncludes, assertSameItems } from './assertions';
import { listCaptures, listFiles, readText } from './sourceFiles';

const SHARED_SOURCE_DIRECTORY = 'modules/shift-activity/ios/Shared';
const APP_GROUP_KEY = 'com.apple.security.application-groups';
const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEV_CLIENT_PERMISSION_KEY = 'NSLocalNetworkUsageDescription';

function listPlistKeys(plistPath: string): string[] {
  return listCaptures(readText(plistPath), /<key>(.+?)<\/key>/g);
}

/** The App Group that the Swift code opens is the only entitlement, so push is absent. */
function checkEntitlements(plistPath: string): void {
  const storeSource = readText(SHARED_SOURCE_DIRECTORY, 'ShiftStore.swift');
  const [appGroupId] = listCaptures(storeSource, /appGroupId = "(.+)"/g);
  assertSameItems(listPlistKeys(plistPath), [APP_GROUP_KEY], plistPath);
  assertFileIncludes(plistPath, `<array><string>${appGroupId}</string></array>`);
}

function checkInfoPlist(plistPath: string): void {
  assertFileIncludes(plistPath, '<key>NSSupportsLiveActivities</key><true/>');
  assertFileIncludes(plistPath, '<key>RCTAsyncStorageExcludeFromBackup</key><false/>');
  assertFileIncludes(plistPath, '<key>UIApplicationSceneManifest</key>');
  assertFileIncludes(
    plistPath,
    '<key>UIBackgroundModes</key><array><string>processing</string></array>',
  );
  assertSameItems(
    listPlistKeys(plistPath).filter((key) => key.endsWith('UsageDescription')),
    [...PERMISSION_KEYS, DEV_CLIENT_PERMISSION_KEY],
    plistPath,
  );
}

function checkPermissionTexts(supportingDirectory: string): void {
  const texts = LANGUAGES.flatMap((language) => {
    const filePath = path.join(supportingDirectory, `${language}.lproj/InfoPlist.strings`);
    const strings = readText(filePath);
    assertSameItems(listCaptures(strings, /^(\w+) = "[^"]+";$/gm), PERMISSION_KEYS, filePath);
    return listCaptures(strings, /"(.+)"/g);
  });
  assert.equal(new Set(texts).size, texts.length, 'Two languages have the same permission text');
}

/** The app compiles only the intents, so that its process has one `ShiftAttributes`: the pod's. */
function checkTargetSources(projectPath: string, widgetDirectory: string): void {
  const appSources = listCaptures(readText(projectPath), /_shared\/([\w.]+)/g);
  assertSameItems(appSources, ['ShiftIntents.swift'], 'The widget sources in the app target');
  assertFileIncludes(
    path.join(widgetDirectory, '_shared/ShiftIntents.swift'),
    '#if canImport(ShiftActivity)\ninternal import ShiftActivity\n#endif',
  );
  assertSameItems(
    readdirSync(path.join(widgetDirectory, 'generated')),
    readdirSync(SHARED_SOURCE_DIRECTORY),
    "The widget's copy of the shared sources",
  );
}

/** Autolinking skips a pod whose minimum iOS version is above the app's. */
function checkDeploymentTarget(podfilePropertiesPath: string): void {
  const deploymentTarget = JSON.parse(readText(podfilePropertiesPath))['ios.deploymentTarget'];
  for (const podspecPath of listFiles('modules', '.podspec')) {
    assertFileIncludes(podspecPath, `:ios => '${deploymentTarget}'`);
  }
}

/** The app draws in sRGB. The same components in Display P3 look more saturated. */
function checkWidgetColors(widgetDirectory: string): void {
  const palette = readText(widgetDirectory, 'Palette.swift');
  for (const colorName of listCaptures(palette, /Color\("(.+)"\)/g)) {
    const filePath = `Assets.xcassets/${colorName}.colorset/Contents.json`;
    const colorSet = readText(widgetDirectory, filePath);
    assertSameItems(listCaptures(colorSet, /"color-space" ?: "(.+?)"/g), ['srgb'], filePath);
  }
}

export function checkIosProject(projectDirectory: string, buildNumber: string): void {
  const directory = path.join(projectDirectory, 'ios');
  const projectPath = path.join(directory, 'Shiftjar.xcodeproj/project.pbxproj');
  const widgetDirectory = path.join(projectDirectory, 'targets/widget');
  checkEntitlements(path.join(directory, 'Shiftjar/Shiftjar.entitlements'));
  checkEntitlements(path.join(directory, '.targets/ShiftjarWidget/generated.entitlements'));
  checkInfoPlist(path.join(directory, 'Shiftjar/Info.plist'));
  checkPermissionTexts(path.join(directory, 'Shiftjar/Supporting'));
  checkTargetSources(projectPath, widgetDirectory);
  assertFileIncludes(projectPath, `CURRENT_PROJECT_VERSION = ${buildNumber};`);
  checkDeploymentTarget(path.join(directory, 'Podfile.properties.json'));
  checkWidgetColors(widgetDirectory);
}
