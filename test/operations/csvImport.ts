import { buildDeviceLocale } from '@test/builders/deviceLocale';
import { buildJob } from '@test/builders/jobs';
import { buildPayRecords, buildShift, groupShiftsByMonth } from '@test/builders/shifts';
import { parseInstant, TEST_TIME_ZONE } from '@test/builders/times';

import { exportShiftsCsv } from '@/features/csvExport/application/exportShiftsCsv';
import { commitImport } from '@/features/import/application/importActions';
import { readImportFile } from '@/features/import/application/readImportFile';
import { calculateImportTotals } from '@/features/import/domain/importTotals';
import { planImport } from '@/features/import/domain/planImport';
import { previewImport } from '@/features/import/domain/previewImport';
import { createLocale } from '@/i18n/locale';

import { createFakeFiles } from '../../dev/files.fake';

export function exportRecords(
  shifts,
  {
    jobs = [buildJob()],
    payItems = [],
    range = { start: '2027-03-01', end: '2027-03-31' },
    language = 'en',
    decimalSeparator = '.',
  } = {},
) {
  const locale = createLocale(language, buildDeviceLocale({ decimalSeparator }));
  return exportShiftsCsv({ jobs, records: buildPayRecords(shifts, payItems), range, locale });
}

/** Reads `content`, which is text or bytes, as a picked file. */
export async function readSheets(content, options) {
  const files = createFakeFiles();
  files.setNextPickedFile('shifts', new Uint8Array(Buffer.from(content)));
  return (await readImportFile(files, await files.pickFile(), options)).sheets;
}

export async function readCsv(content, options) {
  return (await readSheets(content, options))[0];
}

/**
 * Previews and plans the import of `content` beside the stored `shifts`, with `conflictAction` for
 * every conflict. Other options are the choices.
 */
export async function previewCsv(
  content,
  {
    jobs = [buildJob()],
    shifts = [],
    runningShift = null,
    existingShifts = { shiftsByMonth: groupShiftsByMonth(shifts), runningShift },
    now = '2029-12-31 12:00',
    conflictAction = 'keep',
    lockedJobIds = [],
    ...choices
  } = {},
) {
  const sheets = await readSheets(content);
  if (sheets.length > 1) return { question: 'sheet' };
  const [{ table, detectedMapping }] = sheets;
  const preview = await previewImport({
    table,
    choices: { mapping: detectedMapping, ...choices },
    jobs,
    defaultJob: jobs[0],
    existingShifts,
    timeZone: TEST_TIME_ZONE,
    nowMs: parseInstant(now),
  });
  const { comparison } = preview;
  if (!comparison) return preview;
  const conflictActions = new Map(
    comparison.conflicts.map((conflict) => [conflict, conflictAction]),
  );
  return { ...preview, plan: await planImport({ comparison, conflictActions, lockedJobIds }) };
}

/** Imports `content` into the database of `services`, and keeps the stored shift in a conflict. */
export async function importCsv(services, content) {
  await services.database.loadHistory();
  const { jobs, shiftsByMonth, runningShift } = services.database.store.getState();
  const { table, detectedMapping } = await readCsv(content);
  const { plan } = await previewCsv(content, {
    jobs,
    existingShifts: { shiftsByMonth, runningShift },
  });
  await commitImport(services, {
    fileName: 'tips.csv',
    headers: table.headers,
    choices: { mapping: detectedMapping },
    plan,
  });
}

/** Returns the values of the shifts that importing `content` would add. */
export async function listImportedValues(content, options) {
  const { plan } = await previewCsv(content, options);
  return plan.newRows.map(({ values }) => values);
}

export async function buildImportedShifts(content, options) {
  return (await listImportedValues(content, options)).map((values) => buildShift(values));
}

/** Describes a preview in the form of the fixtures' `NAME.expected.json`. */
export function summarizePreview({ question, plan }) {
  if (question) return { question };
  const { range, workedMinutes, netTips } = calculateImportTotals(plan.newRows);
  return {
    shiftCount: plan.newRows.length,
    clockShiftCount: plan.newRows.filter(({ values }) => values.time.kind === 'clock').length,
    unreadableRowCount: plan.unreadableRows.length,
    conflictCount: plan.conflicts.length,
    firstDate: range?.start,
    workedMinutes,
    netTips: netTips.map(({ cents }) => (cents / 100).toFixed(2)).join(),
  };
}
