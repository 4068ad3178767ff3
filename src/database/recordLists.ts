import type { Documents } from './documents';

/** The documents whose records can be merged with those of an older version of the document. */
export const RECORD_LIST_NAMES = ['stubs', 'payItems', 'goals'] as const;
export type RecordListName = (typeof RECORD_LIST_NAMES)[number];

type ListRecords = { [Name in RecordListName]: Documents[Name][number] };

/** Equal keys identify one record, also when the user has entered it again under a new id. */
const KEY_GETTERS: { [Name in RecordListName]: (record: ListRecords[Name]) => string[] } = {
  stubs: ({ id, jobId, periodStart }) => [id, `${jobId}/${periodStart}`],
  payItems: ({ id, jobId, kind, date }) => [id, `${jobId}/${kind}/${date}`],
  goals: ({ kind, month, currency }) => [`${kind}/${month}/${currency}`],
};

export function isRecordListName(name: string): name is RecordListName {
  return name in KEY_GETTERS;
}

/** Returns the records of `older` that `newer` lacks, followed by `newer`. */
export function mergeRecordLists<Name extends RecordListName>(
  name: Name,
  older: readonly ListRecords[Name][],
  newer: readonly ListRecords[Name][],
): ListRecords[Name][] {
  const getKeys = KEY_GETTERS[name];
  const newerKeys = new Set(newer.flatMap(getKeys));
  return [
    ...older.filter((record) => !getKeys(record).some((key) => newerKeys.has(key))),
    ...newer,
  ];
}
