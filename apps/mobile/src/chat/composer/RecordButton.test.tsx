import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { renderConversation, SEND_MESSAGE_ROUTE } from "../testing";

const START_X = 320;

function fireTouch(eventName: string, pageX = START_X) {
  const button = screen.getByRole("button", { name: "Record a voice message" });
  return fireEventAsync(button, eventName, { nativeEvent: { pageX } });
}

async function holdRecordButton(durationMs: number) {
  const result = await renderConversation();
  await fireTouch("responderGrant");
  await act(async () => result.services.recorder.emitProgress(durationMs));
  return result;
}

test("shows the elapsed time while the button is held", async () => {
  await holdRecordButton(65_400);

  expect(screen.getByText("1:05")).toBeOnTheScreen();
});

test("sends the recording on release", async () => {
  const { api } = await holdRecordButton(3_000);

  await fireTouch("responderRelease");

  await waitFor(() =>
    expect(api.getRequests(SEND_MESSAGE_ROUTE)).toMatchObject([{ body: { kind: "voice" } }]),
  );
});

test("stops and sends at 120 seconds without a release", async () => {
  const { api } = await holdRecordButton(120_000);

  await waitFor(() =>
    expect(api.getRequests(SEND_MESSAGE_ROUTE)).toMatchObject([{ body: { kind: "voice" } }]),
  );
});

test("discards the recording after a slide to the left", async () => {
  const { services } = await holdRecordButton(3_000);

  await fireTouch("responderRelease", START_X - 100);

  expect(services.recorder.isRecording()).toBe(false);
  expect(screen.queryByLabelText("Sending")).not.toBeOnTheScreen();
});

test("explains the gesture after an accidental tap", async () => {
  await holdRecordButton(200);

  await fireTouch("responderRelease");

  expect(screen.getByText("Hold to record, release to send.")).toBeOnTheScreen();
});

test("sends nothing after an accidental tap", async () => {
  await holdRecordButton(200);

  await fireTouch("responderRelease");

  expect(screen.queryByLabelText("Sending")).not.toBeOnTheScreen();
});

test("reports an interruption of the recorder", async () => {
  const { services } = await holdRecordButton(3_000);

  await act(async () => services.recorder.emitInterruption());

  expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
});

test("reports an interruption when the system cancels the touch", async () => {
  await holdRecordButton(3_000);

  await fireTouch("responderTerminate");

  expect(screen.getByText(/The recording was interrupted/)).toBeOnTheScreen();
});

test("releases the microphone when the screen closes", async () => {
  const { services, unmount } = await holdRecordButton(3_000);

  await unmount();

  expect(services.recorder.isRecording()).toBe(false);
});
