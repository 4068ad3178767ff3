import type { Job } from '@/features/jobs/domain/job.types';
import { deriveRoleId, listRoles, MAIN_ROLE_ID } from '@/features/jobs/domain/roles';
import { getStartDate } from '@/features/shifts/domain/clockTime';
import type { ShiftValues } from '@/features/shifts/domain/shift.types';
import { MAX_NOTES_LENGTH, MAX_SECTION_LENGTH } from '@/features/shifts/domain/shiftLimits';
import { type BatchOptions, mapBatches } from '@/utils/batches';
import { type CalendarDate, countDaysBetween } from '@/utils/calendarDate';
import { joinParts } from '@/utils/text';

import { hasNonZeroDigit, isBlankCell, normalizeCell } from './cellText';
import { parseDateCell } from './dateCells';
import type {
  ColumnMapping,
  CsvRow,
  CsvTable,
  FileConventions,
  ShiftRow,
  UnreadableRow,
} from './import.types';
import { catchRowError, ImportRowError } from './importErrors';
import { CLOCK_TIME_FIELDS } from './importFields';
import { parseDecimalCell } from './numberCells';
import { readDate } from './readClockTime';
import { readShiftTime } from './readShiftTime';
import { readTipAmounts, readTipOutDetails } from './readTips';
import { createRowReader, indexColumns, type RowReader } from './rowReader';

interface RowContext {
  mapping: ColumnMapping;
  conventions: FileConventions;
  /** Returns undefined for a job name whose rows are left out. */
  findJob: (jobName: string) => Job | undefined;
  timeZone: string;
  latestDate: CalendarDate;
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

function readRoleId(row: RowReader, job: Job): string {
  const text = row.getText('role');
  if (isBlankCell(text)) return MAIN_ROLE_ID;
  const role = listRoles(job).find(({ name = '' }) => normalizeCell(name) === normalizeCell(text));
  return role?.id ?? deriveRoleId(text);
}

function readDistance(row: RowReader): ShiftValues['distance'] {
  const miles = row.readValue('miles', parseDecimalCell, 'invalidValue');
  if (miles !== undefined) return { value: miles, unit: 'mi' };
  const kilometers = row.readValue('kilometers', parseDecimalCell, 'invalidValue');
  return kilometers === undefined ? undefined : { value: kilometers, unit: 'km' };
}

/** Returns undefined for a day off: a row with no hours and no tips. */
function readShift(
  row: RowReader,
  job: Job,
  context: RowContext,
): Pick<ShiftRow, 'values' | 'hasTimesInNotes'> | undefined {
  const date = readShiftDate(row);
  const time = readShiftTime(row, job, date, context.timeZone);
  const tips = readTipAmounts(row);
  const timeTexts = CLOCK_TIME_FIELDS.map(row.getText).filter((text) => !isBlankCell(text));
  // Several equal times, as in 0:00 to 0:00, are placeholders.
  const hasTimes = timeTexts.length === 1 || new Set(timeTexts).size > 1;
  const hasHours = time
    ? time.kind === 'clock' || (time.kind === 'duration' && time.workedMinutes > 0)
    : hasNonZeroDigit(row.getText('overtimeHours'));
  if (!hasHours && !hasTimes && !Object.values(tips).some(Boolean)) return undefined;
  if (!time) throw new ImportRowError('missingTime');
  if (date > context.latestDate) throw new ImportRowError('futureDate');

  const currency = row.getText('currency').toUpperCase();
  if (/^[A-Z]{3}$/.test(currency) && currency !== job.currency) {
    throw row.createError('otherCurrency', 'currency');
  }
  const hasTimesInNotes = hasTimes && time.kind === 'duration';
  const notes = joinParts([row.getText('notes'), hasTimesInNotes && timeTexts.join(' – ')], '\n');
  if (notes.length > MAX_NOTES_LENGTH) throw row.createError('textTooLong', 'notes');
  const section = row.getText('section');
  if (section.length > MAX_SECTION_LENGTH) throw row.createError('textTooLong', 'section');

  const values: ShiftValues = {
    ...tips,
    ...readTipOutDetails(row, job, tips.tipOutCents),
    jobId: job.id,
    roleId: readRoleId(row, job),
    roleChanges: [],
    date: time.kind === 'clock' ? getStartDate(time) : date,
    time,
    isRestDay: row.readBoolean('restDay'),
    salesCents: row.readCents('sales'),
    serviceChargeCents: row.readCents('serviceCharge') ?? 0,
    distance: readDistance(row),
    section,
    notes,
    photos: [],
  };
  return { values, hasTimesInNotes };
}

export async function readShiftRows(
  { headers, rows }: CsvTable,
  context: RowContext,
  options: BatchOptions,
): Promise<{ shiftRows: ShiftRow[]; unreadableRows: UnreadableRow[]; dayOffCount: number }> {
  const columnIndexes = indexColumns(context.mapping);
  const shiftRows: ShiftRow[] = [];
  const unreadableRows: UnreadableRow[] = [];
  let dayOffCount = 0;

  function appendRow({ lineNumber, cells }: CsvRow): void {
    const row = createRowReader(cells, columnIndexes, context.conventions);
    const job = context.findJob(row.getText('job'));
    if (!job) return;
    const hasExtraCells = cells.slice(headers.length).some(Boolean);
    const result = hasExtraCells
      ? new ImportRowError('extraCells')
      : catchRowError(() => readShift(row, job, context));
    if (result instanceof ImportRowError) {
      unreadableRows.push({ lineNumber, reason: result.reason, cell: result.cell });
    } else if (result) {
      shiftRows.push({ ...result, lineNumber, job });
    } else {
      dayOffCount += 1;
    }
  }

  await mapBatches(rows, (batch) => batch.forEach(appendRow), options);
  return { shiftRows, unreadableRows, dayOffCount };
}
