import { joinParts } from '@/utils/text';

import { hasNonZeroDigit } from './cellText';
import { assignColumn, listColumnIndexes } from './columnMapping';
import type { ColumnMapping, CsvRow, CsvTable } from './import.types';
import { type ImportField, LABEL_FIELDS, LENGTH_FIELDS } from './importFields';

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');
const SHARED_FIELDS: readonly ImportField[] = [...LABEL_FIELDS, 'date', 'currency', 'timeZone'];

interface MappedTable {
  table: CsvTable;
  mapping: ColumnMapping;
}

/** Turns the day column into a date column, with the month by name so that its order is clear. */
function joinDateParts({ table, mapping }: MappedTable): MappedTable {
  const dayIndex = mapping.indexOf('dayOfMonth');
  const monthIndex = mapping.indexOf('month');
  const yearIndex = mapping.indexOf('year');
  if (dayIndex < 0 || monthIndex < 0) return { table, mapping };

  const rows = table.rows.map(({ lineNumber, cells }) => {
    const month = cells[monthIndex];
    const date = joinParts(
      [cells[dayIndex], MONTH_NAMES[Number(month) - 1] ?? month, cells[yearIndex]],
      ' ',
    );
    return {
      lineNumber,
      cells: cells.map((cell, index) => (index === dayIndex && cell ? date : cell)),
    };
  });
  const otherFields = mapping.map((field) =>
    field === 'month' || field === 'year' ? undefined : field,
  );
  return { table: { ...table, rows }, mapping: assignColumn(otherFields, dayIndex, 'date') };
}

/**
 * Gives each group of columns, such as lunch and dinner, a row of its own in the first group's
 * columns. An amount that the line has only once goes to its first shift.
 */
function splitColumnGroups({ table, mapping }: MappedTable): MappedTable {
  const groupCount = Math.max(
    ...['date' as const, ...LENGTH_FIELDS].map((field) => listColumnIndexes(mapping, field).length),
  );
  if (groupCount < 2) return { table, mapping };

  const columns = mapping.map((field, index) => {
    const indexes = field ? listColumnIndexes(mapping, field) : [];
    const isRepeated = indexes.length === groupCount;
    return {
      field: isRepeated && indexes[0] !== index ? undefined : field,
      sourceIndexes: isRepeated ? indexes : undefined,
      isShared: !field || SHARED_FIELDS.includes(field),
    };
  });
  const groupIndexes = Array.from({ length: groupCount }, (_, index) => index);

  function splitRow(row: CsvRow): CsvRow[] {
    const getCell = (index: number | undefined): string => row.cells[index ?? -1] ?? '';
    const workedGroups = groupIndexes.filter((groupIndex) =>
      columns.some(
        ({ sourceIndexes, isShared }) =>
          !isShared && hasNonZeroDigit(getCell(sourceIndexes?.[groupIndex])),
      ),
    );
    if (workedGroups.length === 0) return [row];
    return workedGroups.map((groupIndex, position) => ({
      lineNumber: row.lineNumber,
      cells: row.cells.map((cell, index) => {
        const { sourceIndexes, isShared = true } = columns[index] ?? {};
        if (sourceIndexes) return getCell(sourceIndexes[groupIndex]);
        return isShared || position === 0 ? cell : '';
      }),
    }));
  }

  return {
    table: { ...table, rows: table.rows.flatMap(splitRow) },
    mapping: columns.map(({ field }) => field),
  };
}

/** Rewrites a table so that each row has at most one shift, with its date in one cell. */
export function normalizeTable(table: CsvTable, mapping: ColumnMapping): MappedTable {
  return splitColumnGroups(joinDateParts({ table, mapping }));
}
