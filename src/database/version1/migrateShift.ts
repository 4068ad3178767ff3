import { z } from 'zod';

import { deriveRoleId } from '@/features/jobs/domain/roles';
import { isCorrection } from '@/features/shifts/domain/corrections';
import type { EditEntry, PunchSource } from '@/features/shifts/domain/shift.types';
import { parseJson } from '@/utils/json';

// These schemas name the version 1 fields that the migration reads. The others pass through.

const entrySchema = z.object({
  editedAtMs: z.number(),
  field: z.string(),
  oldValue: z.string(),
  newValue: z.string(),
});
type Version1Entry = z.infer<typeof entrySchema>;

const runningShiftSchema = z.looseObject({
  role: z.string().optional(),
  startedRetroactively: z.boolean(),
});

/** Compiled, because a month is migrated at each launch until it is next written. */
const shiftSchema = z.compile(
  runningShiftSchema.extend({
    time: z.looseObject({ startMs: z.number().optional(), endMs: z.number().optional() }),
    cashTipsCents: z.number(),
    cardTipsCents: z.number(),
    createdAtMs: z.number(),
    updatedAtMs: z.number(),
    history: z.array(entrySchema),
  }),
);
type Version1Shift = z.infer<typeof shiftSchema>;

const punchValueSchema = z.object({ instantMs: z.number() });

const TIP_FIELDS = ['cashTipsCents', 'cardTipsCents', 'pool'];
function migrateEntry(entry: Version1Entry): EditEntry {
  const migratedEntry = { ...entry, isCorrection: isCorrection(entry) };
  if (entry.field !== 'role') return migratedEntry;
  return {
    ...migratedEntry,
    field: 'roleId',
    isCorrection: true,
    oldValue: deriveRoleId(entry.oldValue || undefined),
    newValue: deriveRoleId(entry.newValue || undefined),
  };
}

/** A tap made the start equal to the creation time, and the end equal to the first update time. */
function getOriginalSources(shift: Version1Shift): [start: PunchSource, end: PunchSource] {
  const { time, history, createdAtMs, updatedAtMs, startedRetroactively } = shift;
  const startEdit = history.find(({ field }) => field === 'start');
  const startMs = startEdit
    ? parseJson(startEdit.oldValue, punchValueSchema)?.instantMs
    : time.startMs;
  if (!startedRetroactively && startMs !== createdAtMs) {
    const source: PunchSource = {
      kind: shift.importId ? 'import' : 'manual',
      enteredAtMs: createdAtMs,
    };
    return [source, source];
  }
  const startSource: PunchSource = { kind: startedRetroactively ? 'manual' : 'punch' };
  if (history.length > 0) return [startSource, { kind: 'unknown' }];
  return [
    startSource,
    time.endMs === updatedAtMs ? { kind: 'punch' } : { kind: 'manual', enteredAtMs: updatedAtMs },
  ];
}

function findEditedSource({ history }: Version1Shift, punchField: string): PunchSource | undefined {
  const edit = history.findLast(({ field }) => field === punchField || field === 'workedMinutes');
  return edit && { kind: 'manual', enteredAtMs: edit.editedAtMs };
}

function findTipsEnteredAtMs(shift: Version1Shift): number | undefined {
  const tipEntries = shift.history.filter(({ field }) => TIP_FIELDS.includes(field));
  const wasCreatedWithTips = TIP_FIELDS.some((tipField) => {
    const firstEntry = tipEntries.find(({ field }) => field === tipField);
    return firstEntry ? isCorrection(firstEntry) : Boolean(shift[tipField]);
  });
  return wasCreatedWithTips ? shift.createdAtMs : tipEntries[0]?.editedAtMs;
}

export function migrateShift(value: unknown): object {
  const shift = shiftSchema.parse(value);
  const [startSource, endSource] = getOriginalSources(shift);
  return {
    ...shift,
    roleId: deriveRoleId(shift.role),
    roleChanges: [],
    startSource: findEditedSource(shift, 'start') ?? startSource,
    endSource: findEditedSource(shift, 'end') ?? endSource,
    tipsEnteredAtMs: findTipsEnteredAtMs(shift),
    history: shift.history.map(migrateEntry),
  };
}

export function migrateRunningShift(value: unknown): object {
  const shift = runningShiftSchema.parse(value);
  const startSource: PunchSource = { kind: shift.startedRetroactively ? 'manual' : 'punch' };
  return { ...shift, roleId: deriveRoleId(shift.role), roleChanges: [], startSource };
}
