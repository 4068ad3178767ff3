import { getRuleSet } from './ruleSets';

/** Series of comma-separated rows, by id. They stay text until a job needs one. */
type DataTable = Partial<Record<string, string>>;

export function getTableId(ruleSetId: string): string {
  return getRuleSet(ruleSetId).tableId ?? ruleSetId;
}

/** Returns the cells of each row of a series, or no rows when `table` lacks `seriesId`. */
export function parseSeries(table: DataTable, seriesId: string): string[][] {
  const rows = table[seriesId]?.trim().split('\n') ?? [];
  return rows.map((row) => row.split(','));
}
