import { createFakePlayer } from "../testing";
import { createPlaybackStore } from "./playbackStore";

const URI = "https://media.test/1/original";

test("resets a playback whose stream has failed, so that the next press starts it again", async () => {
  const player = createFakePlayer();
  const store = createPlaybackStore(player);
  await store.getState().togglePlayback("message-1", URI);
  jest.spyOn(player, "pausePlayback").mockRejectedValue(new Error("No player instance"));

  await Promise.allSettled([store.getState().togglePlayback("message-1", URI)]);

  expect(store.getState().playback).toBeNull();
});
