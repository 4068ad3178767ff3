import assert from 'node:assert/strict';

import { assertFileIncludes } from './assertions';
import { listCaptures, readText } from './sourceFiles';

const SUPPLIER_PATH =
  'node_modules/@react-native-async-storage/async-storage/android/src/main/java/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java';

/** Without the patch in patches/, AsyncStorage deletes its Android database after a failed open. */
export function checkAsyncStoragePatch(): void {
  const [body = ''] = listCaptures(readText(SUPPLIER_PATH), /ensureDatabase\(\) \{(.+?)\n {2}\}/gs);
  assert.doesNotMatch(body, /deleteDatabase/, 'ensureDatabase must not delete the database');
  assert.doesNotMatch(body, /^\s*throw /m, 'ensureDatabase must not throw, which ends the process');
  assert.match(body, /return false;/, 'ensureDatabase must report a failed open');
  assertFileIncludes(SUPPLIER_PATH, 'DATABASE_VERSION, CORRUPTION_HANDLER);');
}
