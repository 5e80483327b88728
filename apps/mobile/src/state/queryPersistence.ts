import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

import type { AppLifecycle } from "../native";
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

export function truncatePages<Page, Param>(
  data: InfiniteData<Page, Param>,
  pageCount: number,
): InfiniteData<Page, Param> {
  return { pageParams: data.pageParams.slice(0, pageCount), pages: data.pages.slice(0, pageCount) };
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

async function readCacheEntry(storage: ShopStorage, key: string): Promise<CacheEntry | null> {
  try {
    return JSON.parse((await storage.getItem(key)) ?? "null");
  } catch {
    // An unreadable entry is refetched, and must not prevent the app from starting.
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
  for (const key of await listCacheKeys(storage)) {
    const entry = await readCacheEntry(storage, key);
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

/** Saves each query with `meta.persist` shortly after it changes. Returns a stop function. */
export function persistQueries(
  queryClient: QueryClient,
  storage: ShopStorage,
  appState: AppLifecycle,
): () => void {
  const queryCache = queryClient.getQueryCache();
  const changedHashes = new Set<string>();
  let writeTimer: ReturnType<typeof setTimeout> | undefined;

  function listEvictedQueries(group: unknown): Query[] {
    return queryCache
      .findAll({ predicate: (query) => query.meta?.persist === true, queryKey: [group] })
      .sort(
        (left, right) =>
          Number(right.isActive()) - Number(left.isActive()) ||
          right.state.dataUpdatedAt - left.state.dataUpdatedAt,
      )
      .slice(MAX_QUERIES_PER_GROUP);
  }

  function writeChanges() {
    clearTimeout(writeTimer);
    writeTimer = undefined;
    const changedGroups = new Set<unknown>();
    const writes = [...changedHashes].map((queryHash) => {
      const query = queryCache.get(queryHash);
      if (query?.state.data === undefined) {
        return storage.removeItem(KEY_PREFIX + queryHash);
      }
      changedGroups.add(query.queryKey[0]);
      return storage.setItem(KEY_PREFIX + queryHash, serializeQuery(query));
    });
    const evictions = [...changedGroups]
      .flatMap(listEvictedQueries)
      .map((query) => storage.removeItem(KEY_PREFIX + query.queryHash));
    changedHashes.clear();
    // A failed write, as on a full disk, only leaves an older copy of server data.
    void Promise.allSettled([...writes, ...evictions]);
  }

  const unsubscribeFromCache = queryCache.subscribe((event) => {
    const hasChanged =
      event.type === "added" ||
      event.type === "removed" ||
      (event.type === "updated" && event.action.type === "success");
    if (hasChanged && event.query.meta?.persist) {
      changedHashes.add(event.query.queryHash);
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
