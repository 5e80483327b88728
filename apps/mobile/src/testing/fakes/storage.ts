import type { KeyValueStorage } from "../../native";

export interface FakeStorage extends KeyValueStorage {
  readonly values: Map<string, string>;
}

/** Serves as both `KeyValueStorage` and `SecureStorage`. */
export function createFakeStorage(initialValues: Record<string, string> = {}): FakeStorage {
  const values = new Map(Object.entries(initialValues));
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    async setItem(key, value) {
      values.set(key, value);
    },
    async setMany(entries) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
    },
    async removeItem(key) {
      values.delete(key);
    },
    async removeMany(keys) {
      keys.forEach((key) => values.delete(key));
    },
  };
}
