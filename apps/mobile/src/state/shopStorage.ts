import type { KeyValueStorage, Services } from "../native";

// Android cannot read a value over 2 MB. A UTF-16 code unit takes at most 3 bytes in UTF-8, so a
// chunk stays under 1 MB.
const MAX_CHUNK_LENGTH = 300_000;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** One shop's values, of any size. Operations run in the order of the calls, and each is atomic. */
export interface ShopStorage {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  /** Omits the keys that have no value. Takes two native calls for any number of keys. */
  getMany(keys: string[]): Promise<Record<string, string>>;
  removeItem(key: string): Promise<void>;
  setItem(key: string, value: string): Promise<void>;
}

export interface ClosableShopStorage extends ShopStorage {
  /** Finishes the pending operations and ignores later writes, which would recreate erased data. */
  close(): Promise<void>;
}

function getKeyPrefix(shopId: string): string {
  return `shop:${shopId}:`;
}

function splitIntoChunks(value: string): string[] {
  const chunks = [];
  let remainder = value;
  while (remainder.length > MAX_CHUNK_LENGTH) {
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    const chunk = remainder.slice(0, MAX_CHUNK_LENGTH).replace(TRAILING_HIGH_SURROGATE, "");
    chunks.push(chunk);
    remainder = remainder.slice(chunk.length);
  }
  return [...chunks, remainder];
}

export function createShopStorage(storage: KeyValueStorage, shopId: string): ClosableShopStorage {
  const countPrefix = `${getKeyPrefix(shopId)}count:`;
  const getChunkKey = (key: string, index: number) => `${getKeyPrefix(shopId)}${index}:${key}`;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function enqueueWrite(write: () => Promise<void>): Promise<void> {
    if (!isClosed) {
      await enqueueOperation(write);
    }
  }

  function buildChunkKeys(key: string, storedCount?: string | null): string[] {
    return Array.from({ length: Number(storedCount) }, (_, index) => getChunkKey(key, index));
  }

  async function listChunkKeys(key: string): Promise<string[]> {
    return buildChunkKeys(key, await storage.getItem(countPrefix + key));
  }

  async function readValues(keys: string[]): Promise<Record<string, string>> {
    const counts = await storage.getMany(keys.map((key) => countPrefix + key));
    const entries = keys
      .map((key) => ({ chunkKeys: buildChunkKeys(key, counts[countPrefix + key]), key }))
      .filter(({ chunkKeys }) => chunkKeys.length > 0);
    const chunks = await storage.getMany(entries.flatMap(({ chunkKeys }) => chunkKeys));
    return Object.fromEntries(
      entries.map(({ chunkKeys, key }) => [
        key,
        chunkKeys.map((chunkKey) => chunks[chunkKey]).join(""),
      ]),
    );
  }

  return {
    close() {
      isClosed = true;
      return enqueueOperation(async () => {});
    },
    getAllKeys: () =>
      enqueueOperation(async () => {
        const countKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(countPrefix));
        return countKeys.map((key) => key.slice(countPrefix.length));
      }),
    getItem: (key) => enqueueOperation(async () => (await readValues([key]))[key] ?? null),
    getMany: (keys) => enqueueOperation(() => readValues(keys)),
    removeItem: (key) =>
      enqueueWrite(async () =>
        storage.removeMany([countPrefix + key, ...(await listChunkKeys(key))]),
      ),
    setItem: (key, value) =>
      enqueueWrite(async () => {
        const chunks = splitIntoChunks(value);
        const surplusKeys = (await listChunkKeys(key)).slice(chunks.length);
        await storage.setMany({
          [countPrefix + key]: String(chunks.length),
          ...Object.fromEntries(chunks.map((chunk, index) => [getChunkKey(key, index), chunk])),
        });
        if (surplusKeys.length > 0) {
          await storage.removeMany(surplusKeys);
        }
      }),
  };
}

export async function eraseShopData(
  { files, keyValueStorage }: Services,
  shopId: string,
): Promise<void> {
  const keys = await keyValueStorage.getAllKeys();
  await keyValueStorage.removeMany(keys.filter((key) => key.startsWith(getKeyPrefix(shopId))));
  await files.deleteShopFiles(shopId);
}
