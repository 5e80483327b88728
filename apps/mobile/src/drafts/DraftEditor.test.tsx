import { screen, waitFor } from "@testing-library/react-native";

import { SEND_MESSAGE_ROUTE } from "../chat/testing";
import {
  createConversation,
  createFakeDialogs,
  failConnection,
  fillField,
  pressButton,
} from "../testing";
import { createDraft, renderDraftCard, SEND_DRAFT_ROUTE } from "./testing";

async function editDraft(text: string) {
  await pressButton("Edit");
  await fillField("Reply text", text);
}

test("sends the edited text", async () => {
  const { api } = await renderDraftCard();
  await editDraft("For you, $10");

  await pressButton("Send");

  expect(api.getRequests(SEND_DRAFT_ROUTE)).toMatchObject([{ body: { text: "For you, $10" } }]);
});

test("keeps the edited text when sending fails", async () => {
  await renderDraftCard({ routes: { [SEND_DRAFT_ROUTE]: failConnection } });
  await editDraft("For you, $10");

  await pressButton("Send");
  await screen.findByText("Can't reach server");

  expect(screen.getByLabelText("Reply text")).toHaveDisplayValue("For you, $10");
});

test("keeps the edited text when discarding is declined", async () => {
  await renderDraftCard({ services: { dialogs: createFakeDialogs({ isConfirmed: false }) } });
  await editDraft("For you, $10");

  await pressButton("Cancel");

  expect(screen.getByLabelText("Reply text")).toHaveDisplayValue("For you, $10");
});

test("sends the edited text as a message if another draft replaced it", async () => {
  const { api, socket } = await renderDraftCard();
  await editDraft("For you, $10");
  await socket.emitEvent({ data: createDraft({ id: "draft-2" }), type: "draft.ready" });
  await screen.findByText("A newer message has arrived.");

  await pressButton("Send");

  await waitFor(() =>
    expect(api.getRequests(SEND_MESSAGE_ROUTE)).toMatchObject([{ body: { text: "For you, $10" } }]),
  );
});

test("states the channel's limit when the text is too long", async () => {
  await renderDraftCard({ conversation: createConversation({ maxTextLength: 30 }) });

  await editDraft("a".repeat(31));

  expect(screen.getByText("Use at most 30 characters.")).toBeOnTheScreen();
});
