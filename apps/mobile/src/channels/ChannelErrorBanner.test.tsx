import { screen } from "@testing-library/react-native";

import type { ChannelResponse } from "../protocol";
import { createPage, pressButton, renderWithProviders } from "../testing";
import { ChannelErrorBanner } from "./ChannelErrorBanner";
import { ChannelsListener } from "./ChannelsListener";
import { createChannel, createChannelRoutes } from "./testing";

const FAILED_BOT = createChannel({ lastError: "token_revoked", status: "error" });
const FAILED_PAGE = createChannel({ id: "channel-2", status: "error", type: "messenger" });
const FAILED_BOT_MESSAGE = "Sokha Silk has stopped working on Telegram.";

function renderBanner(channels: ChannelResponse[], channelId?: string) {
  return renderWithProviders(
    <>
      <ChannelsListener />
      <ChannelErrorBanner channelId={channelId} />
    </>,
    { routes: createChannelRoutes(...channels) },
  );
}

test("appears when the socket reports an error", async () => {
  const { socket } = await renderBanner([createChannel()]);

  await socket.emitEvent({ data: FAILED_BOT, type: "channel.status" });

  expect(await screen.findByText(FAILED_BOT_MESSAGE)).toBeOnTheScreen();
});

test("appears after a reconnect for an error that was missed", async () => {
  const { api, socket } = await renderBanner([createChannel()]);
  api.setRoute("GET /channels", createPage([FAILED_BOT]));

  await socket.acceptConnection();

  expect(await screen.findByText(FAILED_BOT_MESSAGE)).toBeOnTheScreen();
});

test("opens the token screen for a failed bot", async () => {
  const { getCurrentRoute } = await renderBanner([FAILED_BOT]);

  await pressButton("Relink");

  expect(getCurrentRoute()).toEqual({
    name: "LinkTelegram",
    params: { botUsername: "SokhaSilkBot" },
  });
});

test("opens Channels when several channels have failed", async () => {
  const { getCurrentRoute } = await renderBanner([FAILED_BOT, FAILED_PAGE]);

  await pressButton("Relink");

  expect(getCurrentRoute().name).toBe("Channels");
});

test("relinks only the channel that channelId names", async () => {
  const { getCurrentRoute } = await renderBanner([FAILED_BOT, FAILED_PAGE], "channel-2");

  await pressButton("Relink");

  expect(getCurrentRoute().name).toBe("LinkMessenger");
});

test("reports a restricted Page", async () => {
  await renderBanner([createChannel({ restrictionReason: "", type: "messenger" })]);

  expect(await screen.findByText("Facebook has restricted Sokha Silk.")).toBeOnTheScreen();
});
