import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

export const LOCAL_MODULES = [
  {
    name: 'DocumentSaver',
    directory: 'modules/document-saver',
    declarationPath: 'src/core/infrastructure/documentSaverModule.ts',
    sourceExtensions: ['.kt'],
  },
  {
    name: 'ShiftActivity',
    directory: 'modules/shift-activity',
    declarationPath: 'src/features/clock/infrastructure/shiftActivityModule.ts',
    sourceExtensions: ['.kt', '.swift'],
  },
  {
    name: 'StoreBilling',
    directory: 'modules/store-billing',
    declarationPath: 'src/features/billing/infrastructure/storeBillingModule.ts',
    sourceExtensions: ['.kt', '.swift'],
  },
] as const;

interface AppleModule {
  modules: { class: string }[];
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

interface Resolution<Module> {
  modules: Module[];
  configuration?: { buildFromSource?: string[] };
}

function resolveModules<Module>(platform: 'apple' | 'android'): Resolution<Module> {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** Expo links a precompiled binary of some libraries unless they are on this list. */
export function listIosSourceBuilds(): string[] {
  return resolveModules('apple').configuration?.buildFromSource ?? [];
}

export function listAndroidProjects(): AndroidProject[] {
  return resolveModules<{ projects?: AndroidProject[] }>('android').modules.flatMap(
    ({ projects }) => projects ?? [],
  );
}

export function checkAutolinking(): void {
  const swiftClasses = resolveModules<AppleModule>('apple')
    .modules.flatMap(({ modules }) => modules)
    .map((module) => module.class);
  const kotlinClasses = listAndroidProjects()
    .flatMap(({ modules }) => modules)
    .map(({ classifier }) => classifier.split('.').at(-1));

  const classNames = { '.kt': kotlinClasses, '.swift': swiftClasses };

  for (const { name, sourceExtensions } of LOCAL_MODULES) {
    for (const extension of sourceExtensions) {
      const isLinked = classNames[extension].includes(`${name}Module`);
      assert.ok(isLinked, `${name}Module${extension} is not autolinked`);
    }
  }
}
