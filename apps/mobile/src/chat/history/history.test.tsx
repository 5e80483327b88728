import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createConversation,
  createConversationPage,
  createFakeNetwork,
  type FakeRequest,
} from "../../testing";
import {
  createMessage,
  createMessagePage,
  LIST_MESSAGES_ROUTE,
  renderConversation,
} from "../testing";

const FOLLOW_UP = createMessage({ sequence: 2, text: "And in red?" });

test("shows a new message as it arrives", async () => {
  const { socket } = await renderConversation();

  await socket.emitEvent({ data: FOLLOW_UP, type: "message.new" });

  expect(await screen.findByText("And in red?")).toBeOnTheScreen();
});

test("replaces a message that the customer edited", async () => {
  const { socket } = await renderConversation();
  const data = createMessage({ isEdited: true, text: "How much is the krama?", version: 1 });

  await socket.emitEvent({ data, type: "message.updated" });

  await screen.findByText("Edited");
  expect(screen.getByText(/^How much/)).toHaveTextContent("How much is the krama?");
});

test("catches up on a missed message without duplicating a known one", async () => {
  const { api, socket } = await renderConversation();
  api.setRoute(LIST_MESSAGES_ROUTE, createMessagePage([FOLLOW_UP, createMessage()]));

  await socket.acceptConnection();

  await screen.findByText("And in red?");
  expect(screen.getAllByText("How much is the silk scarf?")).toHaveLength(1);
});

test("requests only the changes when it catches up", async () => {
  const { api, socket } = await renderConversation();

  await socket.acceptConnection();

  await waitFor(() =>
    expect(api.getRequests(LIST_MESSAGES_ROUTE).at(-1)?.query).toEqual({ changedSince: "sync-1" }),
  );
});

test("reloads the history when the changes exceed one page, leaving no gap", async () => {
  const { api, socket } = await renderConversation();
  const newestMessage = createMessage({ sequence: 90, text: "Hello?" });
  api.setRoute(LIST_MESSAGES_ROUTE, createMessagePage([newestMessage], "cursor-1"));

  await socket.acceptConnection();

  await screen.findByText("Hello?");
  expect(screen.queryByText("How much is the silk scarf?")).not.toBeOnTheScreen();
});

test("prefetches a recent conversation when the socket opens", async () => {
  const inbox = createConversationPage([createConversation({ id: "conversation-2" })]);
  const { api, socket } = await renderConversation({ routes: { "GET /conversations": inbox } });

  await socket.acceptConnection();

  await waitFor(() =>
    expect(
      api.getRequests(LIST_MESSAGES_ROUTE).map(({ params }) => params.conversation_id),
    ).toContain("conversation-2"),
  );
});

test("loads older pages until it reaches the requested message", async () => {
  const pages: Record<string, object> = {
    first: createMessagePage([FOLLOW_UP], "second"),
    second: createMessagePage([createMessage()]),
  };

  await renderConversation({
    params: { conversationId: "conversation-1", messageId: "message-1" },
    routes: { [LIST_MESSAGES_ROUTE]: ({ query }: FakeRequest) => pages[query.cursor ?? "first"] },
  });

  expect(await screen.findByText("How much is the silk scarf?")).toBeOnTheScreen();
});

test("shows saved messages after a restart without a network", async () => {
  const { services, unmount } = await renderConversation();
  await act(async () => services.appState.setForeground(false));
  await unmount();

  const network = createFakeNetwork({ isOnline: false });
  await renderConversation({ services: { ...services, network } });

  expect(screen.getByText("How much is the silk scarf?")).toBeOnTheScreen();
});
