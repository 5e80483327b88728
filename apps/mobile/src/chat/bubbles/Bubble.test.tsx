import { screen, userEvent } from "@testing-library/react-native";

import type { MessageResponse } from "../../protocol";
import { pressButton } from "../../testing";
import { createMediaMessage, createMessage, renderConversation } from "../testing";

type Fields = Partial<MessageResponse>;

test.each<[string, Fields]>([
  ["Downloading…", { kind: "image", mediaStatus: "pending" }],
  ["Downloading…", { kind: "voice", mediaStatus: "pending" }],
  ["Too large to download", { kind: "video", mediaStatus: "too_large" }],
  ["Couldn't be downloaded", { kind: "image", mediaStatus: "unavailable" }],
  ["0:12, 2.4 MB", { byteSize: 2_400_000, durationSec: 12, kind: "video", mediaStatus: "ready" }],
  ["Unsupported message", { kind: "unsupported" }],
  ["Message deleted", { isDeleted: true, text: null }],
  ["This one?", { kind: "image", mediaStatus: "too_large", text: "This one?" }],
])("shows %p for %j", async (expected, fields) => {
  await renderConversation({ messages: [createMessage(fields)] });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each<[string, Fields, string]>([
  [
    "a location in the maps app",
    { kind: "location", location: { latitude: 11.5564, longitude: 104.9282 } },
    "https://www.google.com/maps/search/?api=1&query=11.5564,104.9282",
  ],
  [
    "a contact in the dialler",
    { contact: { name: "Dara", phone: "+855 12 345 678" }, kind: "contact" },
    "tel:+85512345678",
  ],
  [
    "a file",
    { kind: "file", mediaStatus: "ready", mediaUrl: "https://media.test/receipt" },
    "https://media.test/receipt",
  ],
  [
    "a shared link",
    { kind: "link", link: { title: "Silk scarf", url: "https://shop.test/scarf" } },
    "https://shop.test/scarf",
  ],
  [
    "a URL inside unspaced Khmer text",
    { text: "ផ្ទះខ្ញុំhttps://maps.test/a1ណាបង" },
    "https://maps.test/a1",
  ],
])("opens %s", async (_name, fields, expected) => {
  const { services } = await renderConversation({ messages: [createMessage(fields)] });

  await userEvent.press(screen.getByRole("link"));

  expect(services.links.openedUrls).toEqual([expected]);
});

test("does not open a shared link that is not a web address", async () => {
  const link = { title: "Free gift", url: "intent://settings" };

  await renderConversation({ messages: [createMessage({ kind: "link", link })] });

  expect(screen.queryByRole("link")).not.toBeOnTheScreen();
});

test("shows the message that a reply quotes", async () => {
  const quotedMessage = { ...createMessage({ direction: "out" }), snippet: "Red or blue?" };

  await renderConversation({
    messages: [createMessage({ quotedMessage, sequence: 2, text: "Red" })],
  });

  expect(screen.getByText("Red or blue?")).toBeOnTheScreen();
});

test("copies the text on a long press", async () => {
  const { services } = await renderConversation({
    messages: [createMessage({ text: "ផ្ទះលេខ 12" })],
  });

  await userEvent.longPress(screen.getByText("ផ្ទះលេខ 12"), { duration: 600 });

  expect(services.clipboard.copiedTexts).toEqual(["ផ្ទះលេខ 12"]);
});

test("opens the original photo in the viewer", async () => {
  const { getCurrentRoute } = await renderConversation({ messages: [createMediaMessage()] });

  await pressButton("Open photo");

  expect(getCurrentRoute()).toMatchObject({
    name: "PhotoViewer",
    params: { uri: "https://media.test/1/original" },
  });
});
