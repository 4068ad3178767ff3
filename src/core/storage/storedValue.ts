import type { TransactionalStorage } from './transactionalStorage';

/** A damaged value is never overwritten. Later writes go to its key plus this suffix. */
const SUCCESSOR_SUFFIX = '+';

interface StoredValue<Value> {
  /** The readable values of the key and its successors, oldest first. */
  readable: { key: string; value: Value }[];
  damagedKeys: string[];
  /** The key that can be written without destroying a damaged value. */
  writableKey: string;
}

export function getBaseKey(key: string): string {
  return key.replaceAll(SUCCESSOR_SUFFIX, '');
}

/** `decodeText` returns undefined for a damaged value. */
export async function readStoredValue<Value>(
  storage: Pick<TransactionalStorage, 'keys' | 'read'>,
  baseKey: string,
  decodeText: (text: string | null) => Value | undefined,
): Promise<StoredValue<Value>> {
  const readable: StoredValue<Value>['readable'] = [];
  const damagedKeys: string[] = [];
  let key = baseKey;
  while (storage.keys.has(key)) {
    const value = decodeText(await storage.read(key));
    if (value === undefined) damagedKeys.push(key);
    else readable.push({ key, value });
    key += SUCCESSOR_SUFFIX;
  }
  return { readable, damagedKeys, writableKey: readable.at(-1)?.key ?? key };
}
