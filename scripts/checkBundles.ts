import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';

const OUTPUT_DIRECTORY = 'dist/production';
const TOOLING_PATTERN = /^\/?(dev|test|bench|scripts)\/|^\/?src\/.*\.test\./;
const BYTES_PER_MB = 1_000_000;
const MAX_ANDROID_BYTECODE_MB = 6;
/** hermesc has no build for Linux on Arm, where the export stops at JavaScript. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

function findOutputFile(platform: string, extension: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  assert.ok(fileName, `${directory} has no file with the extension ${extension}`);
  return path.join(directory, fileName);
}

function checkSources(platform: string): void {
  const sourceMap = JSON.parse(readFileSync(findOutputFile(platform, '.map'), 'utf8'));
  const sources: string[] = sourceMap.sources;
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  const toolingSources = sources.filter((source) => TOOLING_PATTERN.test(source));
  assert.deepEqual(
    toolingSources,
    [],
    `The ${platform} bundle contains ${toolingSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

function checkAndroidBytecodeSize(): void {
  const sizeMb = statSync(findOutputFile('android', '.hbc')).size / BYTES_PER_MB;
  const summary = `android: ${sizeMb.toFixed(2)} MB of bytecode`;
  assert.ok(
    sizeMb < MAX_ANDROID_BYTECODE_MB,
    `${summary}, expected less than ${MAX_ANDROID_BYTECODE_MB} MB`,
  );
  console.log(summary);
}

const bytecodeArgs = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
runExpo(['export', '--source-maps', ...bytecodeArgs, '--output-dir', OUTPUT_DIRECTORY]);

checkSources('ios');
checkSources('android');
if (CAN_COMPILE_BYTECODE) checkAndroidBytecodeSize();
else
  console.log(`android: bytecode size not checked, because hermesc cannot run on ${process.arch}`);
