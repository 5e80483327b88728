import { act, screen, waitFor } from "@testing-library/react-native";

import type { SavedReplyResponse } from "../protocol";
import {
  failConnection,
  type FakeRoutes,
  fillField,
  findRequestBody,
  pressButton,
  pressControl,
  renderWithProviders,
} from "../testing";
import { SavedReplyEditor } from "./SavedReplyEditor";
import { createSavedReply } from "./testing";

async function renderEditor(reply?: SavedReplyResponse, routes: FakeRoutes = {}) {
  const onDone = jest.fn();
  const result = await renderWithProviders(<SavedReplyEditor onDone={onDone} reply={reply} />, {
    routes: {
      "DELETE /saved-replies/{saved_reply_id}": null,
      "POST /media": { id: "media-1" },
      "POST /saved-replies": createSavedReply(),
      "PUT /saved-replies/{saved_reply_id}": createSavedReply(),
      ...routes,
    },
  });
  return { ...result, waitUntilDone: () => waitFor(() => expect(onDone).toHaveBeenCalled()) };
}

test("creates a text reply", async () => {
  const { api, waitUntilDone } = await renderEditor();
  await fillField("Name", " Hours ");
  await fillField("Message", "Open 8:00 to 20:00");

  await pressButton("Save");

  await waitUntilDone();
  expect(api.getRequests("POST /saved-replies")).toMatchObject([
    { body: { kind: "text", text: "Open 8:00 to 20:00", title: "Hours" } },
  ]);
});

test("replaces a text reply with an uploaded recording", async () => {
  const { api, services, waitUntilDone } = await renderEditor(createSavedReply());
  await pressControl("radio", "Voice");
  await pressButton("Start recording");
  act(() => services.recorder.emitProgress(4_000));
  await pressButton("Stop recording");

  await pressButton("Save");

  await waitUntilDone();
  const upload = await findRequestBody(api, "POST /media");
  expect(api.getRequests("PUT /saved-replies/{saved_reply_id}")).toMatchObject([
    { body: { kind: "voice", mediaId: upload?.id, text: null } },
  ]);
});

test("disables Save during a recording", async () => {
  await renderEditor(createSavedReply());
  await pressControl("radio", "Voice");

  await pressButton("Start recording");

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test.each([
  ["Text", "Type the message."],
  ["Photo", "Add a photo."],
  ["Voice", "Record the message."],
])("says what an empty %s reply needs", async (kind, expected) => {
  await renderEditor();
  await pressControl("radio", kind);

  await pressButton("Save");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("keeps the text when saving fails", async () => {
  await renderEditor(createSavedReply(), { "PUT /saved-replies/{saved_reply_id}": failConnection });
  await fillField("Message", "Delivery is $2.");

  await pressButton("Save");

  await screen.findByText("Can't reach server");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Delivery is $2.");
});

test("deletes a reply after confirmation", async () => {
  const { api, waitUntilDone } = await renderEditor(createSavedReply());

  await pressButton("Delete");

  await waitUntilDone();
  expect(api.getRequests("DELETE /saved-replies/{saved_reply_id}")).toMatchObject([
    { params: { saved_reply_id: "reply-1" } },
  ]);
});
