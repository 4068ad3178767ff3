import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function serializeCell(value, reference) {
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (value.serial !== undefined) return `<c r="${reference}" s="1"><v>${value.serial}</v></c>`;
  if (value.startsWith('#')) return `<c r="${reference}" t="e"><v>${value}</v></c>`;
  return `<c r="${reference}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function serializeSheet(rows) {
  const rowTexts = rows.map((cells, rowIndex) => {
    const cellTexts = cells.map((value, index) =>
      serializeCell(value, `${'ABCDEFGH'[index]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellTexts.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowTexts.join('')}</sheetData></worksheet>`;
}

/**
 * Builds an .xlsx file from rows by sheet name. A cell is a number, text, an error such as `#REF!`,
 * or `{ serial }` for a number with a date format.
 */
export function buildWorkbook(rowsBySheet) {
  const names = Object.keys(rowsBySheet);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="s${index}"/>`,
  );
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="s${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheets.join('')}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${relationships.join('')}<Relationship Id="styles" Type="${RELATIONSHIP_TYPE}/styles" Target="styles.xml"/></Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ],
    ...names.map((name, index) => [
      `xl/worksheets/sheet${index}.xml`,
      serializeSheet(rowsBySheet[name]),
    ]),
  ];
  return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])));
}
