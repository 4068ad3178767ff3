import { groupBy } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';
import { joinParts } from '@/utils/text';

import { normalizeCell } from './cellText';
import { listColumnIndexes } from './columnMapping';
import type { ColumnMapping, CsvRow, SkippedRow } from './import.types';

/**
 * Lists the people in `rows`, and keeps the rows of `workerName`, or every row when it is not one of
 * them. A row with no name belongs to the person above it.
 */
export function selectWorkerRows(
  rows: CsvRow[],
  mapping: ColumnMapping,
  workerName: string | null | undefined,
): { workerNames: string[]; rows: CsvRow[]; skippedRows: SkippedRow[] } {
  const columnIndexes = listColumnIndexes(mapping, 'worker');
  const toKey = memoizeByKey(normalizeCell);
  let name = '';
  const namedRows = rows.map((row) => {
    name =
      joinParts(
        columnIndexes.map((index) => row.cells[index]),
        ' ',
      ) || name;
    return { row, name, key: toKey(name) };
  });
  const rowsByKey = groupBy(namedRows, ({ key }) => key);
  const workerNames = [...rowsByKey.keys()]
    .sort()
    .flatMap((key) => rowsByKey.get(key)?.[0]?.name || []);
  if (!workerName || !workerNames.includes(workerName))
    return { workerNames, rows, skippedRows: [] };

  const ownKey = toKey(workerName);
  return {
    workerNames,
    rows: namedRows.filter(({ key }) => key === ownKey).map(({ row }) => row),
    skippedRows: namedRows
      .filter(({ key }) => key !== ownKey)
      .map(({ row }) => ({ lineNumber: row.lineNumber, reason: 'otherWorker' })),
  };
}
