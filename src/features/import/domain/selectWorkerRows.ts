import { groupBy } from '@/utils/collections';
import { memoizeByKey } from '@/utils/memoize';

import { normalizeCell } from './cellText';
import type { SkippedRow } from './import.types';
import type { ShiftLine } from './selectShiftLines';

/** Lists the people in `rows`, and keeps the rows of `chosenName`, or all when it is not one of them. */
export function selectWorkerRows(
  rows: ShiftLine[],
  chosenName: string | null | undefined,
): { workerNames: string[]; rows: ShiftLine[]; skippedRows: SkippedRow[] } {
  const toKey = memoizeByKey(normalizeCell);
  const rowsByKey = groupBy(rows, ({ workerName }) => toKey(workerName));
  const workerNames = [...rowsByKey.keys()]
    .sort()
    .flatMap((key) => rowsByKey.get(key)?.[0]?.workerName || []);
  if (!chosenName || !workerNames.includes(chosenName)) {
    return { workerNames, rows, skippedRows: [] };
  }
  return {
    workerNames,
    rows: rowsByKey.get(toKey(chosenName)) ?? [],
    skippedRows: rows
      .filter(({ workerName }) => toKey(workerName) !== toKey(chosenName))
      .map(({ lineNumber }) => ({ lineNumber, reason: 'otherWorker' })),
  };
}
