import type { Job } from '@/features/jobs/domain/job.types';
import type { Shift } from '@/features/shifts/domain/shift.types';
import { type BatchOptions, scaleProgress } from '@/utils/batches';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

import {
  type AmbiguousTotal,
  findAmbiguousOvertime,
  findAmbiguousTips,
  listIgnoredHeaders,
} from './columnChecks';
import { hasAnyField, isColumnOf } from './columnMapping';
import { containsDate } from './dateCells';
import {
  type AmbiguousAmount,
  type AmbiguousDate,
  detect24HourClock,
  detectDateOrder,
  findAmbiguousAmount,
  findAmbiguousHours,
} from './fileConventions';
import type {
  ColumnMapping,
  CsvTable,
  DateOrder,
  FileConventions,
  HoursFraction,
  SeparatorRole,
  ShiftRow,
  UnreadableRow,
} from './import.types';
import { assignJobs, type JobAssignment, type JobChoices, toJobKey } from './jobAssignments';
import { readShiftRows } from './readShiftRows';
import { selectNewRows } from './selectNewRows';
import { removeSummaryRows } from './summaryRows';
import { appendYears, findYearlessDate } from './yearlessDates';

/** The detected columns, with the user's corrections and answers. */
export interface ImportChoices extends JobChoices {
  mapping: ColumnMapping;
  /** The year of the first row, in a file whose dates have none. */
  firstYear?: number;
  dateOrder?: DateOrder;
  separatorRole?: SeparatorRole;
  hoursFraction?: HoursFraction;
  isTipTotalConfirmed?: boolean;
  isHoursTotalConfirmed?: boolean;
}

export interface PreviewRequest {
  table: CsvTable;
  choices: ImportChoices;
  jobs: readonly Job[];
  defaultJob: Job;
  storedShifts: readonly Shift[];
  timeZone: string;
  today: CalendarDate;
}

export interface ImportPlan {
  newRows: ShiftRow[];
  /** In line order. */
  unreadableRows: UnreadableRow[];
  duplicateCount: number;
  dayOffCount: number;
  ignoredHeaders: string[];
}

/** Has either the first unanswered `question` or the `plan`. */
export interface ImportPreview {
  question?:
    | 'dateColumn'
    | 'timeColumn'
    | 'firstYear'
    | 'dateOrder'
    | 'separatorRole'
    | 'hoursFraction'
    | 'tipTotal'
    | 'hoursTotal'
    | 'unknownJobs';
  plan?: ImportPlan;
  assignments: JobAssignment[];
  yearlessDate?: string;
  ambiguousDate?: AmbiguousDate;
  ambiguousAmount?: AmbiguousAmount;
  ambiguousHours?: string;
  ambiguousTips?: AmbiguousTotal;
  ambiguousOvertime?: AmbiguousTotal;
}

function findColumnQuestion(table: CsvTable, mapping: ColumnMapping): ImportPreview['question'] {
  const hasDates =
    mapping.includes('date') || isColumnOf(table, mapping.indexOf('start'), containsDate);
  if (!hasDates) return 'dateColumn';
  const hasClockTimes = mapping.includes('start') && mapping.includes('end');
  const hasLength = hasAnyField(mapping, ['timeRange', 'hours', 'regularHours', 'minutes']);
  return hasClockTimes || hasLength ? undefined : 'timeColumn';
}

function findOpenQuestion(
  preview: ImportPreview,
  choices: ImportChoices,
): ImportPreview['question'] {
  if (preview.yearlessDate && !choices.firstYear) return 'firstYear';
  if (preview.ambiguousDate && !choices.dateOrder) return 'dateOrder';
  if (preview.ambiguousAmount && !choices.separatorRole) return 'separatorRole';
  if (preview.ambiguousHours && !choices.hoursFraction) return 'hoursFraction';
  if (preview.ambiguousTips && !choices.isTipTotalConfirmed) return 'tipTotal';
  if (preview.ambiguousOvertime && !choices.isHoursTotalConfirmed) return 'hoursTotal';
  const hasUnassignedJob = preview.assignments.some(
    ({ key, isUnknown }) => isUnknown && !choices.jobIds?.has(key),
  );
  return hasUnassignedJob && !choices.unknownJobAction ? 'unknownJobs' : undefined;
}

async function createPlan(
  request: PreviewRequest,
  assignments: readonly JobAssignment[],
  conventions: FileConventions,
  options: BatchOptions,
): Promise<ImportPlan> {
  const { table } = request;
  const { mapping } = request.choices;
  const jobsByKey = new Map(assignments.map(({ key, job }) => [key, job]));
  const { shiftRows, unreadableRows, dayOffCount } = await readShiftRows(
    table,
    {
      mapping,
      conventions,
      findJob: (jobName) => jobsByKey.get(toJobKey(jobName)),
      timeZone: request.timeZone,
      // A shift from a time zone further east can be dated tomorrow.
      latestDate: addDays(request.today, 1),
    },
    scaleProgress(options, 0.2, 0.85),
  );
  const { newRows, overlappingRows } = await selectNewRows(
    shiftRows,
    request.storedShifts,
    scaleProgress(options, 0.85, 1),
  );
  for (const { lineNumber } of overlappingRows) {
    unreadableRows.push({ lineNumber, reason: 'overlap' });
  }
  unreadableRows.sort((first, second) => first.lineNumber - second.lineNumber);
  const duplicateCount = shiftRows.length - newRows.length - overlappingRows.length;
  const ignoredHeaders = listIgnoredHeaders(table, mapping);
  return { newRows, unreadableRows, duplicateCount, dayOffCount, ignoredHeaders };
}

/** Calculates the result of an import without storing it. Rejects once `options.signal` is aborted. */
export async function previewImport(
  request: PreviewRequest,
  options: BatchOptions = {},
): Promise<ImportPreview> {
  const { choices } = request;
  const { mapping, firstYear } = choices;
  const columnQuestion = findColumnQuestion(request.table, mapping);
  if (columnQuestion) return { question: columnQuestion, assignments: [] };

  const table = removeSummaryRows(request.table, mapping);
  const yearlessDate = findYearlessDate(table, mapping);

  /** Detecting the date order needs years, and finding where the year changes needs the order. */
  function getDatedTable(dateOrder?: DateOrder): CsvTable {
    return yearlessDate && firstYear ? appendYears(table, mapping, firstYear, dateOrder) : table;
  }

  const dates = await detectDateOrder(getDatedTable(), mapping, scaleProgress(options, 0, 0.2));
  const preview: ImportPreview = {
    assignments: assignJobs(table, mapping, request, choices),
    yearlessDate,
    ambiguousDate: dates.ambiguousDate,
    ambiguousAmount: findAmbiguousAmount(table, mapping),
    ambiguousHours: findAmbiguousHours(table, mapping),
    ambiguousTips: findAmbiguousTips(table, mapping),
    ambiguousOvertime: findAmbiguousOvertime(table, mapping),
  };
  const question = findOpenQuestion(preview, choices);
  if (question) return { ...preview, question };

  const dateOrder = dates.dateOrder ?? choices.dateOrder;
  const conventions: FileConventions = {
    dateOrder,
    separatorRole: choices.separatorRole ?? 'thousands',
    hoursFraction: (preview.ambiguousHours && choices.hoursFraction) || 'decimal',
    uses24HourClock: detect24HourClock(table, mapping),
  };
  const datedRequest = { ...request, table: getDatedTable(dateOrder) };
  const plan = await createPlan(datedRequest, preview.assignments, conventions, options);
  return { ...preview, plan };
}
