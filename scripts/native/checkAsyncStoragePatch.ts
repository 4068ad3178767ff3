import assert from 'node:assert/strict';

import { assertFileIncludes } from './assertions';
import { listIosSourceBuilds } from './localModules';
import { listCaptures, readText } from './sourceFiles';

const PACKAGE_NAME = '@react-native-async-storage/async-storage';
const SUPPLIER_PATH = `node_modules/${PACKAGE_NAME}/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`;

/** Unpatched, it deletes the database after a failed open. */
function checkAndroidPatch(): void {
  const [body = ''] = listCaptures(readText(SUPPLIER_PATH), /ensureDatabase\(\) \{(.+?)\n {2}\}/gs);
  assert.doesNotMatch(body, /deleteDatabase/, 'ensureDatabase must not delete the database');
  assert.doesNotMatch(body, /^\s*throw /m, 'ensureDatabase must not throw, which ends the process');
  assert.match(body, /return false;/, 'ensureDatabase must report a failed open');
  assertFileIncludes(SUPPLIER_PATH, 'DATABASE_VERSION, CORRUPTION_HANDLER);');
}

/** Unpatched, it removes a key after one failed read of its file. */
function checkIosPatch(): void {
  const source = readText('node_modules', PACKAGE_NAME, 'ios/RNCAsyncStorage.mm');
  const [body = ''] = listCaptures(source, /\)_getValueForKey:(.+?)\n\}/gs);
  assert.match(body, /RCTReadFile/, '_getValueForKey was not found');
  assert.doesNotMatch(body, /removeObjectForKey/, '_getValueForKey must not remove its key');
  assert.ok(
    listIosSourceBuilds().includes(PACKAGE_NAME),
    `${PACKAGE_NAME} must be built from source on iOS`,
  );
}

/** Checks that the patches in patches/ are applied. */
export function checkAsyncStoragePatch(): void {
  checkAndroidPatch();
  checkIosPatch();
}
