import { unlink } from "@dr.pogodin/react-native-fs";
import { AppState, Platform } from "react-native";

import { createRecorder } from "./recorder";

const mockSound = {
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  setSubscriptionDuration: jest.fn(),
  startRecorder: async () => "file:///cache/note.m4a",
  stopRecorder: jest.fn(),
};

jest.mock("react-native-nitro-sound", () => ({ createSound: () => mockSound }));
jest.mock("@dr.pogodin/react-native-fs", () => ({ exists: async () => true, unlink: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
});

async function startRecording() {
  const recorder = createRecorder();
  const onInterruption = jest.fn();
  await recorder.startRecording({ onProgress: jest.fn(), onInterruption });
  return { recorder, onInterruption };
}

async function moveAppToBackground() {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]("background");
  await jest.advanceTimersByTimeAsync(0);
}

test("returns the file with the last reported duration", async () => {
  const { recorder } = await startRecording();
  mockSound.addRecordBackListener.mock.lastCall[0]({ currentPosition: 2300 });

  const recording = await recorder.stopRecording();

  expect(recording).toMatchObject({ file: { uri: "file:///cache/note.m4a" }, durationMs: 2300 });
});

test("returns nothing when the recorder stops before receiving audio", async () => {
  const { recorder } = await startRecording();
  mockSound.stopRecorder.mockRejectedValueOnce(new Error("stop failed"));

  expect(await recorder.stopRecording()).toBeNull();
});

test("reports an interruption when the app moves to the background", async () => {
  const { onInterruption } = await startRecording();

  await moveAppToBackground();

  expect(onInterruption).toHaveBeenCalledTimes(1);
});

test("deletes an interrupted recording", async () => {
  await startRecording();

  await moveAppToBackground();

  expect(unlink).toHaveBeenCalledWith("/cache/note.m4a");
});

test("treats missing progress events as an interruption only on iOS", async () => {
  const { onInterruption } = await startRecording();

  await jest.advanceTimersByTimeAsync(3000);

  expect(onInterruption).toHaveBeenCalledTimes(Platform.select({ ios: 1, default: 0 }));
});
