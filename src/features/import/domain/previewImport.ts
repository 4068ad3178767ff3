import type { Job } from '@/features/jobs/domain/job.types';
import type { ShiftsByMonth } from '@/features/shifts/domain/shift.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import { scaleProgress, type BatchOptions } from '@/utils/batches';
import { addDays, type CalendarDate } from '@/utils/calendarDate';

import { type AmbiguousTips, findAmbiguousTips, listIgnoredHeaders } from './columnChecks';
import { hasAnyField, hasDates } from './columnMapping';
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
  HoursFraction,
  SeparatorRole,
  ShiftRow,
  UnreadableRow,
} from './import.types';
import { assignJobs, type JobAssignment, type JobChoices, toJobKey } from './jobAssignments';
import { readShiftRows } from './readShiftRows';
import { selectNewRows } from './selectNewRows';
import { removeSummaryRows } from './summaryRows';

/** The detected columns, with the user's corrections and answers. */
export interface ImportChoices extends JobChoices {
  mapping: ColumnMapping;
  dateOrder?: DateOrder;
  separatorRole?: SeparatorRole;
  hoursFraction?: HoursFraction;
  isTipTotalConfirmed?: boolean;
}

export interface PreviewRequest {
  table: CsvTable;
  choices: ImportChoices;
  jobs: readonly Job[];
  defaultJob: Job;
  /** The whole history, or duplicates would be missed. */
  shiftsByMonth: ShiftsByMonth;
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
    | 'dateOrder'
    | 'separatorRole'
    | 'hoursFraction'
    | 'tipTotal'
    | 'unknownJobs';
  plan?: ImportPlan;
  assignments: JobAssignment[];
  ambiguousDate?: AmbiguousDate;
  ambiguousAmount?: AmbiguousAmount;
  ambiguousHours?: string;
  ambiguousTips?: AmbiguousTips;
}

function findColumnQuestion(table: CsvTable, mapping: ColumnMapping): ImportPreview['question'] {
  if (!mapping.includes('date') && !hasDates(table, mapping.indexOf('start'))) return 'dateColumn';
  const hasClockTimes = mapping.includes('start') && mapping.includes('end');
  return hasClockTimes || hasAnyField(mapping, ['hours', 'minutes']) ? undefined : 'timeColumn';
}

/** Works out what an import would add. Rejects once `options.signal` is aborted. */
export async function previewImport(
  request: PreviewRequest,
  options: BatchOptions = {},
): Promise<ImportPreview> {
  const { choices } = request;
  const { mapping } = choices;
  const columnQuestion = findColumnQuestion(request.table, mapping);
  if (columnQuestion) return { question: columnQuestion, assignments: [] };

  const table = removeSummaryRows(request.table, mapping);
  const dates = await detectDateOrder(table, mapping, scaleProgress(options, 0, 0.2));
  const { ambiguousDate } = dates;
  const ambiguousAmount = findAmbiguousAmount(table, mapping);
  const ambiguousHours = findAmbiguousHours(table, mapping);
  const ambiguousTips = findAmbiguousTips(table, mapping);
  const assignments = assignJobs(table, mapping, request, choices);
  const preview = { assignments, ambiguousDate, ambiguousAmount, ambiguousHours, ambiguousTips };
  if (ambiguousDate && !choices.dateOrder) return { ...preview, question: 'dateOrder' };
  if (ambiguousAmount && !choices.separatorRole) return { ...preview, question: 'separatorRole' };
  if (ambiguousHours && !choices.hoursFraction) return { ...preview, question: 'hoursFraction' };
  if (ambiguousTips && !choices.isTipTotalConfirmed) return { ...preview, question: 'tipTotal' };
  const hasUnassignedJob = assignments.some(
    ({ key, isUnknown }) => isUnknown && !choices.jobIds?.has(key),
  );
  if (hasUnassignedJob && !choices.unknownJobAction) return { ...preview, question: 'unknownJobs' };

  const jobsByKey = new Map(assignments.map(({ key, job }) => [key, job]));
  const { shiftRows, unreadableRows, dayOffCount } = await readShiftRows(
    table,
    {
      mapping,
      conventions: {
        dateOrder: dates.dateOrder ?? choices.dateOrder,
        separatorRole: choices.separatorRole ?? 'thousands',
        hoursFraction: (ambiguousHours && choices.hoursFraction) || 'decimal',
        uses24HourClock: detect24HourClock(table, mapping),
      },
      findJob: (jobName) => jobsByKey.get(toJobKey(jobName)),
      timeZone: request.timeZone,
      // A shift from a time zone further east can be dated tomorrow.
      latestDate: addDays(request.today, 1),
    },
    scaleProgress(options, 0.2, 0.85),
  );
  const { newRows, overlappingRows } = await selectNewRows(
    shiftRows,
    listAllShifts(request.shiftsByMonth),
    scaleProgress(options, 0.85, 1),
  );
  for (const { lineNumber } of overlappingRows) {
    unreadableRows.push({ lineNumber, reason: 'overlap' });
  }
  unreadableRows.sort((first, second) => first.lineNumber - second.lineNumber);
  const duplicateCount = shiftRows.length - newRows.length - overlappingRows.length;
  const ignoredHeaders = listIgnoredHeaders(table, mapping);
  return {
    ...preview,
    plan: { newRows, unreadableRows, duplicateCount, dayOffCount, ignoredHeaders },
  };
}
