import type { Job } from '@/features/jobs/domain/job.types';
import { listAllShifts } from '@/features/shifts/domain/shiftQueries';
import type { ExistingShifts } from '@/features/shifts/domain/shiftValidation';
import { type BatchOptions, completeStep, scaleProgress } from '@/utils/batches';
import { memoizeByKey } from '@/utils/memoize';
import { getZonedTime } from '@/utils/timeZone';

import { detectClockFormat } from './clockFormat';
import { findAmbiguousOvertime, findAmbiguousTips, listIgnoredHeaders } from './columnChecks';
import { compareRows, type RowComparison } from './compareRows';
import {
  detectDateOrder,
  findAmbiguousAmount,
  findAmbiguousDuration,
  findAmbiguousHours,
  isOwnExport,
} from './fileConventions';
import type {
  CsvTable,
  DateOrder,
  FileConventions,
  SkippedRow,
  UnreadableRow,
} from './import.types';
import {
  type Ambiguities,
  findColumnQuestion,
  findOpenQuestion,
  type ImportChoices,
  type ImportQuestion,
} from './importQuestions';
import { assignJobs, toJobKey } from './jobAssignments';
import { normalizeTable } from './normalizeTable';
import { readShiftRows } from './readShiftRows';
import { createRoleResolver } from './roleAssignments';
import { selectShiftLines } from './selectShiftLines';
import { selectWorkerRows } from './selectWorkerRows';
import { appendYears, findYearlessDate } from './yearlessDates';

interface PreviewRequest {
  table: CsvTable;
  choices: ImportChoices;
  /** Every job on the phone, also those that can take no new shift. */
  jobs: readonly Job[];
  defaultJob: Job;
  /** Every month must be loaded. */
  existingShifts: ExistingShifts;
  timeZone: string;
  nowMs: number;
}

/** Every line of a file, compared with `existingShifts`. */
export interface FileComparison extends RowComparison {
  existingShifts: ExistingShifts;
  skippedRows: SkippedRow[];
  unreadableRows: UnreadableRow[];
  ignoredHeaders: string[];
}

/** Has either the first unanswered `question` or the `comparison`. */
export interface ImportPreview extends Ambiguities {
  question?: ImportQuestion;
  comparison?: FileComparison;
}

/** Decides what no single cell can tell, from the whole table or else from the user's answers. */
async function inspectTable(
  request: PreviewRequest,
  options: BatchOptions,
): Promise<{ ambiguities: Ambiguities; conventions: FileConventions; datedTable: CsvTable }> {
  const { table, choices } = request;
  const { mapping, firstYear } = choices;
  const yearlessDate = findYearlessDate(table, mapping);

  /** Detecting the date order needs years, and finding where the year changes needs the order. */
  function getDatedTable(dateOrder?: DateOrder): CsvTable {
    return yearlessDate && firstYear ? appendYears(table, mapping, firstYear, dateOrder) : table;
  }

  await completeStep(options, 0);
  const dates = await detectDateOrder(getDatedTable(), mapping, scaleProgress(options, 0, 0.5));
  await completeStep(options, 0.5);
  const clock = await detectClockFormat(table, mapping, scaleProgress(options, 0.5, 0.9));
  await completeStep(options, 0.9);
  const ambiguousAmount = findAmbiguousAmount(table, mapping);
  await completeStep(options, 1);
  const ambiguousHours = findAmbiguousHours(table, mapping);
  const dateOrder = dates.dateOrder ?? choices.dateOrder;
  return {
    ambiguities: {
      assignments: assignJobs(table, mapping, request, choices),
      yearlessDate,
      ambiguousDate: dates.ambiguousDate,
      ambiguousDuration: findAmbiguousDuration(table, mapping),
      ambiguousTimes: clock.ambiguousTimes,
      ambiguousAmount,
      ambiguousHours,
      ambiguousTips: findAmbiguousTips(table, mapping),
      ambiguousOvertime: findAmbiguousOvertime(table, mapping),
    },
    conventions: {
      dateOrder,
      separatorRole: choices.separatorRole ?? 'thousands',
      hoursFraction: (ambiguousHours && choices.hoursFraction) || 'decimal',
      clockFormat: clock.clockFormat ?? choices.clockFormat ?? '12Hour',
      isOwnExport: isOwnExport(mapping),
    },
    datedTable: getDatedTable(dateOrder),
  };
}

/** Reads a file and compares it with the stored shifts. Rejects once `options.signal` is aborted. */
export async function previewImport(
  request: PreviewRequest,
  options: BatchOptions = {},
): Promise<ImportPreview> {
  const { existingShifts, timeZone, nowMs } = request;
  const { table, mapping } = normalizeTable(request.table, request.choices.mapping);
  const choices = { ...request.choices, mapping };
  const columnQuestion = findColumnQuestion(table, choices);
  if (columnQuestion) return { question: columnQuestion, assignments: [] };

  const lines = await selectShiftLines(table, mapping, scaleProgress(options, 0, 0.05));
  const worker = selectWorkerRows(lines.rows, choices.workerName);
  const workerNames = worker.workerNames.length > 1 ? worker.workerNames : undefined;
  // Other people's rows would raise questions that the user's own do not.
  const workerQuestion = findOpenQuestion({ workerNames, assignments: [] }, choices);
  if (workerQuestion) return { question: workerQuestion, workerNames, assignments: [] };

  const { ambiguities, conventions, datedTable } = await inspectTable(
    { ...request, table: { ...table, rows: worker.rows }, choices },
    scaleProgress(options, 0.05, 0.2),
  );
  ambiguities.workerNames = workerNames;
  const fileQuestion = findOpenQuestion(ambiguities, choices);
  if (fileQuestion) return { ...ambiguities, question: fileQuestion };

  const jobsByKey = new Map(ambiguities.assignments.map(({ key, job }) => [key, job]));
  const findJob = memoizeByKey((jobName: string) => jobsByKey.get(toJobKey(jobName)));
  const roles = createRoleResolver(choices.roleIds);
  const today = getZonedTime(nowMs, timeZone).date;
  const { shiftRows, unreadableRows, skippedRows } = await readShiftRows(
    datedTable,
    { mapping, conventions, findJob, roles, timeZone, nowMs, today },
    scaleProgress(options, 0.2, 0.7),
  );
  ambiguities.unknownRoles = roles.listUnknownRoles();
  const roleQuestion = findOpenQuestion(ambiguities, choices);
  if (roleQuestion) return { ...ambiguities, question: roleQuestion };

  await completeStep(options, 0.7);
  const storedShifts = listAllShifts(existingShifts.shiftsByMonth);
  const comparison: FileComparison = {
    ...(await compareRows(shiftRows, storedShifts, scaleProgress(options, 0.7, 1))),
    existingShifts,
    skippedRows: [...lines.skippedRows, ...worker.skippedRows, ...skippedRows],
    unreadableRows,
    ignoredHeaders: conventions.isOwnExport
      ? []
      : listIgnoredHeaders(request.table, request.choices.mapping),
  };
  return { ...ambiguities, comparison };
}
