import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createFakeNetwork,
  createShop,
  failConnection,
  renderHookWithProviders,
  type RenderOptions,
} from "../testing";
import { useShop } from "./SessionProvider";
import { useUpdateShop } from "./useUpdateShop";

const OFFLINE = { services: { network: createFakeNetwork({ isOnline: false }) } };

async function renameShop(options: RenderOptions) {
  const { api, result } = await renderHookWithProviders(
    () => ({ shop: useShop(), update: useUpdateShop() }),
    options,
  );
  await act(async () => result.current.update.mutate({ name: "Sokha Shoes" }));
  await waitFor(() => expect(result.current.update.status).toMatch(/error|success/));
  return { api, shop: result.current.shop };
}

test("sends no request while offline", async () => {
  const { api } = await renameShop(OFFLINE);

  expect(api.getRequests("PATCH /shop")).toEqual([]);
});

test.each([
  ["You're offline. Connect to the internet and try again.", OFFLINE],
  ["Can't reach server", { routes: { "PATCH /shop": failConnection } }],
])("reports %p in a toast", async (expected, options) => {
  await renameShop(options);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test("a saved shop replaces the session's shop", async () => {
  const { shop } = await renameShop({ routes: { "PATCH /shop": ({ body }) => createShop(body) } });

  expect(shop.name).toBe("Sokha Shoes");
});
