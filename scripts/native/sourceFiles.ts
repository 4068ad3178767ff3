import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { Lang, parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

/** Skips Gradle's output, which a local Android build writes into each module. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith(extension) && !filePath.includes('android/build/'))
    .map((filePath) => path.join(directory, filePath));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

export function parseFile(filePath: string): SgNode {
  const language = { '.kt': 'kotlin', '.swift': 'swift' }[path.extname(filePath)];
  return parse(language ?? Lang.TypeScript, readText(filePath)).root();
}

export function findNodes(node: SgNode, kind: string): SgNode[] {
  return node.findAll({ rule: { kind } });
}

/** Lists the first capture group of each match. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(([, capture]) => capture ?? []);
}

/** The parser recovers from a missing token by inserting a leaf with no text. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

export function checkSyntax(): void {
  const locations = [
    ...listFiles('modules', '.kt'),
    ...listFiles('modules', '.swift'),
    ...listFiles('targets', '.swift'),
  ].flatMap((filePath) =>
    listErrorNodes(parseFile(filePath)).map((node) => `${filePath}:${node.range().start.line + 1}`),
  );
  assert.deepEqual(locations, [], `Syntax errors at ${locations.join(', ')}`);
}
