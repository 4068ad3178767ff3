import { copyFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const SOURCE_DIRECTORY = 'modules/shift-activity/ios/Shared';
const OUTPUT_DIRECTORY = 'targets/widget/_shared';
const OUTPUT_SUFFIX = '.generated.swift';

/**
 * The widget and the intents need the module's store, and the extension cannot link the pod.
 * @bacons/apple-targets compiles `_shared` into the app and the extension, so the files go there.
 */
const withSharedSwiftSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.projectRoot, SOURCE_DIRECTORY);
      const outputDirectory = path.join(modConfig.modRequest.projectRoot, OUTPUT_DIRECTORY);
      for (const fileName of readdirSync(outputDirectory)) {
        if (fileName.endsWith(OUTPUT_SUFFIX)) rmSync(path.join(outputDirectory, fileName));
      }
      for (const fileName of readdirSync(sourceDirectory)) {
        if (!fileName.endsWith('.swift')) continue;
        copyFileSync(
          path.join(sourceDirectory, fileName),
          path.join(outputDirectory, path.basename(fileName, '.swift') + OUTPUT_SUFFIX),
        );
      }
      return modConfig;
    },
  ]);

export default withSharedSwiftSources;
