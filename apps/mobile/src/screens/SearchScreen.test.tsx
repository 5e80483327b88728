import { fireEventAsync, screen } from "@testing-library/react-native";

import type { SearchResult } from "../protocol";
import {
  createConversation,
  createFakeNetwork,
  createPage,
  fillField,
  type RenderOptions,
  renderScreen,
} from "../testing";
import { SearchScreen } from "./SearchScreen";

const MESSAGE_RESULT: SearchResult = {
  conversation: createConversation(),
  id: "message-1",
  kind: "message",
  message: {
    createdAt: "2026-06-01T03:00:00Z",
    direction: "in",
    id: "message-1",
    kind: "text",
    snippet: "ក្រមាសូត្រថ្លៃប៉ុន្មាន?",
    thumbnailUrl: null,
  },
  order: null,
};
const ORDER_RESULT: SearchResult = {
  conversation: null,
  id: "order-1",
  kind: "order",
  message: null,
  order: { id: "order-1", number: 12, total: "23.10" },
};

async function submitSearch(text: string, items: SearchResult[], options?: RenderOptions) {
  const result = await renderScreen(SearchScreen, {
    routes: { "GET /search": createPage(items) },
    ...options,
  });
  await fillField("Name, phone, order or message", text);
  return result;
}

test("sends the Khmer text without the spaces around it", async () => {
  const { api } = await submitSearch(" ក្រមា ", [MESSAGE_RESULT]);

  await screen.findByText("Sokha");

  expect(api.getRequests("GET /search")[0]?.query).toEqual({ query: "ក្រមា" });
});

test("a message result opens its conversation", async () => {
  const { getCurrentRoute } = await submitSearch("ក្រមា", [MESSAGE_RESULT]);

  await fireEventAsync.press(await screen.findByText("ក្រមាសូត្រថ្លៃប៉ុន្មាន?"));

  expect(getCurrentRoute()).toEqual({
    name: "Conversation",
    params: { conversationId: "conversation-1", messageId: "message-1" },
  });
});

test("an order result opens the order", async () => {
  const { getCurrentRoute } = await submitSearch("12", [ORDER_RESULT]);

  await fireEventAsync.press(await screen.findByText("Order #12"));

  expect(getCurrentRoute()).toEqual({ name: "OrderDetail", params: { orderId: "order-1" } });
});

test("says when nothing is found", async () => {
  await submitSearch("nobody", []);

  expect(await screen.findByText("Nothing found")).toBeOnTheScreen();
});

test("says that searching needs the internet", async () => {
  await submitSearch("Sokha", [], {
    services: { network: createFakeNetwork({ isOnline: false }) },
  });

  expect(await screen.findByText("Connect to the internet to search.")).toBeOnTheScreen();
});

test("shows the phone number of a matching customer", async () => {
  const conversation = createConversation();
  conversation.customer.phone = "+85512345678";

  await submitSearch("678", [{ ...MESSAGE_RESULT, conversation, kind: "customer", message: null }]);

  expect(await screen.findByText("012 345 678")).toBeOnTheScreen();
});
