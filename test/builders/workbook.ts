import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** A number, text, an error such as `#REF!`, or `{ serial }` for a number with a date format. */
export type WorkbookCell = number | string | { serial: number };

function serializeCell(value: WorkbookCell, address: string, strings: Map<string, number>): string {
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  if (typeof value === 'object') return `<c r="${address}" s="1"><v>${value.serial}</v></c>`;
  if (value === '') return `<c r="${address}"/>`;
  if (value.startsWith('#')) return `<c r="${address}" t="e"><v>${value}</v></c>`;
  if (!strings.has(value)) strings.set(value, strings.size);
  return `<c r="${address}" t="s"><v>${strings.get(value)}</v></c>`;
}

function serializeSheet(rows: WorkbookCell[][], strings: Map<string, number>): string {
  const rowTexts = rows.map((cells, rowIndex) => {
    const cellTexts = cells.map((value, index) => {
      const column = LETTERS.charAt(Math.floor(index / 26) - 1) + LETTERS.charAt(index % 26);
      return serializeCell(value, `${column}${rowIndex + 1}`, strings);
    });
    return `<row r="${rowIndex + 1}">${cellTexts.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowTexts.join('')}</sheetData></worksheet>`;
}

function serializeRelationship(id: string, type: string, target: string): string {
  return `<Relationship Id="${id}" Type="${RELATIONSHIP_TYPE}/${type}" Target="${target}"/>`;
}

/** Builds an .xlsx file from rows by sheet name. `editXml` changes the text of each entry. */
export function buildWorkbook(
  rowsBySheet: Record<string, WorkbookCell[][]>,
  editXml = (xml: string): string => xml,
): Uint8Array {
  const strings = new Map<string, number>();
  const entries = new Map<string, string>();
  let sheets = '';
  let relationships =
    serializeRelationship('styles', 'styles', 'styles.xml') +
    serializeRelationship('strings', 'sharedStrings', 'sharedStrings.xml');
  for (const [index, [name, rows]] of Object.entries(rowsBySheet).entries()) {
    sheets += `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`;
    relationships += serializeRelationship(
      `s${index}`,
      'worksheet',
      `worksheets/sheet${index}.xml`,
    );
    entries.set(`xl/worksheets/sheet${index}.xml`, serializeSheet(rows, strings));
  }
  const stringTexts = [...strings.keys()].map((text) => `<si><t>${text}</t></si>`);
  entries.set('xl/sharedStrings.xml', `<sst>${stringTexts.join('')}</sst>`);
  entries.set(
    'xl/workbook.xml',
    `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheets}</sheets></workbook>`,
  );
  entries.set('xl/_rels/workbook.xml.rels', `<Relationships>${relationships}</Relationships>`);
  entries.set(
    'xl/styles.xml',
    '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
  );
  return zipSync(
    Object.fromEntries([...entries].map(([path, xml]) => [path, strToU8(editXml(xml))])),
  );
}
