import {
  type CellFormat,
  type ExportColumn,
  OPTIONAL_COLUMNS,
  STANDARD_COLUMNS,
} from '@/features/csvExport/domain/exportColumns';
import { formatShiftCells } from '@/features/csvExport/domain/formatShiftCells';
import type { Job } from '@/features/jobs/domain/job.types';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import { calculateNetTipsCents } from '@/features/shifts/domain/netTips';
import type {
  RoleChange,
  ShiftTime,
  ShiftValues,
  TipOutItem,
} from '@/features/shifts/domain/shift.types';
import { toEpochMinute } from '@/utils/localTime';

import type { ShiftRow, TipTotal } from './import.types';
import { mergeTime } from './mergeTime';

/** These follow from other columns. */
const DERIVED_COLUMNS: readonly ExportColumn[] = [
  'endDate',
  'timeZone',
  'utcOffset',
  'unsplitTips',
];
const COMPARED_COLUMNS = [...STANDARD_COLUMNS, ...OPTIONAL_COLUMNS].filter(
  (column) => !DERIVED_COLUMNS.includes(column),
);
const COMPARISON_FORMAT: CellFormat = {
  formatCents: (cents) => String(cents || ''),
  formatDecimal: (value) => (value ? value.toFixed(2) : ''),
  formatHours: String,
  formatTime: String,
  formatText: normalizeWhitespace,
  formatJobName: ({ id }) => id,
  trueText: 'true',
};

function normalizeWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Lists the columns in which an export of the two shifts of `job` would differ. */
export function listChangedColumns(
  job: Job,
  stored: ShiftValues,
  merged: ShiftValues,
): ExportColumn[] {
  const storedCells = formatShiftCells(job, stored, COMPARISON_FORMAT);
  const mergedCells = formatShiftCells(job, merged, COMPARISON_FORMAT);
  return COMPARED_COLUMNS.filter((column) =>
    column === 'job'
      ? stored.jobId !== merged.jobId
      : (storedCells[column] ?? '') !== (mergedCells[column] ?? ''),
  );
}

/** Puts the difference from `tipTotal` in the card tips. Some logs take the tip-out off a total. */
function applyTipTotal(shift: ShiftValues, tipTotal: TipTotal | undefined): ShiftValues {
  const netCents = calculateNetTipsCents(shift);
  if (!tipTotal || tipTotal.cents === netCents) return shift;
  const storedCents = shift.cashTipsCents + shift.cardTipsCents;
  const grossCents =
    tipTotal.kind === 'gross'
      ? tipTotal.cents
      : Math.max(0, storedCents + tipTotal.cents - netCents);
  if (grossCents === storedCents) return shift;
  const cashTipsCents = Math.min(shift.cashTipsCents, grossCents);
  return { ...shift, cashTipsCents, cardTipsCents: grossCents - cashTipsCents };
}

/** A file has no rule behind an amount, so the stored items stay while their amounts agree. */
function mergeTipOutItems(storedItems: TipOutItem[], fileItems = storedItems): TipOutItem[] {
  const toKey = (items: TipOutItem[]): string => items.map((item) => item.amountCents).join();
  return toKey(storedItems) === toKey(fileItems) ? storedItems : fileItems;
}

function mergeRoleChanges(
  time: ShiftTime,
  storedChanges: RoleChange[],
  fileChanges = storedChanges,
): RoleChange[] {
  if (time.kind !== 'clock') return [];
  const toKey = (changes: RoleChange[]): string =>
    changes.map(({ startMs, roleId }) => `${toEpochMinute(startMs)}/${roleId}`).join();
  const changes = toKey(storedChanges) === toKey(fileChanges) ? storedChanges : fileChanges;
  return changes.filter(({ startMs }) => startMs >= time.startMs && startMs <= time.endMs);
}

/** Returns `stored` with the values that `row` has cells for. A blank cell changes nothing. */
export function mergeRow(stored: ShiftValues, row: ShiftRow): ShiftValues {
  const { job, values, statedValues } = row;
  const statedEntries = Object.entries(statedValues).filter(([, value]) => value !== undefined);
  const merged = applyTipTotal({ ...stored, ...Object.fromEntries(statedEntries) }, row.tipTotal);
  const time = mergeTime(stored, row);
  const hasOtherCardTips = merged.cardTipsCents !== stored.cardTipsCents;
  const hasOtherBasis =
    hasOtherCardTips ||
    merged.cashTipsCents !== stored.cashTipsCents ||
    merged.salesCents !== stored.salesCents;
  const hasTipOutRules = job.tipOutRules.length > 0 || stored.tipOutItems.length > 0;
  return {
    ...merged,
    jobId: job.id,
    roleId: stored.jobId === job.id ? merged.roleId : values.roleId,
    date: time.kind === 'clock' ? getStartDate(time) : values.date,
    time,
    roleChanges: mergeRoleChanges(time, stored.roleChanges, statedValues.roleChanges),
    hasUnsplitTips: hasOtherCardTips ? values.hasUnsplitTips : stored.hasUnsplitTips,
    tipOutItems: mergeTipOutItems(stored.tipOutItems, statedValues.tipOutItems),
    // The editor would otherwise recalculate the tip-out from the imported amounts.
    tipOutOverridden:
      stored.tipOutOverridden ||
      merged.tipOutCents !== stored.tipOutCents ||
      (hasOtherBasis && hasTipOutRules),
    // The stored notes can end with the times that an import of this row added.
    notes: stored.notes === values.notes ? stored.notes : merged.notes,
  };
}
