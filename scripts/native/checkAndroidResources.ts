import assert from 'node:assert/strict';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { listCaptures, listFiles, readText } from './sourceFiles';

const ANDROID_DIRECTORY = 'modules/shift-activity/android/src/main';
const WIDGET_STATUS_HEIGHT_DP = 20;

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
    ...listResourceNames(listFiles('plugins', '.js'), /'@(color)\/(\w+)'/g),
    ...listResourceNames(listFiles(ANDROID_DIRECTORY, '.kt'), /(?<![\w.])R\.(\w+)\.(\w+)/g),
  ].filter((name) => !definitions.includes(name));
  assert.deepEqual(undefinedNames, [], `Undefined Android resources: ${undefinedNames.join(', ')}`);
}

function sumCaptures(text: string, pattern: RegExp): number {
  return listCaptures(text, pattern).reduce((sum, value) => sum + Number(value), 0);
}

/** The widget's views are stacked, and only the status line has no fixed height. */
export function checkWidgetHeight(): void {
  const layout = readText(ANDROID_DIRECTORY, 'res/layout/shift_widget.xml');
  const provider = readText(ANDROID_DIRECTORY, 'res/xml/shift_widget_info.xml');
  const minHeightDp = sumCaptures(provider, /android:minHeight="(\d+)dp"/g);
  const contentHeightDp =
    2 * sumCaptures(layout, /android:padding="(\d+)dp"/g) +
    sumCaptures(layout, /android:layout_height="(\d+)dp"/g) +
    WIDGET_STATUS_HEIGHT_DP;
  assert.ok(
    minHeightDp >= contentHeightDp,
    `The widget's minHeight must be at least ${contentHeightDp}dp, received ${minHeightDp}dp`,
  );
}
