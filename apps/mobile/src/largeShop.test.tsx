import { screen } from "@testing-library/react-native";

import { getInboxQueryKey } from "./inbox/conversationCache";
import { type Catalogue, CATALOGUE_QUERY_KEY, EMPTY_CATALOGUE } from "./products/catalogue";
import { createProduct } from "./products/testing";
import { restoreSession } from "./state";
import { persistQueries } from "./state/queryPersistence";
import { createShopStorage } from "./state/shopStorage";
import {
  createFakeAppState,
  createFakeServices,
  createLoadedInbox,
  createSignedInSession,
  getLargestValueSize,
  neverRespond,
} from "./testing";
import { renderApp } from "./testing/renderApp";

async function saveLargeShop() {
  const services = createFakeServices();
  const { queryClient } = (await createSignedInSession(services)).getState();
  const shopStorage = createShopStorage(services.keyValueStorage, "shop-1");
  const appState = createFakeAppState();
  const products = Array.from({ length: 5_000 }, (_, index) =>
    createProduct({ description: "ក".repeat(200), id: `product-${index}` }),
  );
  persistQueries(queryClient, shopStorage, appState);
  queryClient.setQueryDefaults([], { meta: { persist: true } });
  queryClient.setQueryData(getInboxQueryKey("all"), createLoadedInbox(2_000));
  queryClient.setQueryData(CATALOGUE_QUERY_KEY, { ...EMPTY_CATALOGUE, products });
  appState.setForeground(false);
  await shopStorage.close();
  return services;
}

describe("with 2,000 conversations and 5,000 products", () => {
  test("no stored value exceeds 1 MB", async () => {
    const { keyValueStorage } = await saveLargeShop();

    expect(getLargestValueSize(keyValueStorage)).toBeLessThanOrEqual(1_000_000);
  });

  test("every product is restored", async () => {
    const store = await restoreSession(await saveLargeShop());

    expect(
      store.getState().queryClient.getQueryData<Catalogue>(CATALOGUE_QUERY_KEY)?.products,
    ).toHaveLength(5_000);
  });

  test("the cached inbox renders before any request completes", async () => {
    await renderApp({
      routes: {
        "GET /channels": neverRespond,
        "GET /conversations": neverRespond,
        "GET /products": neverRespond,
        "GET /shop": neverRespond,
      },
      services: await saveLargeShop(),
    });

    expect(await screen.findByText("Customer 0")).toBeOnTheScreen();
  });
});
