import { screen, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createFakePhotoPicker,
  failConnection,
  findRequestBody,
  neverRespond,
  pressButton,
} from "../../testing";
import {
  acceptMessage,
  createMessage,
  createMessagePage,
  LIST_MESSAGES_ROUTE,
  renderConversation,
  SEND_MESSAGE_ROUTE,
  sendText,
} from "../testing";

const UNREACHABLE_NOTICE = "Not sent. Can't reach server.";

async function sendLibraryPhotos() {
  await pressButton("Attach photos");
  await pressButton("Choose from library");
}

test("shows a message as sending before the server answers", async () => {
  await renderConversation({ routes: { [SEND_MESSAGE_ROUTE]: neverRespond } });

  await sendText("It is $10.80");

  expect(screen.getByLabelText("Sending")).toBeOnTheScreen();
});

test("shows a message as sent after its status event", async () => {
  const { api, socket } = await renderConversation();
  await sendText("It is $10.80");
  const message = acceptMessage({ body: await findRequestBody(api, SEND_MESSAGE_ROUTE) });

  await socket.emitEvent({
    data: { ...message, status: "sent", version: 1 },
    type: "message.status",
  });

  expect(await screen.findByLabelText("Sent")).toBeOnTheScreen();
});

test("holds a text back until the photo before it is uploaded", async () => {
  const { api } = await renderConversation({ routes: { "POST /media": neverRespond } });

  await sendLibraryPhotos();
  await sendText("This one is $12");

  expect(api.getRequests(SEND_MESSAGE_ROUTE)).toEqual([]);
});

test("retries with the same id, so that the server stores the message once", async () => {
  const { api } = await renderConversation({ routes: { [SEND_MESSAGE_ROUTE]: failConnection } });
  await sendText("It is $10.80");

  await pressButton("Retry");

  const [firstRequest, secondRequest] = api.getRequests(SEND_MESSAGE_ROUTE);
  expect(secondRequest?.body).toEqual({
    id: firstRequest?.body.id,
    kind: "text",
    text: "It is $10.80",
  });
});

test("shows an unconfirmed message as failed after a restart", async () => {
  const { services, unmount } = await renderConversation({
    routes: { [SEND_MESSAGE_ROUTE]: neverRespond },
  });
  await sendText("It is $10.80");
  await unmount();

  await renderConversation({ services });

  expect(screen.getByText(UNREACHABLE_NOTICE)).toBeOnTheScreen();
});

test("shows a message once when only its response was lost", async () => {
  const { api, socket } = await renderConversation({
    routes: { [SEND_MESSAGE_ROUTE]: failConnection },
  });
  await sendText("It is $10.80");
  api.setRoute(
    LIST_MESSAGES_ROUTE,
    createMessagePage(api.getRequests(SEND_MESSAGE_ROUTE).map(acceptMessage)),
  );

  await socket.acceptConnection();

  await waitFor(() => expect(screen.queryByText(UNREACHABLE_NOTICE)).not.toBeOnTheScreen());
  expect(screen.getAllByText("It is $10.80")).toHaveLength(1);
});

test("explains why the server refused a message", async () => {
  await renderConversation({
    routes: { [SEND_MESSAGE_ROUTE]: createErrorResponse(409, "reply_window_closed") },
  });

  await sendText("It is $10.80");

  expect(await screen.findByText(/The 24 hours to reply have passed/)).toBeOnTheScreen();
});

test("deletes an unsent message", async () => {
  await renderConversation({ routes: { [SEND_MESSAGE_ROUTE]: failConnection } });
  await sendText("It is $10.80");

  await pressButton("Delete message");

  expect(screen.queryByText("It is $10.80")).not.toBeOnTheScreen();
});

test("uploads several photos in the order of selection", async () => {
  const photoPicker = createFakePhotoPicker({ photoCount: 2 });
  const { api } = await renderConversation({ services: { photoPicker } });

  await sendLibraryPhotos();

  await waitFor(() =>
    expect(api.getRequests("POST /media").map(({ body }) => body.file)).toEqual([
      "file:///documents/shop-1/1-photo-1.jpg",
      "file:///documents/shop-1/2-photo-2.jpg",
    ]),
  );
});

test("retries a whole failed album with one press", async () => {
  const { api } = await renderConversation({
    routes: { "POST /media": failConnection },
    services: { photoPicker: createFakePhotoPicker({ photoCount: 3 }) },
  });
  await sendLibraryPhotos();
  await waitFor(() => expect(screen.queryByLabelText("Sending")).not.toBeOnTheScreen());
  api.setRoute("POST /media", { id: "media-1" });

  await pressButton("Retry");

  await waitFor(() => expect(api.getRequests(SEND_MESSAGE_ROUTE)).toHaveLength(3));
});

test("does not upload a photo again when only its message failed", async () => {
  const { api } = await renderConversation({ routes: { [SEND_MESSAGE_ROUTE]: failConnection } });
  await sendLibraryPhotos();

  await pressButton("Retry");

  await waitFor(() => expect(api.getRequests(SEND_MESSAGE_ROUTE)).toHaveLength(2));
  expect(api.getRequests("POST /media")).toHaveLength(1);
});

test("deletes the local photo once the server has the message", async () => {
  const { services } = await renderConversation();

  await sendLibraryPhotos();

  await waitFor(() =>
    expect(services.files.deletedUris).toContain("file:///documents/shop-1/1-photo-1.jpg"),
  );
});

test("sends a photo from its temporary file when the storage is full", async () => {
  const { api, services } = await renderConversation();
  jest.spyOn(services.files, "persistFile").mockRejectedValue(new Error("ENOSPC"));

  await sendLibraryPhotos();

  await waitFor(() =>
    expect(api.getRequests("POST /media")).toMatchObject([
      { body: { file: "file:///cache/photo-1.jpg" } },
    ]),
  );
});

describe("a message that the provider did not accept", () => {
  const message = createMessage({
    direction: "out",
    failureReason: "outcome_unknown",
    status: "failed",
  });

  test("shows the reason", async () => {
    await renderConversation({ messages: [message] });

    expect(screen.getByText(/the customer could get it twice/)).toBeOnTheScreen();
  });

  test("is sending again after Retry", async () => {
    const retriedMessage = { ...message, failureReason: null, status: "sending", version: 1 };
    await renderConversation({
      messages: [message],
      routes: { "POST /messages/{message_id}/retry": retriedMessage },
    });

    await pressButton("Retry");

    expect(await screen.findByLabelText("Sending")).toBeOnTheScreen();
  });
});
