import { fireEventAsync, screen } from "@testing-library/react-native";

import type { ChannelResponse } from "../protocol";
import { renderWithProviders } from "../testing";
import { ChannelErrorBanner } from "./ChannelErrorBanner";
import { ChannelsListener } from "./ChannelsListener";
import { createChannel, createChannelRoutes } from "./testing";

const BROKEN_BOT = createChannel({ lastError: "token_revoked", status: "error" });
const BROKEN_PAGE = createChannel({ id: "channel-2", status: "error", type: "messenger" });
const BROKEN_BOT_MESSAGE = "Sokha Silk has stopped working on Telegram.";

function renderBanner(channels: ChannelResponse[], channelId?: string) {
  return renderWithProviders(
    <>
      <ChannelsListener />
      <ChannelErrorBanner channelId={channelId} />
    </>,
    { routes: createChannelRoutes(...channels) },
  );
}

async function pressRelink() {
  await fireEventAsync.press(await screen.findByRole("button", { name: "Relink" }));
}

test("appears when the socket reports an error", async () => {
  const { socket } = await renderBanner([createChannel()]);

  await socket.emitEvent({ data: BROKEN_BOT, type: "channel.status" });

  expect(await screen.findByText(BROKEN_BOT_MESSAGE)).toBeOnTheScreen();
});

test("appears after a reconnect for an error that was missed", async () => {
  const { api, socket } = await renderBanner([createChannel()]);
  api.setRoute("GET /channels", { items: [BROKEN_BOT], nextCursor: null });

  await socket.acceptConnection();

  expect(await screen.findByText(BROKEN_BOT_MESSAGE)).toBeOnTheScreen();
});

test("opens the token screen for a broken bot", async () => {
  const { getCurrentRoute } = await renderBanner([BROKEN_BOT]);

  await pressRelink();

  expect(getCurrentRoute()).toEqual({
    name: "LinkTelegram",
    params: { botUsername: "SokhaSilkBot" },
  });
});

test("opens Channels when several channels are broken", async () => {
  const { getCurrentRoute } = await renderBanner([BROKEN_BOT, BROKEN_PAGE]);

  await pressRelink();

  expect(getCurrentRoute().name).toBe("Channels");
});

test("relinks only the channel that channelId names", async () => {
  const { getCurrentRoute } = await renderBanner([BROKEN_BOT, BROKEN_PAGE], "channel-2");

  await pressRelink();

  expect(getCurrentRoute().name).toBe("LinkMessenger");
});

test("reports a restricted Page", async () => {
  await renderBanner([createChannel({ restrictionReason: "", type: "messenger" })]);

  expect(await screen.findByText("Facebook has restricted Sokha Silk.")).toBeOnTheScreen();
});
