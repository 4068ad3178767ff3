import { strToU8, zipSync } from 'fflate';

import { sumBy } from '@/utils/collections';

import type { WorkbookEntry } from './workbookEntries';

const SLICE_LENGTH = 96 * 1024;

// An element's name can have a namespace prefix, as in `<x:row>`.
const ROOT_NAME_PATTERN = /<(?:[\w.-]+:)?(\w+)/;
const SHEET_DATA_PATTERN = /<([\w.-]+:)?sheetData\b[^>]*>/;
const SHARED_STRING_PATTERN = /<(?:[\w.-]+:)?si\b[^>]*?(?:\/>|>(.*?)<\/(?:[\w.-]+:)?si>)/gs;
/** Captures the remaining attributes and the content of a cell that refers to a shared string. */
const SHARED_CELL_PATTERN = /\st="s"([^>/]*)>(.*?)(?=<\/(?:[\w.-]+:)?c>)/gs;
const STRING_INDEX_PATTERN = /v>\s*(\d+)/;

type XmlByName = Record<string, string>;

interface WorkbookSlice {
  bytes: Uint8Array;
  /** The part of the sheets' XML that this slice and the earlier ones hold, from 0 to 1. */
  fraction: number;
}

function filterByRoot(entries: readonly WorkbookEntry[], ...rootNames: string[]): WorkbookEntry[] {
  return entries.filter(({ xml }) => rootNames.includes(ROOT_NAME_PATTERN.exec(xml)?.[1] ?? ''));
}

/** Splits the rows of `sheetXml` into groups. Only the last is shorter than `SLICE_LENGTH`. */
function* splitRows(sheetXml: string): Generator<string> {
  const match = SHEET_DATA_PATTERN.exec(sheetXml);
  if (!match || match[0].endsWith('/>')) return;
  const [startTag, prefix = ''] = match;
  const endOffset = sheetXml.lastIndexOf(`</${prefix}sheetData`);
  if (endOffset < 0) throw new Error(`sheetXml has no end tag for ${startTag}`);
  let offset = match.index + startTag.length;
  while (offset < endOffset) {
    const rowOffset = sheetXml.indexOf(`<${prefix}row`, offset + SLICE_LENGTH);
    const nextOffset = rowOffset < 0 ? endOffset : Math.min(rowOffset, endOffset);
    yield sheetXml.slice(offset, nextOffset);
    offset = nextOffset;
  }
}

/** Copies shared strings into their cells, so that each slice does not parse the whole table. */
function inlineSharedStrings(rowsXml: string, sharedStrings: readonly string[]): string {
  return rowsXml.replace(SHARED_CELL_PATTERN, (cellXml, attributes: string, content: string) => {
    const stringXml = sharedStrings[Number(STRING_INDEX_PATTERN.exec(content)?.[1])];
    return stringXml === undefined ? cellXml : ` t="inlineStr"${attributes}><is>${stringXml}</is>`;
  });
}

/** read-excel-file reads an error such as `#REF!` as an empty cell, which would drop an amount. */
function convertErrorsToText(rowsXml: string): string {
  return rowsXml.replaceAll(' t="e"', ' t="str"');
}

function createSheetXml(rowsXml: string): string {
  return `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`;
}

/** Does not compress: read-excel-file inflates a large entry in a Worker, which Hermes lacks. */
function packWorkbook(xmlByName: XmlByName): Uint8Array {
  const files = Object.entries(xmlByName).map(([name, xml]) => [name, strToU8(xml, true)]);
  return zipSync(Object.fromEntries(files), { level: 0 });
}

/**
 * Splits a workbook into small ones, because read-excel-file parses a whole file in one task. Each
 * has the same sheets and styles, and a part of the rows with their original row numbers.
 */
export function* sliceWorkbook(entries: readonly WorkbookEntry[]): Generator<WorkbookSlice> {
  const sheets = filterByRoot(entries, 'worksheet');
  const metadata = filterByRoot(entries, 'workbook', 'Relationships', 'styleSheet');
  const sharedStrings = filterByRoot(entries, 'sst').flatMap(({ xml }) =>
    Array.from(xml.matchAll(SHARED_STRING_PATTERN), ([, stringXml = '']) => stringXml),
  );
  const emptyWorkbook: XmlByName = Object.fromEntries([
    ...metadata.map(({ name, xml }) => [name, xml]),
    ...sheets.map(({ name }) => [name, createSheetXml('')]),
  ]);

  const totalLength = sumBy(sheets, ({ xml }) => xml.length);
  let slice = { ...emptyWorkbook };
  let startOffset = 0;
  let endOffset = 0;
  for (const { name, xml } of sheets) {
    for (const rowsXml of splitRows(xml)) {
      if (endOffset - startOffset >= SLICE_LENGTH) {
        yield { bytes: packWorkbook(slice), fraction: endOffset / totalLength };
        slice = { ...emptyWorkbook };
        startOffset = endOffset;
      }
      slice[name] = createSheetXml(
        inlineSharedStrings(convertErrorsToText(rowsXml), sharedStrings),
      );
      endOffset += rowsXml.length;
    }
  }
  yield { bytes: packWorkbook(slice), fraction: 1 };
}
