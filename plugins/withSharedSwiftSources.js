const { cpSync, rmSync } = require('node:fs');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

const SOURCE_DIRECTORY = 'modules/shift-activity/ios/Shared';
const OUTPUT_DIRECTORY = 'targets/widget/generated';

/**
 * The widget extension cannot link the pod, so it compiles a copy of the pod's shared sources. The
 * copy must stay out of `_shared`, which @bacons/apple-targets also compiles into the app.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withSharedSwiftSources = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(projectRoot, OUTPUT_DIRECTORY);
      rmSync(outputDirectory, { recursive: true, force: true });
      cpSync(path.join(projectRoot, SOURCE_DIRECTORY), outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);

module.exports = withSharedSwiftSources;
