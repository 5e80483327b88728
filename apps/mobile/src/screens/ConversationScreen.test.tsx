import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { renderConversation } from "../chat/testing";
import { createDraft } from "../drafts/testing";
import { createConversation, pressButton } from "../testing";

const DRAFT_TEXT = "It is $10.80.";

async function renderDraft() {
  const draft = createDraft({ text: DRAFT_TEXT });
  const result = await renderConversation({
    routes: { "GET /conversations/{conversation_id}/draft": { draft } },
  });
  await screen.findByText(DRAFT_TEXT);
  return result;
}

function emitKeyboardEvent(name: "keyboardDidHide" | "keyboardDidShow") {
  act(() => DeviceEventEmitter.emit(name, { endCoordinates: { height: 280, screenY: 360 } }));
}

afterEach(() => emitKeyboardEvent("keyboardDidHide"));

test("opens the Order Editor for this conversation", async () => {
  const { getCurrentRoute } = await renderConversation();

  await pressButton("Create order");

  expect(getCurrentRoute()).toEqual({
    name: "OrderEditor",
    params: { conversationId: "conversation-1" },
  });
});

test("collapses the draft while the keyboard is open for the composer", async () => {
  await renderDraft();

  emitKeyboardEvent("keyboardDidShow");

  expect(screen.queryByText(DRAFT_TEXT)).not.toBeOnTheScreen();
});

test("gives the composer's space to a draft that is being edited", async () => {
  await renderDraft();

  await pressButton("Edit");
  emitKeyboardEvent("keyboardDidShow");

  expect(screen.getByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

test("a draft disappears once the seller has replied without it", async () => {
  const { socket } = await renderDraft();
  const data = createConversation({
    lastMessageAt: "2026-06-01T03:01:00Z",
    needsReply: false,
    version: 2,
  });

  await socket.emitEvent({ data, type: "conversation.updated" });

  await waitFor(() => expect(screen.queryByText(DRAFT_TEXT)).not.toBeOnTheScreen());
});
