import { screen } from "@testing-library/react-native";

import { createChannel, createChannelRoutes } from "../channels/testing";
import type { ChannelResponse } from "../protocol";
import { createFakeDialogs, pressButton, type RenderOptions, renderScreen } from "../testing";
import { ChannelsScreen } from "./ChannelsScreen";

function renderChannels(channels: ChannelResponse[], services?: RenderOptions["services"]) {
  return renderScreen(ChannelsScreen, {
    routes: { ...createChannelRoutes(...channels), "DELETE /channels/{channel_id}": null },
    services,
  });
}

test("shows the empty state", async () => {
  await renderChannels([]);

  expect(await screen.findByText("No channels yet. Link a Page or bot.")).toBeOnTheScreen();
});

test("lists a failed channel first", async () => {
  await renderChannels([
    createChannel({ displayName: "Healthy" }),
    createChannel({ displayName: "Failed", id: "channel-2", status: "error" }),
  ]);

  const [firstName] = await screen.findAllByText(/Healthy|Failed/);

  expect(firstName).toHaveTextContent("Failed");
});

test("explains why a channel is in error", async () => {
  await renderChannels([createChannel({ lastError: "webhook_replaced", status: "error" })]);

  expect(await screen.findByText(/messages no longer come to Mouy/)).toBeOnTheScreen();
});

test("shows Facebook's reason for a restriction", async () => {
  await renderChannels([createChannel({ restrictionReason: "Too many reports" })]);

  expect(await screen.findByText(/Too many reports/)).toBeOnTheScreen();
});

test("shows an unlinked channel as disconnected", async () => {
  await renderChannels([createChannel()]);

  await pressButton("Unlink");

  expect(await screen.findByText("Disconnected")).toBeOnTheScreen();
});

test("keeps the channel when unlinking is not confirmed", async () => {
  const dialogs = createFakeDialogs({ isConfirmed: false });
  const { api } = await renderChannels([createChannel()], { dialogs });

  await pressButton("Unlink");

  expect(api.getRequests("DELETE /channels/{channel_id}")).toEqual([]);
});

test("offers Relink for a disconnected channel", async () => {
  const { getCurrentRoute } = await renderChannels([createChannel({ status: "disconnected" })]);

  await pressButton("Relink");

  expect(getCurrentRoute().name).toBe("LinkTelegram");
});

test.each([
  ["telegram", "https://t.me/SokhaSilkBot"],
  ["messenger", "https://m.me/7001"],
] as const)("shares the chat link of a %s channel", async (type, expected) => {
  const { services } = await renderChannels([createChannel({ type })]);

  await pressButton("Share link");

  expect(services.share.sharedTexts).toEqual([expected]);
});
