import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './expoCli';

const OUTPUT_DIRECTORY = 'dist/production';
const TOOLING_PATTERN = /^\/?(dev|test|bench|scripts)\/|^\/?src\/.*\.test\./;

function listBundledSources(platform: string): string[] {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8')).sources,
    );
}

// The Hermes compiler has no build for Linux on Arm, so the export stops at JavaScript.
runExpo(['export', '--source-maps', '--no-bytecode', '--output-dir', OUTPUT_DIRECTORY]);

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  const toolingSources = sources.filter((source) => TOOLING_PATTERN.test(source));
  assert.deepEqual(
    toolingSources,
    [],
    `The ${platform} bundle contains ${toolingSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
