const MAX_READABLE_BYTES = 2 * 1024 * 1024;

/** Behaves like AsyncStorage on the phones: one key per atomic write, and no reads over 2 MB. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    async getItem(key) {
      const value = values.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > MAX_READABLE_BYTES) {
        throw new Error(`The value of key "${key}" is over ${MAX_READABLE_BYTES} bytes`);
      }
      return value;
    },
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
}
