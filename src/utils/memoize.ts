interface ValueCache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): void;
}

function memoizeWithCache<Key, Value>(
  cache: ValueCache<Key, Value>,
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  return (key) => {
    let value = cache.get(key);
    if (value === undefined) {
      value = createValue(key);
      cache.set(key, value);
    }
    return value;
  };
}

/** Caches every result of `createValue`, so the set of keys must stay small. */
export function memoizeByKey<Key, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  return memoizeWithCache(new Map<Key, Value>(), createValue);
}

/** Caches each result of `createValue` until its key is garbage collected. */
export function memoizeByIdentity<Key extends object, Value>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  return memoizeWithCache(new WeakMap<Key, Value>(), createValue);
}
