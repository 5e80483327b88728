import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import { renderConversation } from "../chat/testing";
import { createDraft } from "../drafts/testing";
import { pressButton } from "../testing";

const DRAFT_TEXT = "It is $10.80.";

async function renderDraft() {
  const draft = createDraft({ text: DRAFT_TEXT });
  await renderConversation({ routes: { "GET /conversations/{conversation_id}/draft": { draft } } });
  await screen.findByText(DRAFT_TEXT);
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

  expect(screen.queryByText(DRAFT_TEXT)).toBeNull();
});

test("gives the composer's space to a draft that is being edited", async () => {
  await renderDraft();

  await pressButton("Edit");
  emitKeyboardEvent("keyboardDidShow");

  expect(screen.getByDisplayValue(DRAFT_TEXT)).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).toBeNull();
});
