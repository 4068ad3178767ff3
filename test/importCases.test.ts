import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { previewCsv, summarizePreview } from '@test/operations/csvImport';

const CASE_DIRECTORY = join(__dirname, 'fixtures/import');

const caseNames = readdirSync(CASE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.csv'))
  .map((fileName) => basename(fileName, '.csv'));

it.each(caseNames)('imports %s with no manual mapping', async (name) => {
  const expected = JSON.parse(readFileSync(join(CASE_DIRECTORY, `${name}.expected.json`), 'utf8'));

  const preview = await previewCsv(readFileSync(join(CASE_DIRECTORY, `${name}.csv`)));

  expect(summarizePreview(preview)).toEqual(expected);
});
