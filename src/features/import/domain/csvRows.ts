import Papa from 'papaparse';

import { type BatchOptions, completeStep } from '@/utils/batches';
import { sumBy } from '@/utils/collections';

import type { CsvRow } from './import.types';
import { ImportFileError } from './importErrors';

const CHUNK_LENGTH = 64 * 1024;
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

/** Parses the non-empty rows of `text`, whose lines end in `\n`, yielding between chunks. */
export async function parseCsvRows(text: string, options: ParseOptions): Promise<CsvRow[]> {
  if (text === '') return [];
  if (OVERLONG_LINE_PATTERN.test(text)) throw new ImportFileError('notText');
  const { delimiter, maxRowCount } = options;
  const rows: CsvRow[] = [];
  let lineNumber = 1;

  async function appendChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // A stray quote takes the rows after it into its cell, which can fill a whole chunk.
    if (data.length === 0) throw new ImportFileError('unclosedQuote', lineNumber);
    data.forEach((rawCells, index) => {
      if (errors[0]?.row === index) throw new ImportFileError('unclosedQuote', lineNumber);
      const cells = rawCells.map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ lineNumber, cells });
      lineNumber += countLines(rawCells);
    });
    if (rows.length > maxRowCount) throw new ImportFileError('tooManyRows');
    await completeStep(options, meta.cursor / Math.max(1, text.length));
  }

  return new Promise((resolve, reject) => {
    const config = {
      delimiter,
      newline: '\n' as const,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        appendChunk(result).then(() => parser.resume(), reject);
      },
      complete: () => resolve(rows),
    };
    Papa.parse(removeSpacesBeforeQuotes(text, delimiter), config);
  });
}
