import type { SecretStore } from '@/features/backup/domain/encryption.types';

interface FakeSecretStore extends SecretStore {
  readonly values: Map<string, string>;
}

export function createFakeSecretStore(): FakeSecretStore {
  const values = new Map<string, string>();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}
