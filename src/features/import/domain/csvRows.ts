import Papa from 'papaparse';

import { type BatchOptions, completeStep } from '@/utils/batches';
import { sumBy } from '@/utils/collections';

import type { CsvRow } from './import.types';
import { ImportFileError } from './importErrors';

const SLICE_LENGTH = 64 * 1024;
/** No table of shifts has such a line, and Papa Parse can take quadratic time on one. */
const OVERLONG_LINE_PATTERN = /^.{32000}/m;

interface ParseOptions extends BatchOptions {
  delimiter: string;
  maxRowCount: number;
}

/** Papa Parse reads a quote after a space as text, which would split `1, "a, b"` into three cells. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  return text.replace(new RegExp(`(^|[${delimiter}\\n]) *("[^"]*(?:""[^"]*)*")`, 'g'), '$1$2');
}

function countLines(cells: readonly string[]): number {
  return 1 + sumBy(cells, (cell) => (cell.includes('\n') ? cell.split('\n').length - 1 : 0));
}

/** Parses the whole rows in the slice at `offset`. Papa Parse's own chunks copy the rest of `text`. */
function parseSlice(
  text: string,
  offset: number,
  delimiter: string,
): Papa.ParseStepResult<string[]>[] {
  const results: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text.slice(offset, offset + SLICE_LENGTH), {
    delimiter,
    newline: '\n',
    step: (result) => results.push(result),
  });
  return offset + SLICE_LENGTH < text.length ? results.slice(0, -1) : results;
}

/** Parses the non-empty rows of `fileText`, whose lines end in `\n`, yielding between slices. */
export async function parseCsvRows(fileText: string, options: ParseOptions): Promise<CsvRow[]> {
  if (OVERLONG_LINE_PATTERN.test(fileText)) throw new ImportFileError('notText');
  const { delimiter, maxRowCount } = options;
  const text = removeSpacesBeforeQuotes(fileText, delimiter);
  const rows: CsvRow[] = [];
  let lineNumber = 1;
  let offset = 0;

  while (offset < text.length) {
    const results = parseSlice(text, offset, delimiter);
    const parsedLength = results.at(-1)?.meta.cursor;
    // A stray quote takes the rows after it into its cell, which can fill a whole slice.
    if (!parsedLength) throw new ImportFileError('unclosedQuote', lineNumber);
    for (const { data, errors } of results) {
      if (errors.length > 0) throw new ImportFileError('unclosedQuote', lineNumber);
      const cells = data.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ lineNumber, cells });
      lineNumber += countLines(data);
    }
    if (rows.length > maxRowCount) throw new ImportFileError('tooManyRows');
    offset += parsedLength;
    await completeStep(options, offset / text.length);
  }
  return rows;
}
