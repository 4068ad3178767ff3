import assert from 'node:assert/strict';

import { SAFETY_COPY_DIRECTORY } from '@/features/backup/domain/safetyCopies';

import { assertFileIncludes } from './assertions';
import { listIosSourceBuilds } from './localModules';
import { listCaptures, readText } from './sourceFiles';

const PACKAGE_NAME = '@react-native-async-storage/async-storage';
const JAVA_DIRECTORY = `node_modules/${PACKAGE_NAME}/android/src/main/java/com/reactnativecommunity/asyncstorage`;
const SUPPLIER_PATH = `${JAVA_DIRECTORY}/ReactDatabaseSupplier.java`;
const IOS_SOURCE_PATH = `node_modules/${PACKAGE_NAME}/ios/RNCAsyncStorage.mm`;

/** Unpatched, it deletes the database after a failed open. */
function checkAndroidPatch(): void {
  const [body = ''] = listCaptures(readText(SUPPLIER_PATH), /ensureDatabase\(\) \{(.+?)\n {2}\}/gs);
  assert.doesNotMatch(body, /deleteDatabase/, 'ensureDatabase must not delete the database');
  assert.doesNotMatch(body, /^\s*throw /m, 'ensureDatabase must not throw, which ends the process');
  assert.match(body, /return false;/, 'ensureDatabase must report a failed open');
  assertFileIncludes(SUPPLIER_PATH, 'DATABASE_VERSION, createCorruptionHandler(context));');
  assertFileIncludes(`${JAVA_DIRECTORY}/AsyncStorageModule.java`, 'closeAndQuarantineDatabase();');
}

/** Unpatched, it removes a key after one failed read of its file. */
function checkIosPatch(): void {
  const source = readText(IOS_SOURCE_PATH);
  const [body = ''] = listCaptures(source, /\)_getValueForKey:(.+?)\n\}/gs);
  assert.match(body, /RCTReadFile/, '_getValueForKey was not found');
  assert.doesNotMatch(body, /removeObjectForKey/, '_getValueForKey must not remove its key');
  assert.ok(
    listIosSourceBuilds().includes(PACKAGE_NAME),
    `${PACKAGE_NAME} must be built from source on iOS`,
  );
}

/** An unreadable store must move into a directory that an erase deletes. */
function checkQuarantineDirectory(): void {
  for (const sourcePath of [SUPPLIER_PATH, IOS_SOURCE_PATH]) {
    assertFileIncludes(sourcePath, `"${SAFETY_COPY_DIRECTORY}"`);
  }
}

/** Checks that the patches in patches/ are applied. */
export function checkAsyncStoragePatch(): void {
  checkAndroidPatch();
  checkIosPatch();
  checkQuarantineDirectory();
}
