import { act, waitFor } from "@testing-library/react-native";

import { useWriteQueue } from "../sync";
import { createOperationInput } from "../sync/testing";
import {
  failConnection,
  type FakeRequest,
  type FakeRoutes,
  neverRespond,
  renderHookWithProviders,
} from "../testing";
import { CatalogueProviders, createProduct, createProductPage, createShirt } from "./testing";
import { useCatalogue } from "./useCatalogue";

const DAY_MS = 24 * 60 * 60 * 1000;
const scarf = createProduct({ stock: 5 });
const shirt = createShirt();
const sale = createOperationInput("sale", {
  metadata: { soldItems: [{ optionLabels: [], productId: scarf.id, qty: 2 }] },
  request: { method: "POST", path: "/orders" },
});

async function renderCatalogue(routes: FakeRoutes = {}) {
  const { api, result } = await renderHookWithProviders(
    () => ({ ...useCatalogue(), queue: useWriteQueue() }),
    {
      routes: { "GET /products": createProductPage([scarf, shirt]), ...routes },
      wrapper: CatalogueProviders,
    },
  );
  await waitFor(() => expect(result.current.isLoaded).toBe(true));

  async function refetchCatalogue(page: object) {
    api.setRoute("GET /products", page);
    await act(() => result.current.query.refetch());
  }

  return {
    api,
    listNames: () => result.current.products.map(({ name }) => name),
    refetchCatalogue,
    result,
  };
}

afterEach(() => jest.spyOn(Date, "now").mockRestore());

test("downloads every page", async () => {
  const { listNames } = await renderCatalogue({
    "GET /products": ({ query }: FakeRequest) =>
      query.cursor
        ? createProductPage([shirt])
        : createProductPage([scarf], { nextCursor: "page-2" }),
  });

  await waitFor(() => expect(listNames()).toEqual(["Silk scarf", "Shirt"]));
});

test("resumes an interrupted download at the missing page", async () => {
  const { listNames, refetchCatalogue } = await renderCatalogue({
    "GET /products": ({ query }: FakeRequest) =>
      query.cursor ? failConnection() : createProductPage([scarf], { nextCursor: "page-2" }),
  });

  await refetchCatalogue(({ query }: FakeRequest) =>
    createProductPage(query.cursor === "page-2" ? [shirt] : []),
  );

  await waitFor(() => expect(listNames()).toEqual(["Silk scarf", "Shirt"]));
});

test("refetches only the changes since the server's cursor", async () => {
  const { api, refetchCatalogue } = await renderCatalogue();

  await refetchCatalogue(createProductPage([]));

  expect(api.getRequests("GET /products").at(-1)?.query).toEqual({
    changedSince: "sync-1",
    limit: "200",
  });
});

test("downloads all products again before their photo URLs expire", async () => {
  const { api, refetchCatalogue } = await renderCatalogue();
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + 15 * DAY_MS);

  await refetchCatalogue(createProductPage([]));

  expect(api.getRequests("GET /products").filter(({ query }) => !query.changedSince)).toHaveLength(
    2,
  );
});

test("removes a product that another phone deleted", async () => {
  const { listNames, refetchCatalogue } = await renderCatalogue();

  await refetchCatalogue(createProductPage([], { deletedIds: [scarf.id] }));

  await waitFor(() => expect(listNames()).toEqual(["Shirt"]));
});

test("replaces a product only with a newer version", async () => {
  const { listNames, refetchCatalogue } = await renderCatalogue();

  await refetchCatalogue(
    createProductPage([
      { ...scarf, name: "Older scarf", updatedAt: "2025-01-01T00:00:00Z" },
      { ...shirt, name: "Newer shirt", updatedAt: "2026-02-01T00:00:00Z" },
    ]),
  );

  await waitFor(() => expect(listNames()).toEqual(["Silk scarf", "Newer shirt"]));
});

test("a queued sale reduces the stock shown", async () => {
  const { result } = await renderCatalogue({ "POST /orders": failConnection });

  await act(() => result.current.queue.enqueueOperations([sale]));

  expect(result.current.products[0]?.stock).toBe(3);
});

test("a synced sale shows the server's stock without a refetch", async () => {
  const { api, result } = await renderCatalogue({
    "POST /orders": { changedProducts: [{ ...scarf, stock: 1 }] },
  });
  api.setRoute("GET /products", neverRespond);

  await act(() => result.current.queue.enqueueOperations([sale]));

  await waitFor(() => expect(result.current.products[0]?.stock).toBe(1));
});
