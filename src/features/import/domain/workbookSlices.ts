import { strToU8, zipSync } from 'fflate';

import { sumBy } from '@/utils/collections';

import type { WorkbookEntry } from './workbookEntries';

const SLICE_LENGTH = 96 * 1024;

// An element's name can have a namespace prefix, as in `<x:row>`.
const ROOT_NAME_PATTERN = /<(?:[\w.-]+:)?(\w+)/;
const SHEET_DATA_PATTERN = /<([\w.-]+:)?sheetData\b[^>]*>/;
const SHARED_STRING_PATTERN = /<(?:[\w.-]+:)?si\b[^>]*?(?:\/>|>(.*?)<\/(?:[\w.-]+:)?si>)/gs;
/** Captures the type, later attributes and content of a date, error or shared string cell. */
const TYPED_CELL_PATTERN = /\st="([des])"([^>/]*)>(.*?)(?=<\/(?:[\w.-]+:)?c>)/gs;
const STRING_INDEX_PATTERN = /v>\s*(\d+)/;
/** Captures the optional date and the time of an ISO 8601 value that has no UTC offset. */
const LOCAL_TIME_PATTERN = /v>([\d-]+T)?(\d\d:[\d:.]+)</;
/** Matches a row's `r="5"` or, because that attribute is optional, its first cell's `r="A5"`. */
const ROW_NUMBER_PATTERN = /\sr=["'][A-Z]*(\d+)/;

type XmlByName = Record<string, string>;

interface WorkbookSlice {
  bytes: Uint8Array;
  /** The original number of each row, by its index in this slice. */
  lineNumbers: number[];
  /** The part of the sheets' XML that this slice and the earlier ones hold, from 0 to 1. */
  fraction: number;
}

function filterByRoot(entries: readonly WorkbookEntry[], ...rootNames: string[]): WorkbookEntry[] {
  return entries.filter(({ xml }) => rootNames.includes(ROOT_NAME_PATTERN.exec(xml)?.[1] ?? ''));
}

/** Yields the XML of each row of `sheetXml`. */
function* splitRows(sheetXml: string): Generator<string> {
  const match = SHEET_DATA_PATTERN.exec(sheetXml);
  if (!match || match[0].endsWith('/>')) return;
  const [startTag, prefix = ''] = match;
  const endOffset = sheetXml.lastIndexOf(`</${prefix}sheetData`);
  if (endOffset < 0) throw new Error(`sheetXml has no end tag for ${startTag}`);
  const rowTag = `<${prefix}row`;
  let offset = sheetXml.indexOf(rowTag, match.index);
  while (offset >= 0 && offset < endOffset) {
    const nextOffset = sheetXml.indexOf(rowTag, offset + 1);
    yield sheetXml.slice(offset, nextOffset < 0 ? endOffset : Math.min(nextOffset, endOffset));
    offset = nextOffset;
  }
}

/** Rewrites the cells of `rowXml` that read-excel-file would read wrongly or slowly. */
function rewriteCells(rowXml: string, sharedStrings: readonly string[]): string {
  return rowXml.replace(TYPED_CELL_PATTERN, (cellXml, type, attributes, content) => {
    // An error such as `#REF!` would be read as an empty cell, which would drop an amount.
    if (type === 'e') return ` t="str"${attributes}>${content}`;
    // A time would be shifted by the phone's UTC offset, and refused without a date.
    if (type === 'd') {
      return cellXml.replace(
        LOCAL_TIME_PATTERN,
        (_, date, time) => `v>${date ?? '1899-12-30T'}${time}Z<`,
      );
    }
    // A shared string is copied into its cell, so that no slice has to parse the whole table.
    const stringXml = sharedStrings[Number(STRING_INDEX_PATTERN.exec(content)?.[1])];
    return stringXml === undefined ? cellXml : ` t="inlineStr"${attributes}><is>${stringXml}</is>`;
  });
}

/** read-excel-file allocates every row above a row's number, which can be a million. */
function setRowNumber(rowXml: string, rowNumber: number): string {
  return rowXml.replace(/row[^>]*?(?=\/?>)/, `row r="${rowNumber}"`);
}

/** LibreOffice marks the 1904 epoch with "true", which read-excel-file ignores. */
function normalizeEpochFlag(xml: string): string {
  return xml.replace('date1904="true"', 'date1904="1"');
}

/** Does not compress: read-excel-file inflates a large entry in a Worker, which Hermes lacks. */
function packWorkbook(
  metadata: readonly WorkbookEntry[],
  sheets: readonly WorkbookEntry[],
  rowsXmlByName: XmlByName,
): Uint8Array {
  const files: Record<string, Uint8Array> = {};
  for (const { name, xml } of metadata) files[name] = strToU8(normalizeEpochFlag(xml), true);
  for (const { name } of sheets) {
    const rowsXml = rowsXmlByName[name] ?? '';
    files[name] = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`, true);
  }
  return zipSync(files, { level: 0 });
}

/**
 * Splits a workbook into small ones, because read-excel-file parses a whole file in one task. Each
 * has the same sheets and styles, and a part of the rows, numbered from 1 across its sheets.
 */
export function* sliceWorkbook(entries: readonly WorkbookEntry[]): Generator<WorkbookSlice> {
  const sheets = filterByRoot(entries, 'worksheet');
  const metadata = filterByRoot(entries, 'workbook', 'Relationships', 'styleSheet');
  const sharedStrings = filterByRoot(entries, 'sst').flatMap(({ xml }) =>
    Array.from(xml.matchAll(SHARED_STRING_PATTERN), ([, stringXml = '']) => stringXml),
  );

  const totalLength = sumBy(sheets, ({ xml }) => xml.length);
  let rowsXmlByName: XmlByName = {};
  let lineNumbers: number[] = [];
  let startOffset = 0;
  let endOffset = 0;
  for (const { name, xml } of sheets) {
    for (const rowXml of splitRows(xml)) {
      if (endOffset - startOffset >= SLICE_LENGTH) {
        const bytes = packWorkbook(metadata, sheets, rowsXmlByName);
        yield { bytes, lineNumbers, fraction: endOffset / totalLength };
        rowsXmlByName = {};
        lineNumbers = [];
        startOffset = endOffset;
      }
      lineNumbers.push(Number(ROW_NUMBER_PATTERN.exec(rowXml)?.[1]));
      const rewrittenXml = setRowNumber(rewriteCells(rowXml, sharedStrings), lineNumbers.length);
      rowsXmlByName[name] = (rowsXmlByName[name] ?? '') + rewrittenXml;
      endOffset += rowXml.length;
    }
  }
  yield { bytes: packWorkbook(metadata, sheets, rowsXmlByName), lineNumbers, fraction: 1 };
}
