import type { z } from 'zod';

import { shiftActionSchema } from '@/features/clock/domain/shiftAction.types';
import {
  shiftSnapshotSchema,
  snapshotJobSchema,
  snapshotLabelsSchema,
  snapshotShiftSchema,
} from '@/features/clock/domain/shiftSnapshot.types';
import { deriveRoleId } from '@/features/jobs/domain/roles';

import { assertFileIncludes, assertSameItems } from './assertions';
import {
  findType,
  listKotlinFields,
  listKotlinJsonKeys,
  listNativeMembers,
  listSwiftFields,
  listTypeScriptMembers,
} from './declarations';
import { LOCAL_MODULES } from './localModules';
import { listFiles, parseFile } from './sourceFiles';

/** The records that TypeScript, Swift and Kotlin exchange as JSON files, by native type name. */
const RECORD_SHAPES: Record<string, Record<string, z.ZodType>> = {
  ShiftAction: shiftActionSchema.shape,
  ShiftSnapshot: shiftSnapshotSchema.shape,
  SnapshotJob: snapshotJobSchema.shape,
  SnapshotLabels: snapshotLabelsSchema.shape,
  SnapshotShift: snapshotShiftSchema.shape,
};

export function checkModuleInterfaces(): void {
  for (const { directory, declarationPath, sourceExtensions } of LOCAL_MODULES) {
    const expected = listTypeScriptMembers(parseFile(declarationPath));
    for (const extension of sourceExtensions) {
      const members = listFiles(directory, extension).map(parseFile).flatMap(listNativeMembers);
      assertSameItems(members, expected, `The ${extension} definition of ${directory}`);
    }
  }
}

export function checkRecordFields(): void {
  const swiftFiles = listFiles('modules', '.swift').map(parseFile);
  const kotlinFiles = listFiles('modules', '.kt').map(parseFile);

  for (const [typeName, shape] of Object.entries(RECORD_SHAPES)) {
    const expected = Object.entries(shape).map(([name, schema]) =>
      schema.safeParse(undefined).success ? `${name}?` : name,
    );
    const dataClass = findType(kotlinFiles, typeName);
    assertSameItems(listSwiftFields(findType(swiftFiles, typeName)), expected, `Swift ${typeName}`);
    assertSameItems(listKotlinFields(dataClass), expected, `Kotlin ${typeName}`);
    for (const keys of listKotlinJsonKeys(dataClass)) {
      assertSameItems(keys, Object.keys(shape), `The JSON of Kotlin ${typeName}`);
    }
  }
}

/** After an update, the widget reads a version 1 snapshot until the app first runs. */
export function checkRoleIdDerivation(): void {
  for (const fileName of ['ShiftModels.swift', 'ShiftModels.kt']) {
    const [filePath = fileName] = listFiles('modules', fileName);
    assertFileIncludes(filePath, `"${deriveRoleId(undefined)}"`);
    assertFileIncludes(filePath, `"${deriveRoleId('')}" + `);
  }
}
