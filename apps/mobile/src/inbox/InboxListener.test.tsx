import { screen, waitFor } from "@testing-library/react-native";

import { Text } from "../design";
import {
  createConversation,
  createConversationPage,
  type FakeRequest,
  renderWithProviders,
} from "../testing";
import { getInboxQueryKey } from "./conversationCache";
import type { InboxFilter } from "./conversationList";
import { InboxListener } from "./InboxListener";
import { useConversation, useConversations } from "./queries";

const sokha = createConversation({ customerName: "Sokha", id: "sokha", unreadCount: 1 });
const vanna = createConversation({
  customerName: "Vanna",
  id: "vanna",
  lastMessageAt: "2026-06-01T04:00:00Z",
});

function ListNames({ filter }: { filter: InboxFilter }) {
  const names = useConversations(filter).data?.map(({ customer }) => customer.name);
  return <Text>{`${filter}: [${names}]`}</Text>;
}

function OpenConversation() {
  return <Text>{useConversation("sokha").data?.lastSnippet}</Text>;
}

async function renderLists() {
  const result = await renderWithProviders(
    <>
      <InboxListener />
      <ListNames filter="all" />
      <ListNames filter="unread" />
      <OpenConversation />
    </>,
    {
      routes: {
        "GET /conversations": createConversationPage([sokha]),
        "GET /conversations/{conversation_id}": sokha,
      },
    },
  );
  await screen.findByText("unread: [Sokha]");
  await screen.findByText("How much is the silk scarf?");
  return result;
}

test("an event updates the open conversation", async () => {
  const { socket } = await renderLists();

  await socket.emitEvent({
    data: { ...sokha, lastSnippet: "And in red?", version: 2 },
    type: "conversation.updated",
  });

  expect(await screen.findByText("And in red?")).toBeOnTheScreen();
});

test("a late event does not return a read conversation to the Unread filter", async () => {
  const { queryClient, socket } = await renderLists();
  await socket.emitEvent({
    data: { ...sokha, unreadCount: 0, version: 3 },
    type: "conversation.updated",
  });

  await socket.emitEvent({
    data: { ...sokha, unreadCount: 2, version: 2 },
    type: "conversation.updated",
  });

  expect(queryClient.getQueryData(getInboxQueryKey("unread"))).toMatchObject({
    pages: [{ items: [] }],
  });
});

test("catch-up adds a missed conversation and duplicates none", async () => {
  const { api, socket } = await renderLists();
  api.setRoute("GET /conversations", createConversationPage([vanna, sokha]));

  await socket.acceptConnection();

  expect(await screen.findByText("all: [Vanna,Sokha]")).toBeOnTheScreen();
});

test("catch-up removes a conversation that was read on another phone", async () => {
  const { api, socket } = await renderLists();
  api.setRoute(
    "GET /conversations",
    createConversationPage([{ ...sokha, unreadCount: 0, version: 2 }]),
  );

  await socket.acceptConnection();

  expect(await screen.findByText("unread: []")).toBeOnTheScreen();
});

test("catch-up refetches the open conversation", async () => {
  const { api, socket } = await renderLists();
  api.setRoute("GET /conversations/{conversation_id}", {
    ...sokha,
    lastSnippet: "And in red?",
    version: 2,
  });

  await socket.acceptConnection();

  expect(await screen.findByText("And in red?")).toBeOnTheScreen();
});

test("a second catch-up starts from the cursor of the first", async () => {
  const { api, socket } = await renderLists();
  api.setRoute("GET /conversations", createConversationPage([vanna], { syncCursor: "sync-2" }));
  await socket.acceptConnection();
  await screen.findByText("all: [Vanna,Sokha]");

  await socket.closeConnection();
  await socket.acceptConnection();

  await waitFor(() =>
    expect(api.getRequests("GET /conversations").at(-1)?.query).toEqual({ changedSince: "sync-2" }),
  );
});

test("catch-up reloads the list when more than one page has changed", async () => {
  const { api, socket } = await renderLists();
  const changes = createConversationPage([], { nextCursor: "more-changes" });
  api.setRoute("GET /conversations", ({ query }: FakeRequest) =>
    query.changedSince ? changes : createConversationPage([vanna]),
  );

  await socket.acceptConnection();

  expect(await screen.findByText("all: [Vanna]")).toBeOnTheScreen();
});
