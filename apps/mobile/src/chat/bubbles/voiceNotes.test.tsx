import { act, screen } from "@testing-library/react-native";

import { pressButton } from "../../testing";
import { createMediaMessage, renderConversation } from "../testing";

function createVoiceNote(sequence: number) {
  return createMediaMessage({ durationSec: 20, kind: "voice", sequence });
}

async function playVoiceNote() {
  const result = await renderConversation({ messages: [createVoiceNote(1)] });
  await pressButton("Play");
  return result;
}

test("shows the progress", async () => {
  const { services } = await playVoiceNote();

  act(() => services.player.emitProgress({ durationMs: 20_000, positionMs: 5_400 }));

  expect(screen.getByText("0:05 / 0:20")).toBeOnTheScreen();
});

test("pauses", async () => {
  const { services } = await playVoiceNote();

  await pressButton("Pause");

  expect(services.player.getPlayingUri()).toBeNull();
});

test("plays one at a time", async () => {
  const { services, socket } = await playVoiceNote();
  await socket.emitEvent({ data: createVoiceNote(2), type: "message.new" });

  await pressButton("Play");

  expect(services.player.getPlayingUri()).toBe("https://media.test/2/original");
  expect(screen.getAllByRole("button", { name: "Pause" })).toHaveLength(1);
});
