import { act, screen } from "@testing-library/react-native";

import { createConversation } from "../testing";
import { renderConversation } from "./testing";

const WINDOW_NOTICE = /Messenger only allows replies within 24 hours/;

beforeEach(() => jest.setSystemTime(Date.parse("2026-06-02T00:00:00Z")));

test("shows the time left in the last six hours of the window", async () => {
  await renderConversation({ conversation: { replyWindowEndsAt: "2026-06-02T05:55:00Z" } });

  expect(screen.getByText("5 h 55 min left to reply")).toBeOnTheScreen();
});

test("shows no time left early in the window", async () => {
  await renderConversation({ conversation: { replyWindowEndsAt: "2026-06-02T20:00:00Z" } });

  expect(screen.queryByText(/left to reply/)).not.toBeOnTheScreen();
});

test("replaces the composer with the notice when the window closes on screen", async () => {
  await renderConversation({ conversation: { replyWindowEndsAt: "2026-06-02T00:01:00Z" } });

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByText(WINDOW_NOTICE)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

test("unlocks when the customer writes again", async () => {
  const { socket } = await renderConversation({
    conversation: { replyWindowEndsAt: "2026-06-01T23:00:00Z" },
  });
  const data = createConversation({ replyWindowEndsAt: "2026-06-03T00:00:00Z", version: 2 });

  await socket.emitEvent({ data, type: "conversation.updated" });

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("is read-only on an unlinked channel", async () => {
  await renderConversation({ conversation: { channelStatus: "disconnected" } });

  expect(screen.getByText(/the chat is read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

test("warns that the customer has blocked the shop", async () => {
  await renderConversation({ conversation: { isBlocked: true } });

  expect(screen.getByText(/This customer has blocked your shop/)).toBeOnTheScreen();
});
