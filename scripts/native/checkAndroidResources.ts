import assert from 'node:assert/strict';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { listFiles, readText } from './sourceFiles';

const ANDROID_DIRECTORY = 'modules/shift-activity/android/src/main';

/** `pattern` captures a resource's type and name. The result reads `drawable/shift_logo`. */
function listResourceNames(filePaths: readonly string[], pattern: RegExp): string[] {
  return filePaths.flatMap((filePath) =>
    [...readText(filePath).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`),
  );
}

/** Every XML file is well-formed, and every resource that Kotlin or XML names exists. */
export async function checkAndroidResources(): Promise<void> {
  const xmlPaths = listFiles(ANDROID_DIRECTORY, '.xml');
  for (const filePath of [...xmlPaths, ...listFiles('plugins', '.xml')]) {
    await assert.doesNotReject(XML.parseXMLAsync(readText(filePath)), `${filePath} is malformed`);
  }

  const definitions = [
    ...xmlPaths.map((filePath) => filePath.split(path.sep).slice(-2).join('/').replace('.xml', '')),
    ...listResourceNames(xmlPaths, /<(color|string) name="(\w+)"/g),
    ...listResourceNames(xmlPaths, /"@\+(id)\/(\w+)"/g),
  ];
  const undefinedNames = [
    ...listResourceNames(xmlPaths, /"@(\w+)\/(\w+)"/g),
    ...listResourceNames(listFiles('plugins', '.ts'), /'@(color)\/(\w+)'/g),
    ...listResourceNames(listFiles(ANDROID_DIRECTORY, '.kt'), /(?<![\w.])R\.(\w+)\.(\w+)/g),
  ].filter((name) => !definitions.includes(name));
  assert.deepEqual(undefinedNames, [], `Undefined Android resources: ${undefinedNames.join(', ')}`);
}
