import { createPlayer } from "./player";

const mockSound = {
  addPlayBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  removePlayBackListener: jest.fn(),
  removePlaybackEndListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startPlayer: jest.fn(),
  stopPlayer: jest.fn(),
};

jest.mock("react-native-nitro-sound", () => ({ createSound: () => ({ ...mockSound }) }));

function createListeners() {
  return { onProgress: jest.fn(), onEnd: jest.fn() };
}

test("ends the current playback when another starts", async () => {
  const player = createPlayer();
  const firstListeners = createListeners();
  await player.startPlayback("https://api.mouy.test/1", firstListeners);

  await player.startPlayback("https://api.mouy.test/2", createListeners());

  expect(firstListeners.onEnd).toHaveBeenCalledTimes(1);
});

test("rejects when the source cannot be loaded", async () => {
  mockSound.startPlayer.mockRejectedValueOnce(new Error("MediaPlayer error"));

  const start = createPlayer().startPlayback("https://api.mouy.test/1", createListeners());

  await expect(start).rejects.toThrow("MediaPlayer error");
});

test("reports no failure for a playback that was stopped while loading", async () => {
  mockSound.startPlayer.mockRejectedValueOnce(new Error("Player start was superseded"));
  const player = createPlayer();
  const start = player.startPlayback("https://api.mouy.test/1", createListeners());

  await player.stopPlayback();

  await expect(start).resolves.toBeUndefined();
});

test("stops a source that finishes loading after its playback was stopped", async () => {
  const player = createPlayer();
  const start = player.startPlayback("https://api.mouy.test/1", createListeners());
  const stop = player.stopPlayback();
  mockSound.stopPlayer.mockClear();

  await Promise.all([start, stop]);

  expect(mockSound.stopPlayer).toHaveBeenCalledTimes(1);
});
