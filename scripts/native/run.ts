import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../expoCli';
import { checkAndroidProject } from './checkAndroidProject';
import { checkAndroidResources } from './checkAndroidResources';
import { checkModuleInterfaces, checkRecordFields } from './checkContracts';
import { checkIosProject } from './checkIosProject';
import { checkAutolinking } from './localModules';
import { checkSyntax } from './sourceFiles';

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
  runExpo(['prebuild', '--no-install'], outputDirectory);
}

async function checkNativeCode(): Promise<void> {
  checkSyntax();
  checkModuleInterfaces();
  checkRecordFields();
  await checkAndroidResources();
  console.log('sources: Swift and Kotlin parse, and match the TypeScript declarations');

  checkAutolinking();
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'shiftjar-prebuild-'));
  try {
    prebuildProject(projectDirectory);
    checkIosProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  console.log('prebuild: both projects have the expected modules, entitlements and permissions');
}

void checkNativeCode();
