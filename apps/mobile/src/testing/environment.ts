import type { ShopResponse } from "../protocol";
import { restoreSession } from "../state";
import { createFakeApi, type FakeRoutes } from "./fakeApi";
import { createFakeServices, type FakeServices } from "./fakes";
import { createFakeSocketServer } from "./fakeSocketServer";

export interface EnvironmentOptions {
  routes?: FakeRoutes;
  /** Passing the `services` of an earlier render simulates a restart. */
  services?: Partial<FakeServices>;
  shop?: Partial<ShopResponse>;
}

export function createShop(overrides: Partial<ShopResponse> = {}): ShopResponse {
  return {
    createdAt: "2026-01-01T00:00:00Z",
    currency: "USD",
    exchangeRate: null,
    id: "shop-1",
    language: "en",
    name: "Dara Silk",
    ownerUserId: "user-1",
    ...overrides,
  };
}

export function createEnvironment(options: EnvironmentOptions = {}) {
  const shop = createShop(options.shop);
  const api = createFakeApi({ "GET /shop": shop, ...options.routes });
  const socket = createFakeSocketServer();
  const services = createFakeServices({
    ...options.services,
    createSocketClass: socket.createSocketClass,
    fetch: api.fetch,
  });
  return { api, services, shop, socket };
}

export async function createSignedInSession(services: FakeServices, shop = createShop()) {
  const store = await restoreSession(services);
  await store.getState().signIn("session-token");
  await store.getState().openShop(shop);
  return store;
}

/** In UTF-8 bytes. */
export function getLargestValueSize({ values }: FakeServices["keyValueStorage"]): number {
  return Math.max(...[...values.values()].map((value) => new Blob([value]).size));
}
