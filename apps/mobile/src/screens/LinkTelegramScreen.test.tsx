import { act, screen, waitFor } from "@testing-library/react-native";

import { createChannel } from "../channels/testing";
import {
  createErrorResponse,
  createFakeDialogs,
  type FakeRequest,
  type FakeRoutes,
  fillField,
  pressButton,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { LinkTelegramScreen } from "./LinkTelegramScreen";

const LINK_ROUTE = "POST /channels/telegram";

function renderLinkTelegram(
  responder: FakeRoutes[typeof LINK_ROUTE] = createChannel(),
  options?: RenderOptions,
) {
  return renderScreen(LinkTelegramScreen, { ...options, routes: { [LINK_ROUTE]: responder } });
}

async function submitToken(token = "7001:bot-secret") {
  await fillField("Bot token", token);
  await pressButton("Link bot");
}

function respondWithForeignWebhook({ body }: FakeRequest) {
  return body.replaceWebhook ? createChannel() : createErrorResponse(409, "bot_has_webhook");
}

test("returns to the previous screen after linking", async () => {
  const { getCurrentRoute } = await renderLinkTelegram();

  await submitToken();

  await waitFor(() => expect(getCurrentRoute().name).toBe("Previous"));
});

test("asks for a token when the field is blank", async () => {
  await renderLinkTelegram();

  await submitToken("  ");

  expect(await screen.findByText("Paste the token from BotFather.")).toBeOnTheScreen();
});

test.each([
  [createErrorResponse(422, "token_rejected"), "Token rejected"],
  [createErrorResponse(503, "provider_unavailable"), /Can't reach Telegram/],
  [createErrorResponse(409, "channel_in_use"), /linked to another shop/],
])("explains refusal %#", async (response, expected) => {
  await renderLinkTelegram(response);

  await submitToken();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("replaces another service's webhook after confirmation", async () => {
  await renderLinkTelegram(respondWithForeignWebhook);

  await submitToken();

  expect(await screen.findByText("Sokha Silk is connected")).toBeOnTheScreen();
});

test("keeps another service's webhook without confirmation", async () => {
  const services = { dialogs: createFakeDialogs({ isConfirmed: false }) };
  const { api } = await renderLinkTelegram(respondWithForeignWebhook, { services });

  await submitToken();
  await screen.findByText("Another service is using this bot.");

  expect(api.getRequests(LINK_ROUTE)).toHaveLength(1);
});

test("writes the token to no storage", async () => {
  const { services } = await renderLinkTelegram();

  await submitToken();
  await screen.findByText("Sokha Silk is connected");
  await act(async () => services.appState.setForeground(false));

  const { keyValueStorage, secureStorage } = services;
  expect([...keyValueStorage.values, ...secureStorage.values].join()).not.toContain("bot-secret");
});

test("names the bot in the steps for relinking", async () => {
  await renderLinkTelegram(createChannel(), { params: { botUsername: "SokhaSilkBot" } });

  expect(screen.getByText("Send /token and choose @SokhaSilkBot.")).toBeOnTheScreen();
});

test("opens BotFather", async () => {
  const { services } = await renderLinkTelegram();

  await pressButton("Open BotFather");

  expect(services.links.openedUrls).toEqual(["https://t.me/BotFather"]);
});
