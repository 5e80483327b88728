import type { Page } from "@playwright/test";

import { expect, getConversationRow, goBack, openSetting, openTab, test } from "./support/app";
import {
  createCustomer,
  type Customer,
  downloadMedia,
  linkFacebookPage,
  linkTelegramBot,
} from "./support/customerSimulator";
import type { Seller } from "./support/seller";

const SEND_URL = "**/conversations/*/messages";

async function openTelegramChat(page: Page, seller: Seller): Promise<Customer> {
  const customer = await createCustomer(await linkTelegramBot(seller), "Dara");
  await customer.sendText("Do you have a silk scarf?");
  await getConversationRow(page, "Dara").click();
  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  return customer;
}

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { exact: true, name: "Send" }).click();
}

async function sendPhoto(page: Page): Promise<void> {
  const photo = { buffer: await page.screenshot(), mimeType: "image/png", name: "photo.png" };
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Attach photos" }).click();
  await page.getByRole("button", { name: "Choose from library" }).click();
  await (await fileChooser).setFiles(photo);
}

async function uploadPhoto(page: Page, { api }: Seller): Promise<string> {
  const formData = new FormData();
  formData.append("file", new Blob([new Uint8Array(await page.screenshot())]));
  const { data } = await api.POST("/media", { body: { file: "" }, bodySerializer: () => formData });
  return data!.id;
}

/** Delays the page's uploads until the returned function is called. */
async function pauseUploads(page: Page): Promise<() => void> {
  let resumeUploads = () => {};
  const resumption = new Promise<void>((resolve) => (resumeUploads = resolve));
  await page.route("**/api/media", (route) => resumption.then(() => route.continue()));
  return resumeUploads;
}

async function waitForTwoSecondsRecorded(page: Page): Promise<void> {
  await expect(page.getByRole("timer")).toHaveText(/^0:(?!0[01])/);
}

test("acceptance 4: a photo shows as sending, then sent, and reaches the customer", async ({
  page,
  seller,
}) => {
  const customer = await openTelegramChat(page, seller);
  const resumeUploads = await pauseUploads(page);

  await sendPhoto(page);

  await expect(page.getByRole("img", { name: "Sending" })).toBeVisible();
  resumeUploads();
  await expect(page.getByRole("img", { name: "Sent" })).toBeVisible();
  expect(await customer.getReplies()).toMatchObject([{ kind: "image" }]);
});

test("acceptance 7: a Messenger chat is locked 25 hours after the last message", async ({
  page,
  seller,
}) => {
  const customer = await createCustomer(await linkFacebookPage(seller), "Dara");
  const sentAt = new Date(Date.now() - 25 * 60 * 60 * 1000);
  await customer.sendMessage({ kind: "text", sentAt, text: "Is it in stock?" });

  await getConversationRow(page, "Dara").click();

  await expect(page.getByText(/Messenger only allows replies within 24 hours/)).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Message" })).toBeHidden();
});

test("a held recording reaches the customer as an M4A voice note", async ({ page, seller }) => {
  const customer = await openTelegramChat(page, seller);

  await page.getByRole("button", { name: "Record a voice message" }).hover();
  await page.mouse.down();
  await waitForTwoSecondsRecorded(page);
  await page.mouse.up();

  await expect.poll(customer.getReplies).toMatchObject([{ kind: "voice" }]);
  const [voiceNote] = await customer.getReplies();
  expect((await downloadMedia(voiceNote!)).toString("ascii", 4, 8)).toBe("ftyp");
});

test("a customer's voice note plays", async ({ page, seller }) => {
  const customer = await openTelegramChat(page, seller);
  await customer.sendMessage({ kind: "voice" });

  await page.getByRole("button", { name: "Play" }).click();

  await expect(page.getByRole("progressbar", { name: "Playback progress" })).toHaveAttribute(
    "aria-valuenow",
    /^[1-9]/,
  );
});

test("a customer's photo zooms in the viewer on a double tap", async ({ page, seller }) => {
  const customer = await openTelegramChat(page, seller);
  await customer.sendMessage({ kind: "image" });
  await page.getByRole("button", { name: "Open photo" }).click();
  const photo = page.getByRole("img", { name: "Photo" });

  await photo.dblclick();

  await expect(photo).toHaveCSS("transform", /^matrix\(2\.5,/);
});

test("a voice reply saved in Settings is sent in two taps", async ({ page, seller }) => {
  await openSetting(page, "Saved replies");
  await page.getByRole("button", { name: "Add saved reply" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill("Thank you");
  await page.getByRole("radio", { name: "Voice" }).click();
  await page.getByRole("button", { name: "Start recording" }).click();
  await waitForTwoSecondsRecorded(page);
  await page.getByRole("button", { name: "Stop recording" }).click();
  await page.getByRole("button", { name: "Record again" }).waitFor();
  await page.getByRole("button", { exact: true, name: "Save" }).click();
  await page.getByRole("button", { name: "Thank you" }).waitFor();
  await goBack(page);
  await openTab(page, "Inbox");
  const customer = await openTelegramChat(page, seller);

  await page.getByRole("button", { name: "Saved replies" }).click();
  await page.getByRole("button", { name: "Thank you" }).click();

  await expect.poll(customer.getReplies).toMatchObject([{ kind: "voice" }]);
});

test("a product is sent as its photo with the name, final price and options", async ({
  page,
  seller,
}) => {
  await seller.api.POST("/products", {
    body: {
      discountType: "percent",
      discountValue: "10",
      name: "Silk scarf",
      options: [{ name: "Colour", values: [{ label: "Red" }, { label: "Blue" }] }],
      photoIds: [await uploadPhoto(page, seller)],
      price: "12",
    },
  });
  await page.reload();
  const customer = await openTelegramChat(page, seller);

  await page.getByRole("button", { name: "Share a product" }).click();
  await page.getByRole("button", { name: "Silk scarf" }).click();

  await expect
    .poll(customer.getReplies)
    .toMatchObject([{ kind: "image", text: "Silk scarf\n$10.80\nColour: Red, Blue" }]);
});

test("a message that never reached the server is sent by Retry after a restart", async ({
  page,
  seller,
}) => {
  const customer = await openTelegramChat(page, seller);
  await page.route(SEND_URL, (route) =>
    route.request().method() === "POST" ? route.abort() : route.continue(),
  );
  await sendText(page, "Yes, it is $10.80");
  await page.getByRole("button", { name: "Retry" }).waitFor();
  await page.unroute(SEND_URL);
  await page.goto("/");
  await getConversationRow(page, "Dara").click();

  await page.getByRole("button", { name: "Retry" }).click();

  await expect.poll(customer.getReplies).toMatchObject([{ text: "Yes, it is $10.80" }]);
});
