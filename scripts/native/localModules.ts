import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

export const LOCAL_MODULES = [
  {
    name: 'ShiftActivity',
    directory: 'modules/shift-activity',
    declarationPath: 'src/features/clock/infrastructure/shiftActivityModule.ts',
  },
  {
    name: 'StoreBilling',
    directory: 'modules/store-billing',
    declarationPath: 'src/features/billing/infrastructure/storeBillingModule.ts',
  },
];

interface AppleModule {
  modules: { class: string }[];
}

interface AndroidProject {
  sourceDir: string;
  modules: { classifier: string }[];
}

function resolveModules<Module>(platform: 'apple' | 'android'): Module[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { encoding: 'utf8' },
  );
  return JSON.parse(output).modules;
}

export function listAndroidProjects(): AndroidProject[] {
  return resolveModules<{ projects?: AndroidProject[] }>('android').flatMap(
    ({ projects }) => projects ?? [],
  );
}

export function checkAutolinking(): void {
  const swiftClasses = resolveModules<AppleModule>('apple')
    .flatMap(({ modules }) => modules)
    .map((module) => module.class);
  const kotlinClasses = listAndroidProjects()
    .flatMap(({ modules }) => modules)
    .map(({ classifier }) => classifier.split('.').at(-1));

  for (const { name } of LOCAL_MODULES) {
    assert.ok(swiftClasses.includes(`${name}Module`), `${name} is not autolinked on iOS`);
    assert.ok(kotlinClasses.includes(`${name}Module`), `${name} is not autolinked on Android`);
  }
}
