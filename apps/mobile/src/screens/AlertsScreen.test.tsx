import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { AlertSettingsResponse } from "../protocol";
import { createFakeLinks, pressButton, renderScreen } from "../testing";
import { AlertsScreen } from "./AlertsScreen";

const UNPAIRED = { accountName: null, botUsername: "SilkBot", status: "unpaired" } as const;
const PAIRED = { accountName: "Sokha", botUsername: "SilkBot", status: "paired" } as const;

function renderAlerts(settings: AlertSettingsResponse, links = createFakeLinks()) {
  return renderScreen(AlertsScreen, {
    routes: {
      "DELETE /alerts/pairing": null,
      "GET /alerts": settings,
      "POST /alerts/pairing": { pairingUrl: "https://t.me/SilkBot?start=code" },
    },
    services: { links },
  });
}

test("guides a seller without a bot to create one", async () => {
  const settings = { accountName: null, botUsername: null, status: "needs_bot" } as const;
  const { getCurrentRoute } = await renderAlerts(settings);

  await pressButton("Create a bot");

  expect(getCurrentRoute().name).toBe("LinkTelegram");
});

test("opens the pairing link", async () => {
  const links = createFakeLinks();
  await renderAlerts(UNPAIRED, links);

  await pressButton("Pair in Telegram");

  await waitFor(() => expect(links.openedUrls).toEqual(["https://t.me/SilkBot?start=code"]));
});

test("shows the paired account", async () => {
  await renderAlerts(PAIRED);

  expect(await screen.findByText("Sokha")).toBeOnTheScreen();
});

test("offers pairing again after unpairing", async () => {
  const { api } = await renderAlerts(PAIRED);
  const unpairButton = await screen.findByRole("button", { name: "Unpair" });
  api.setRoute("GET /alerts", UNPAIRED);

  await userEvent.press(unpairButton);

  expect(await screen.findByRole("button", { name: "Pair in Telegram" })).toBeOnTheScreen();
});

test("explains a blocked bot", async () => {
  await renderAlerts({ ...PAIRED, status: "bot_blocked" });

  expect(await screen.findByText(/Unblock your bot/)).toBeOnTheScreen();
});
