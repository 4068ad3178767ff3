import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../expoCli';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAndroidResources, checkWidgetHeight } from './checkAndroidResources';
import { checkAsyncStoragePatch } from './checkAsyncStoragePatch';
import { checkModuleInterfaces, checkRecordFields, checkRoleIdDerivation } from './checkContracts';
import { checkIosProject } from './checkIosProject';
import { checkAutolinking } from './localModules';
import { checkSyntax, listFiles } from './sourceFiles';

const IOS_BUILD_NUMBER = '42';
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src/i18n/locales',
  'targets',
];

function prebuildProject(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(outputDirectory, 'node_modules'));
  process.env.EAS_BUILD_IOS_BUILD_NUMBER = IOS_BUILD_NUMBER;
  runExpo(['prebuild', '--no-install'], outputDirectory);
}

async function checkNativeCode(): Promise<void> {
  checkSyntax();
  checkModuleInterfaces();
  checkRecordFields();
  checkRoleIdDerivation();
  await checkAndroidResources();
  checkWidgetHeight();
  checkAsyncStoragePatch();
  assert.deepEqual(listFiles('plugins', '.ts'), [], 'eas-cli cannot load a TypeScript plugin');
  console.log('sources: Swift and Kotlin parse, and match the TypeScript declarations');

  checkAutolinking();
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'shiftjar-prebuild-'));
  try {
    prebuildProject(projectDirectory);
    checkIosProject(projectDirectory, IOS_BUILD_NUMBER);
    await checkAndroidProject(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  console.log('prebuild: both projects have the expected modules, entitlements and permissions');
}

void checkNativeCode();
