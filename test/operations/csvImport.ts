import { buildJob } from '@test/builders/jobs';
import { TEST_TIME_ZONE } from '@test/builders/times';

import { readImportFile } from '@/features/import/application/readImportFile';
import { calculateImportTotals } from '@/features/import/domain/importTotals';
import { previewImport } from '@/features/import/domain/previewImport';

import { createFakeFiles } from '../../dev/files.fake';

/** Reads `content`, which is text or bytes, as a picked file. */
export async function readCsv(content, options) {
  const files = createFakeFiles();
  files.setNextPickedFile('shifts.csv', new Uint8Array(Buffer.from(content)));
  return readImportFile(files, await files.pickFile(), options);
}

/** Previews the import of `content` beside the stored `shifts`. Other options are the choices. */
export async function previewCsv(content, { jobs = [buildJob()], shifts = [], ...choices } = {}) {
  const { table, detectedMapping } = await readCsv(content);
  return previewImport({
    table,
    choices: { mapping: detectedMapping, ...choices },
    jobs,
    defaultJob: jobs[0],
    storedShifts: shifts,
    timeZone: TEST_TIME_ZONE,
    today: '2029-12-31',
  });
}

/** Returns the values of the shifts that importing `content` would add. */
export async function listImportedValues(content, options) {
  const { plan } = await previewCsv(content, options);
  return plan.newRows.map(({ values }) => values);
}

/** Describes a preview in the form of the fixtures' `NAME.expected.json`. */
export function summarizePreview({ question, plan }) {
  if (question) return { question };
  const { range, workedMinutes, netTips } = calculateImportTotals(plan.newRows);
  return {
    shiftCount: plan.newRows.length,
    firstDate: range?.start,
    workedMinutes,
    netTips: netTips.map(({ cents }) => (cents / 100).toFixed(2)).join(),
  };
}
