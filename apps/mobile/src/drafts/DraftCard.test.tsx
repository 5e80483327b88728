import { act, screen, waitFor } from "@testing-library/react-native";

import { createMessage } from "../chat/testing";
import { createFakeNetwork, failConnection, pressButton } from "../testing";
import {
  createDraft,
  CURRENT_ROUTE,
  renderDraftCard,
  REQUEST_ROUTE,
  SEND_DRAFT_ROUTE,
} from "./testing";

const DRAFT_TEXT = "Silk scarf is $10.80.";

test("shows progress after Draft is pressed", async () => {
  await renderDraftCard({ draft: null });

  await pressButton("Draft");

  expect(await screen.findByText("Writing a reply…")).toBeOnTheScreen();
});

test("shows the text when draft.ready arrives", async () => {
  const { socket } = await renderDraftCard({ draft: createDraft({ status: "generating" }) });

  await socket.emitEvent({ data: createDraft(), type: "draft.ready" });

  expect(await screen.findByText(DRAFT_TEXT)).toBeOnTheScreen();
});

test("fetches an automatic draft that was written while the socket was down", async () => {
  const { api, socket } = await renderDraftCard({ draft: null });
  await waitFor(() => expect(api.getRequests(CURRENT_ROUTE)).toHaveLength(1));
  api.setRoute(CURRENT_ROUTE, { draft: createDraft() });

  await socket.acceptConnection();

  expect(await screen.findByText(DRAFT_TEXT)).toBeOnTheScreen();
});

test("names the unverified amounts", async () => {
  const unverifiedAmounts = [
    { amount: "9.00", currency: "USD" as const },
    { amount: "36000", currency: "KHR" as const },
  ];

  await renderDraftCard({ draft: createDraft({ unverifiedAmounts }) });

  expect(await screen.findByText(/Check \$9\.00 · 36,000៛ before you send/)).toBeOnTheScreen();
});

test("sends with one press even if an amount is unverified", async () => {
  const draft = createDraft({ unverifiedAmounts: [{ amount: "10.80", currency: "USD" }] });
  const { api } = await renderDraftCard({ draft });

  await pressButton("Send");

  expect(api.getRequests(SEND_DRAFT_ROUTE)).toMatchObject([{ body: { text: DRAFT_TEXT } }]);
});

test.each(["Send", "Reject"])("removes the card after %s", async (name) => {
  await renderDraftCard();

  await pressButton(name);

  await waitFor(() => expect(screen.queryByText(DRAFT_TEXT)).not.toBeOnTheScreen());
});

test("repeats the message id when a failed send is retried", async () => {
  const { api } = await renderDraftCard({ routes: { [SEND_DRAFT_ROUTE]: failConnection } });
  await pressButton("Send");
  await screen.findByText("Can't reach server");

  await pressButton("Send");

  const messageIds = api.getRequests(SEND_DRAFT_ROUTE).map(({ body }) => body.messageId);
  expect(messageIds).toEqual(["draft-1", "draft-1"]);
});

test("says when a newer customer message arrives", async () => {
  const { socket } = await renderDraftCard();

  await socket.emitEvent({ data: createMessage({ sequence: 2 }), type: "message.new" });

  expect(await screen.findByText("A newer message has arrived.")).toBeOnTheScreen();
});

test("requests a new draft for the picked product", async () => {
  const { api } = await renderDraftCard({ draft: createDraft({ needsProduct: true }) });

  await pressButton("Pick product");
  await pressButton(/Hat/);

  expect(api.getRequests(REQUEST_ROUTE)).toMatchObject([{ body: { productId: "product-1" } }]);
});

test("keeps the picked product when regenerating", async () => {
  const { api } = await renderDraftCard({ draft: createDraft({ productId: "product-1" }) });

  await pressButton("Write again");

  expect(api.getRequests(REQUEST_ROUTE)).toMatchObject([{ body: { productId: "product-1" } }]);
});

test("tells the seller to type when the assistant fails", async () => {
  await renderDraftCard({ draft: createDraft({ status: "failed", text: "" }) });

  expect(await screen.findByText("Assistant unavailable, type a reply")).toBeOnTheScreen();
});

test("disables Send while the conversation is locked", async () => {
  await renderDraftCard({ isLocked: true });

  expect(await screen.findByRole("button", { name: "Send" })).toBeDisabled();
});

test.each(["Send", "Draft"])("disables %s while offline", async (name) => {
  const network = createFakeNetwork();
  await renderDraftCard({ services: { network } });
  await screen.findByText(DRAFT_TEXT);

  await act(async () => network.setOnline(false));

  expect(screen.getByRole("button", { name })).toBeDisabled();
});
