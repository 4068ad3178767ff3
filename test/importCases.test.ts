import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { buildImportedShifts, previewCsv, summarizePreview } from '@test/operations/csvImport';

const CASE_DIRECTORY = join(__dirname, 'fixtures/import');

const fileNames = readdirSync(CASE_DIRECTORY).filter((fileName) => /\.(csv|xlsx)$/.test(fileName));

it.each(fileNames)('imports %s with no manual mapping', async (fileName) => {
  const basePath = join(CASE_DIRECTORY, parse(fileName).name);
  const expected = JSON.parse(readFileSync(`${basePath}.expected.json`, 'utf8'));
  const seedPath = `${basePath}.seed`;
  const shifts = existsSync(seedPath) ? await buildImportedShifts(readFileSync(seedPath)) : [];

  const preview = await previewCsv(readFileSync(join(CASE_DIRECTORY, fileName)), { shifts });

  expect(summarizePreview(preview)).toMatchObject(expected);
});
