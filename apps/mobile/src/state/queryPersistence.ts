import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

import type { AppLifecycle } from "../native";
import { truncatePages } from "./queryData";
import type { ShopStorage } from "./shopStorage";

const KEY_PREFIX = "query:";
/** Increment when a persisted response changes shape. Entries of other versions are dropped. */
const CACHE_VERSION = 1;
const WRITE_DELAY_MS = 1_000;
const MAX_PAGES_PER_QUERY = 2;
/** Queries whose keys have the same first element form a group. */
const MAX_QUERIES_PER_GROUP = 40;

interface CacheEntry {
  data: unknown;
  queryKey: QueryKey;
  updatedAt: number;
  version: number;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function serializeQuery({ queryKey, state }: Query): string {
  const data = isInfiniteData(state.data)
    ? truncatePages(state.data, MAX_PAGES_PER_QUERY)
    : state.data;
  const entry: CacheEntry = {
    data,
    queryKey,
    updatedAt: state.dataUpdatedAt,
    version: CACHE_VERSION,
  };
  return JSON.stringify(entry);
}

async function listCacheKeys(storage: ShopStorage): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

function parseCacheEntry(value = "null"): CacheEntry | null {
  try {
    return JSON.parse(value);
  } catch {
    return null;
  }
}

export async function eraseQueries(storage: ShopStorage): Promise<void> {
  await Promise.all((await listCacheKeys(storage)).map((key) => storage.removeItem(key)));
}

/** Loads the persisted queries as stale data, so each is refetched when it is next used online. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: ShopStorage,
): Promise<void> {
  const keys = await listCacheKeys(storage);
  // An unreadable cache is refetched, and must not prevent the app from starting.
  const values = await storage.getMany(keys).catch((): Record<string, string> => ({}));
  for (const key of keys) {
    const entry = parseCacheEntry(values[key]);
    if (entry?.version === CACHE_VERSION) {
      const options = queryClient.defaultQueryOptions({
        initialData: entry.data,
        initialDataUpdatedAt: entry.updatedAt,
        meta: { persist: true },
        queryKey: entry.queryKey,
      });
      queryClient.getQueryCache().build(queryClient, options).invalidate();
    } else {
      await storage.removeItem(key);
    }
  }
}

/** Of each group, selects the queries in use and then those fetched most recently. */
function selectPersistedQueries(queryClient: QueryClient): Query[] {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: ({ meta, state }) => meta?.persist === true && state.data !== undefined })
    .sort(
      (left, right) =>
        Number(right.isActive()) - Number(left.isActive()) ||
        right.state.dataUpdatedAt - left.state.dataUpdatedAt,
    );
  const groups = new Set(queries.map(({ queryKey }) => queryKey[0]));
  return [...groups].flatMap((group) =>
    queries.filter(({ queryKey }) => queryKey[0] === group).slice(0, MAX_QUERIES_PER_GROUP),
  );
}

/** Saves each query with `meta.persist` shortly after it changes. Returns a stop function. */
export function persistQueries(
  queryClient: QueryClient,
  storage: ShopStorage,
  appState: AppLifecycle,
): () => void {
  // At this point the cache holds only restored queries.
  const savedData = new Map(
    queryClient
      .getQueryCache()
      .getAll()
      .map((query) => [query.queryHash, query.state.data]),
  );
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  async function saveQuery(query: Query) {
    if (savedData.get(query.queryHash) !== query.state.data) {
      savedData.set(query.queryHash, query.state.data);
      await storage.setItem(KEY_PREFIX + query.queryHash, serializeQuery(query));
    }
  }

  function deleteQuery(queryHash: string) {
    savedData.delete(queryHash);
    return storage.removeItem(KEY_PREFIX + queryHash);
  }

  function writeChanges() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const queries = selectPersistedQueries(queryClient);
    const selectedHashes = new Set(queries.map((query) => query.queryHash));
    const evictedHashes = [...savedData.keys()].filter(
      (queryHash) => !selectedHashes.has(queryHash),
    );
    // A failed write, as on a full disk, only leaves an older copy of server data.
    void Promise.allSettled([...evictedHashes.map(deleteQuery), ...queries.map(saveQuery)]);
  }

  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ query, type }) => {
    if (query.meta?.persist && !type.startsWith("observer")) {
      writeTimer ??= setTimeout(writeChanges, WRITE_DELAY_MS);
    }
  });
  // The system can kill a background app before the timer fires.
  const unsubscribeFromAppState = appState.subscribe(writeChanges);

  return () => {
    clearTimeout(writeTimer);
    unsubscribeFromCache();
    unsubscribeFromAppState();
  };
}
