import { act, screen, waitFor } from "@testing-library/react-native";

import { createConversation, createFakeAppState, failConnection } from "../../testing";
import { createMessage, LIST_MESSAGES_ROUTE, renderConversation } from "../testing";

const READ_ROUTE = "POST /conversations/{conversation_id}/read";
const FOLLOW_UP = createMessage({ sequence: 2, text: "And in red?" });

test("marks the newest message as read", async () => {
  const { api } = await renderConversation({
    conversation: { unreadCount: 2 },
    messages: [FOLLOW_UP, createMessage()],
    routes: { [READ_ROUTE]: createConversation({ version: 2 }) },
  });

  await waitFor(() =>
    expect(api.getRequests(READ_ROUTE)).toMatchObject([
      { body: { lastReadMessageId: "message-2" } },
    ]),
  );
});

test("marks nothing as read while the app is in the background", async () => {
  const { api } = await renderConversation({
    conversation: { unreadCount: 1 },
    services: { appState: createFakeAppState({ isForeground: false }) },
  });

  expect(api.getRequests(READ_ROUTE)).toEqual([]);
});

test("marks nothing as read while saved messages may have a gap", async () => {
  const { services, unmount } = await renderConversation();
  await act(async () => services.appState.setForeground(false));
  await unmount();
  const { api, socket } = await renderConversation({
    conversation: { unreadCount: 5, version: 2 },
    routes: { [LIST_MESSAGES_ROUTE]: failConnection },
    services: { ...services, appState: createFakeAppState() },
  });
  await screen.findByText("Some messages couldn't be loaded.");

  await socket.emitEvent({ data: FOLLOW_UP, type: "message.new" });

  await screen.findByText("And in red?");
  expect(api.getRequests(READ_ROUTE)).toEqual([]);
});
