import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { getPhotoDirectoryPath } from '@/features/photos/application/photoUris';

import { assertFileIncludes, assertSameItems } from './assertions';
import { listAndroidProjects } from './localModules';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const EXPECTED_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.POST_PROMOTED_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** Merges the permissions of the app and its Expo modules, as Gradle does. */
async function listPermissions(appManifestPath: string): Promise<string[]> {
  const moduleManifestPaths = listAndroidProjects()
    .map(({ sourceDir }) => path.join(sourceDir, MANIFEST_PATH))
    .filter(existsSync);
  const manifests = await Promise.all(
    [appManifestPath, ...moduleManifestPaths].map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  const permissions = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const blockedNames = permissions
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return permissions
    .map(({ $ }) => $['android:name'])
    .filter((name) => !blockedNames.includes(name));
}

function checkBackupRules(appDirectory: string): void {
  const manifestPath = path.join(appDirectory, MANIFEST_PATH);
  assertFileIncludes(manifestPath, 'android:fullBackupContent="@xml/backup_rules"');
  assertFileIncludes(manifestPath, 'android:dataExtractionRules="@xml/data_extraction_rules"');

  const [photoDirectory] = getPhotoDirectoryPath(1).split('/');
  for (const rulesPath of ['xml-v28/backup_rules.xml', 'xml/data_extraction_rules.xml']) {
    const filePath = path.join(appDirectory, 'src/main/res', rulesPath);
    assertFileIncludes(filePath, `<include domain="file" path="${photoDirectory}"`);
  }
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const directory = path.join(projectDirectory, 'android');
  const manifestPath = path.join(directory, 'app', MANIFEST_PATH);
  assertSameItems(await listPermissions(manifestPath), EXPECTED_PERMISSIONS, 'The merged manifest');
  // The push permission comes from a Maven library, whose manifest only Gradle can read.
  assertFileIncludes(manifestPath, 'c2dm.permission.RECEIVE" tools:node="remove"');
  assertFileIncludes(manifestPath, 'android:launchMode="singleTop"');
  assertFileIncludes(manifestPath, '"android.hardware.camera" android:required="false"');
  assertFileIncludes(path.join(directory, 'gradle.properties'), 'AsyncStorage_db_size_in_MB=');
  checkBackupRules(path.join(directory, 'app'));
}
