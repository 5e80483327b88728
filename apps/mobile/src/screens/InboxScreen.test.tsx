import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { createChannel, createChannelRoutes } from "../channels/testing";
import { createProductPage } from "../products/testing";
import {
  createConversation,
  createConversationPage,
  failConnection,
  type FakeRequest,
  type FakeRoutes,
  pressButton,
  pressControl,
} from "../testing";
import { renderSignedInApp } from "../testing/renderApp";

const sokha = createConversation({ customerName: "Sokha", id: "sokha" });
const vanna = createConversation({
  channelType: "messenger",
  customerName: "Vanna",
  id: "vanna",
  unreadCount: 2,
});
const CONVERSATIONS_BY_FILTER = new Map([
  ["all", [sokha, vanna]],
  ["messenger", [vanna]],
  ["unread", [vanna]],
]);

function renderInbox(routes: FakeRoutes = {}) {
  return renderSignedInApp({
    routes: {
      ...createChannelRoutes(createChannel()),
      "GET /conversations": ({ query }: FakeRequest) =>
        createConversationPage(CONVERSATIONS_BY_FILTER.get(String(query.filter)) ?? []),
      ...routes,
    },
  });
}

async function selectRowAction(rowName: RegExp, actionName: string) {
  await fireEventAsync(await screen.findByRole("button", { name: rowName }), "longPress");
  await pressButton(actionName);
}

test("a row gives the customer, unread count, snippet, channel and time", async () => {
  await renderInbox();

  expect(
    await screen.findByLabelText(
      /^Vanna, 2 unread, How much is the silk scarf\?, Messenger, 1 Jun/,
    ),
  ).toBeOnTheScreen();
});

test("a socket event updates a row without a request", async () => {
  const { api, socket } = await renderInbox();
  await screen.findByText("Sokha");
  api.setRoute("GET /conversations", failConnection);

  await socket.emitEvent({
    data: { ...sokha, lastSnippet: "And in red?", version: 2 },
    type: "conversation.updated",
  });

  expect(await screen.findByText("And in red?")).toBeOnTheScreen();
});

test("the tab counts the unread conversations", async () => {
  const { socket } = await renderInbox();
  await screen.findByLabelText("Inbox, 1 unread");

  await socket.emitEvent({
    data: { ...sokha, unreadCount: 1, version: 2 },
    type: "conversation.updated",
  });

  expect(await screen.findByLabelText("Inbox, 2 unread")).toBeOnTheScreen();
});

test("a filter shows only its conversations", async () => {
  await renderInbox();
  await screen.findByText("Sokha");

  await pressControl("radio", "Messenger");

  expect(await screen.findByText("Vanna")).toBeOnTheScreen();
  expect(screen.queryByText("Sokha")).not.toBeOnTheScreen();
});

test("an empty Needs reply filter says that everyone is answered", async () => {
  await renderInbox();

  await pressControl("radio", "Needs reply");

  expect(await screen.findByText("You've answered everyone")).toBeOnTheScreen();
});

test("loads the next page at the end of the list", async () => {
  const firstPage = createConversationPage([sokha], { nextCursor: "page-2" });

  await renderInbox({
    "GET /conversations": ({ query }: FakeRequest) =>
      query.cursor ? createConversationPage([vanna]) : firstPage,
  });

  expect(await screen.findByText("Vanna")).toBeOnTheScreen();
});

test("marks a conversation as unread", async () => {
  await renderInbox({
    "POST /conversations/{conversation_id}/unread": { ...sokha, unreadCount: 1, version: 2 },
  });

  await selectRowAction(/^Sokha/, "Mark as unread");

  expect(await screen.findByLabelText(/^Sokha, 1 unread/)).toBeOnTheScreen();
});

test("marks a conversation as read", async () => {
  await renderInbox({
    "POST /conversations/{conversation_id}/read": { ...vanna, unreadCount: 0, version: 2 },
  });

  await selectRowAction(/^Vanna/, "Mark as read");

  expect(await screen.findByLabelText(/^Vanna, How much/)).toBeOnTheScreen();
});

test("shows the offline banner above the saved rows", async () => {
  const { services } = await renderInbox();
  await screen.findByText("Sokha");

  await act(async () => services.network.setOnline(false));

  expect(screen.getByText("Offline, showing saved messages")).toBeOnTheScreen();
  expect(screen.getByText("Sokha")).toBeOnTheScreen();
});

test("offers Relink for a channel with an error", async () => {
  await renderInbox(createChannelRoutes(createChannel({ status: "error" })));

  expect(await screen.findByRole("button", { name: "Relink" })).toBeOnTheScreen();
});

test("Retry loads the list after a failure", async () => {
  const { api } = await renderInbox({ "GET /conversations": failConnection });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api.setRoute("GET /conversations", createConversationPage([sokha]));

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText("Sokha")).toBeOnTheScreen();
});

test("guides a shop without a channel to Channels", async () => {
  await renderInbox({
    ...createChannelRoutes(),
    "GET /conversations": createConversationPage([]),
  });

  await pressButton("Link a channel");

  expect(await screen.findByText("No channels yet. Link a Page or bot.")).toBeOnTheScreen();
});

test("asks a shop with a channel for its first product", async () => {
  await renderInbox({ "GET /products": createProductPage([]) });

  expect(
    await screen.findByText("Add your first product, so drafts can quote its price."),
  ).toBeOnTheScreen();
});
