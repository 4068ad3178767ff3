import type { Job } from '@/features/jobs/domain/job.types';
import { findRole } from '@/features/jobs/domain/roles';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import type { ShiftValues } from '@/features/shifts/domain/shift.types';
import { MAX_NOTES_LENGTH, MAX_SECTION_LENGTH } from '@/features/shifts/domain/shiftLimits';
import { type BatchOptions, mapItemsInBatches } from '@/utils/batches';
import { addDays, type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import { MAX_CENTS } from '@/utils/money';
import { joinParts } from '@/utils/text';

import { hasNonZeroDigit, isBlankCell } from './cellText';
import { parseDateCell } from './dateCells';
import type {
  ColumnMapping,
  CsvRow,
  CsvTable,
  FileConventions,
  ShiftRow,
  SkippedRow,
  SkipReason,
  UnreadableRow,
} from './import.types';
import { catchRowError, ImportRowError } from './importErrors';
import { CLOCK_TIME_FIELDS, type ImportField } from './importFields';
import { parseDecimalCell } from './numberCells';
import { readDate } from './readClockTime';
import { readRoleChanges, readRoleId } from './readRoles';
import { readStatedTime, toShiftTime } from './readShiftTime';
import { readTips } from './readTips';
import type { RoleResolver } from './roleAssignments';
import { createRowReader, indexColumns, type RowReader } from './rowReader';

const PAID_BREAK_FIELDS: readonly ImportField[] = ['paidBreaks', 'breakName'];
const UNPAID_BREAK_FIELDS: readonly ImportField[] = ['unpaidBreaks', 'breakMinutes', 'breakStart'];

type RowResult = Omit<ShiftRow, 'lineNumber'>;

interface RowContext {
  mapping: ColumnMapping;
  conventions: FileConventions;
  /** Returns undefined for a job name whose rows are left out. */
  findJob: (jobName: string) => Job | undefined;
  roles: RoleResolver;
  timeZone: string;
  nowMs: number;
  today: CalendarDate;
}

function readShiftDate(row: RowReader): CalendarDate {
  const date = readDate(row, 'start', 'date');
  if (!date) throw new ImportRowError('missingDate');
  // A business day can differ from the start's date, but only by one day.
  const columnDate = parseDateCell(row.getText('date'), row.conventions.dateOrder) ?? date;
  if (Math.abs(countDaysBetween(columnDate, date)) > 1)
    throw row.createError('dateMismatch', 'start');
  return date;
}

function readDistance(row: RowReader): ShiftValues['distance'] {
  const miles = row.readValue('miles', parseDecimalCell, 'invalidValue');
  if (miles !== undefined) return { value: miles, unit: 'mi' };
  const kilometers = row.readValue('kilometers', parseDecimalCell, 'invalidValue');
  return kilometers === undefined ? undefined : { value: kilometers, unit: 'km' };
}

function parseCount(text: string): number | undefined {
  const count = parseDecimalCell(text);
  return Number.isSafeInteger(count) ? count : undefined;
}

function readServiceChargeCents(row: RowReader): number | undefined {
  const chargeCents = row.readCents('serviceCharge');
  const gratuityCents = row.readCents('gratuity');
  if (gratuityCents === undefined) return chargeCents;
  const cents = gratuityCents + (chargeCents ?? 0);
  if (cents > MAX_CENTS) throw row.createError('invalidAmount', 'gratuity');
  return cents;
}

/** Reads the values that depend on neither the time nor the tips. */
function readDetails(row: RowReader, job: Job): Partial<ShiftValues> {
  const currency = row.getText('currency').toUpperCase();
  if (/^[A-Z]{3}$/.test(currency) && currency !== job.currency) {
    throw row.createError('otherCurrency', 'currency');
  }
  const section = row.getText('section');
  if (section.length > MAX_SECTION_LENGTH) throw row.createError('textTooLong', 'section');
  return {
    isRestDay: row.readBoolean('restDay'),
    missedMealBreak: row.readBoolean('missedMealBreak'),
    missedRestBreak: row.readBoolean('missedRestBreak'),
    salesCents: row.readCents('sales'),
    serviceChargeCents: readServiceChargeCents(row),
    deliveryCount: row.readValue('deliveries', parseCount, 'invalidValue'),
    distance: readDistance(row),
    section: section || undefined,
    notes: row.getText('notes') || undefined,
  };
}

function readShift(row: RowReader, context: RowContext): RowResult | SkipReason {
  const { conventions, roles, today } = context;
  const job = context.findJob(row.getText('job'));
  if (!job) return 'otherJob';
  if (row.getText('entryKind')) return 'notShift';
  const date = readShiftDate(row);
  // An export holds only logged shifts, and one from a time zone further east can be dated tomorrow.
  if (date > today && (!conventions.isOwnExport || date > addDays(today, 1))) return 'scheduled';

  const statedTime = readStatedTime(row, date, context.timeZone);
  const time = toShiftTime(job, statedTime);
  const tips = readTips(row, job);
  const details = readDetails(row, job);
  const { cashTipsCents, cardTipsCents, tipOutCents, pool } = tips.values;
  const hasTips = [
    cashTipsCents,
    cardTipsCents,
    tipOutCents,
    pool?.shareCents,
    details.serviceChargeCents,
  ].some(Boolean);
  if (time.kind === 'unknown' && hasNonZeroDigit(row.getText('overtimeHours'))) {
    throw new ImportRowError('missingTime');
  }
  if (!conventions.isOwnExport) {
    if (time.kind === 'unknown' && !hasTips) return 'dayOff';
    const { punchedTime } = statedTime;
    const hasEnded = punchedTime ? punchedTime.endMs <= context.nowMs : date < today || hasTips;
    if (!hasEnded) return 'scheduled';
  }

  const timeTexts = CLOCK_TIME_FIELDS.map(row.getText).filter((text) => !isBlankCell(text));
  // Several equal times, as in 0:00 to 0:00, are placeholders.
  const hasTimes = timeTexts.length === 1 || new Set(timeTexts).size > 1;
  const hasTimesInNotes = hasTimes && time.kind === 'duration';
  const notes = joinParts([details.notes, hasTimesInNotes && timeTexts.join(' – ')], '\n');
  if (notes.length > MAX_NOTES_LENGTH) throw row.createError('textTooLong', 'notes');
  const roleId = readRoleId(row, job, roles);
  const roleChanges = readRoleChanges(row, job, time, roles);

  return {
    ...statedTime,
    job,
    values: {
      ...details,
      ...tips.values,
      jobId: job.id,
      roleId: roleId ?? roles.getRoleId(job, ''),
      roleChanges: roleChanges ?? [],
      date: time.kind === 'clock' ? getStartDate(time) : date,
      time,
      isRestDay: details.isRestDay ?? false,
      missedMealBreak: details.missedMealBreak || undefined,
      missedRestBreak: details.missedRestBreak || undefined,
      serviceChargeCents: details.serviceChargeCents ?? 0,
      section: details.section ?? '',
      notes,
      photos: [],
    },
    statedValues: {
      ...details,
      ...tips.statedValues,
      // A name that is not one of the job's roles says nothing about the role of a stored shift.
      roleId: roleId && findRole(job, roleId)?.id,
      roleChanges,
    },
    tipTotal: tips.tipTotal,
    listsBreaks: {
      paid: PAID_BREAK_FIELDS.some(row.hasColumn),
      unpaid: time.kind === 'clock' && UNPAID_BREAK_FIELDS.some(row.hasColumn),
    },
    hasTimesInNotes,
  };
}

export async function readShiftRows(
  { headers, rows }: CsvTable,
  context: RowContext,
  options: BatchOptions,
): Promise<{ shiftRows: ShiftRow[]; unreadableRows: UnreadableRow[]; skippedRows: SkippedRow[] }> {
  const columnIndexes = indexColumns(context.mapping);
  const shiftRows: ShiftRow[] = [];
  const unreadableRows: UnreadableRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const hoursOnlyKeys = new Set<string>();

  /** A row that is saved without its clock times escapes the overlap check of stored shifts. */
  function isRepeatedRow({ job, values, punchedTime, statedMinutes }: RowResult): boolean {
    if (!punchedTime || values.time.kind === 'clock') return false;
    const key = [job.id, punchedTime.startMs, punchedTime.endMs, statedMinutes].join();
    const isRepeated = hoursOnlyKeys.has(key);
    hoursOnlyKeys.add(key);
    return isRepeated;
  }

  function appendRow(csvRow: CsvRow): void {
    const { lineNumber, cells } = csvRow;
    const row = createRowReader(csvRow, columnIndexes, context.conventions);
    const hasExtraCells = cells.slice(headers.length).some(Boolean);
    const result = hasExtraCells
      ? new ImportRowError('extraCells')
      : catchRowError(() => readShift(row, context));
    if (result instanceof ImportRowError) {
      unreadableRows.push({ lineNumber, reason: result.reason, cell: result.cell });
    } else if (typeof result === 'string') {
      skippedRows.push({ lineNumber, reason: result });
    } else if (isRepeatedRow(result)) {
      unreadableRows.push({ lineNumber, reason: 'overlap' });
    } else {
      shiftRows.push({ ...result, lineNumber });
    }
  }

  await mapItemsInBatches(rows, appendRow, options);
  return { shiftRows, unreadableRows, skippedRows };
}
