import assert from 'node:assert/strict';

import { readText } from './sourceFiles';

export function assertSameItems(
  actual: readonly string[],
  expected: readonly string[],
  subject: string,
): void {
  const missing = expected.filter((item) => !actual.includes(item));
  const unexpected = actual.filter((item) => !expected.includes(item));
  assert.ok(
    missing.length === 0 && unexpected.length === 0,
    `${subject} differs. Missing: [${missing.join(', ')}]. Unexpected: [${unexpected.join(', ')}].`,
  );
}

/** Ignores the whitespace between XML tags. */
export function assertFileIncludes(filePath: string, expected: string): void {
  const text = readText(filePath).replace(/>\s+</g, '><');
  assert.ok(text.includes(expected), `${filePath} does not include ${expected}`);
}
