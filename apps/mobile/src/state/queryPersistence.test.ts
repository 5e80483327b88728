import type { QueryKey } from "@tanstack/react-query";

import { createFakeAppState, createFakeStorage } from "../testing";
import { createQueryClient } from "./queryClient";
import { persistQueries, restoreQueries } from "./queryPersistence";
import { createShopStorage } from "./shopStorage";

async function startCache(storage = createShopStorage(createFakeStorage(), "shop-1")) {
  const appState = createFakeAppState();
  const queryClient = createQueryClient();
  await restoreQueries(queryClient, storage);
  persistQueries(queryClient, storage, appState);

  function loadQuery(queryKey: QueryKey, data: unknown, meta = { persist: true }) {
    return queryClient.fetchQuery({ meta, queryFn: () => data, queryKey });
  }

  async function restartCache() {
    await jest.advanceTimersByTimeAsync(1_000);
    return (await startCache(storage)).queryClient;
  }

  return { appState, loadQuery, queryClient, restartCache, storage };
}

test("restores a persisted query after a restart", async () => {
  const { loadQuery, restartCache } = await startCache();

  await loadQuery(["orders"], ["order-1"]);

  expect((await restartCache()).getQueryData(["orders"])).toEqual(["order-1"]);
});

test("marks a restored query for a refetch", async () => {
  const { loadQuery, restartCache } = await startCache();

  await loadQuery(["orders"], ["order-1"]);

  expect((await restartCache()).getQueryState(["orders"])?.isInvalidated).toBe(true);
});

test("does not save a query that did not opt in", async () => {
  const { loadQuery, restartCache } = await startCache();

  await loadQuery(["search"], ["result-1"], { persist: false });

  expect((await restartCache()).getQueryData(["search"])).toBeUndefined();
});

test("saves at once when the app enters the background", async () => {
  const { appState, loadQuery, storage } = await startCache();
  await loadQuery(["orders"], ["order-1"]);

  appState.setForeground(false);

  expect(await storage.getAllKeys()).toEqual(['query:["orders"]']);
});

test("saves a change to a restored query that no screen has used", async () => {
  const firstRun = await startCache();
  await firstRun.loadQuery(["orders"], ["order-1"]);
  firstRun.appState.setForeground(false);
  const { queryClient, restartCache } = await startCache(firstRun.storage);

  queryClient.setQueryData(["orders"], ["order-2"]);

  expect((await restartCache()).getQueryData(["orders"])).toEqual(["order-2"]);
});

test("saves only the first two pages of an infinite query", async () => {
  const { loadQuery, restartCache } = await startCache();

  await loadQuery(["messages"], { pageParams: [null, "b", "c"], pages: [[1], [2], [3]] });

  expect((await restartCache()).getQueryData(["messages"])).toEqual({
    pageParams: [null, "b"],
    pages: [[1], [2]],
  });
});

describe("when a group exceeds 40 queries", () => {
  async function exceedGroupLimit() {
    const { loadQuery, restartCache } = await startCache();
    await loadQuery(["catalogue"], ["product-1"]);
    await loadQuery(["messages", "oldest"], []);
    await jest.advanceTimersByTimeAsync(1_000);
    await Promise.all(Array.from({ length: 40 }, (_, index) => loadQuery(["messages", index], [])));
    return restartCache();
  }

  test("drops the group's oldest query", async () => {
    expect((await exceedGroupLimit()).getQueryData(["messages", "oldest"])).toBeUndefined();
  });

  test("keeps an older query of another group", async () => {
    expect((await exceedGroupLimit()).getQueryData(["catalogue"])).toEqual(["product-1"]);
  });
});

test.each([
  ["corrupt", '{"data":'],
  ["from another version", '{"data":[],"queryKey":["orders"],"updatedAt":1,"version":0}'],
])("removes an entry that is %s", async (_name, entry) => {
  const { restartCache, storage } = await startCache();
  await storage.setItem('query:["orders"]', entry);

  await restartCache();

  expect(await storage.getAllKeys()).toEqual([]);
});
