import { screen, waitFor } from "@testing-library/react-native";

import { createChannel, createChannelRoutes } from "../channels/testing";
import {
  createErrorResponse,
  createFakeStorage,
  createPage,
  createShop,
  failConnection,
  type FakeRoutes,
  fillField,
  pressButton,
  pressControl,
} from "../testing";
import { renderApp } from "../testing/renderApp";

function renderShopSetup(routes: FakeRoutes = {}) {
  return renderApp({
    routes: {
      "GET /channels": createPage([]),
      "GET /shop": createErrorResponse(404, "shop_not_found"),
      "POST /shop": createShop(),
      ...routes,
    },
    services: { secureStorage: createFakeStorage({ sessionToken: "token-1" }) },
  });
}

async function submitShopName(name: string) {
  await fillField("Shop name", name);
  await pressButton("Continue");
}

test("creates the shop with the typed name, the currency and the language", async () => {
  const { api } = await renderShopSetup();
  await pressControl("radio", "Riel (៛)");

  await submitShopName(" ហាងដារា\u200B");

  await waitFor(() =>
    expect(api.getRequests("POST /shop")[0]?.body).toEqual({
      currency: "KHR",
      language: "en",
      name: "ហាងដារា",
    }),
  );
});

test("leads to Channels", async () => {
  await renderShopSetup();

  await submitShopName("Dara Silk");

  expect(await screen.findByText("No channels yet. Link a Page or bot.")).toBeOnTheScreen();
});

test("continues to the Inbox once a channel is connected", async () => {
  await renderShopSetup(createChannelRoutes(createChannel()));
  await submitShopName("Dara Silk");
  await screen.findByText("Sokha Silk");

  await pressButton("Continue");

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
});

test.each([
  [" \u200B", "Enter your shop's name"],
  ["a".repeat(61), "Use at most 60 characters."],
])("refuses the name '%s'", async (name, expected) => {
  await renderShopSetup();

  await submitShopName(name);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("opens the shop that an earlier, unanswered request created", async () => {
  const { api } = await renderShopSetup({ "POST /shop": createErrorResponse(409, "shop_exists") });
  await screen.findByLabelText("Shop name");
  api.setRoute("GET /shop", createShop());

  await submitShopName("Dara Silk");

  expect(await screen.findByText("No channels yet. Link a Page or bot.")).toBeOnTheScreen();
});

test("offers Retry, not the form, when the shop lookup fails", async () => {
  await renderShopSetup({ "GET /shop": failConnection });

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Shop name")).not.toBeOnTheScreen();
});
