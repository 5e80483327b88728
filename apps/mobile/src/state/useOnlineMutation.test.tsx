import { act, screen, waitFor } from "@testing-library/react-native";

import { createFakeNetwork, createShop, failConnection, renderHookWithProviders } from "../testing";
import { useShop } from "./SessionProvider";
import { useUpdateShop } from "./useUpdateShop";

test("sends no request while offline", async () => {
  const services = { network: createFakeNetwork({ isOnline: false }) };
  const { api, result } = await renderHookWithProviders(useUpdateShop, { services });

  await act(async () => result.current.mutate({ name: "Sokha Shoes" }));

  expect(
    await screen.findByText("You're offline. Connect to the internet and try again."),
  ).toBeOnTheScreen();
  expect(api.getRequests("PATCH /shop")).toEqual([]);
});

test("reports an unreachable server in a toast", async () => {
  const { result } = await renderHookWithProviders(useUpdateShop, {
    routes: { "PATCH /shop": failConnection },
  });

  await act(async () => result.current.mutate({ name: "Sokha Shoes" }));

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
});

test("a saved shop replaces the session's shop", async () => {
  const { result } = await renderHookWithProviders(
    () => ({ shop: useShop(), update: useUpdateShop() }),
    {
      routes: { "PATCH /shop": createShop({ name: "Sokha Shoes" }) },
    },
  );

  await act(async () => result.current.update.mutate({ name: "Sokha Shoes" }));

  await waitFor(() => expect(result.current.shop.name).toBe("Sokha Shoes"));
});
