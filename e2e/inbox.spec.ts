import { expect, getConversationRow, goBack, test } from "./support/app";
import { createCustomer, linkFacebookPage, linkTelegramBot } from "./support/customerSimulator";
import type { Seller } from "./support/seller";

const HOUR_MS = 60 * 60 * 1000;

async function receiveMessage(seller: Seller, text: string) {
  const customer = await createCustomer(await linkTelegramBot(seller), "Dara");
  await customer.sendText(text);
  return customer;
}

test("acceptance 11: offline, the Inbox shows the banner and Send is disabled", async ({
  context,
  page,
  seller,
}) => {
  await receiveMessage(seller, "Hello");
  await expect(getConversationRow(page, "Dara")).toBeVisible();

  await context.setOffline(true);

  await expect(page.getByText("Offline, showing saved messages")).toBeVisible();
  await getConversationRow(page, "Dara").click();
  await page.getByRole("textbox", { name: "Message" }).fill("Hi Dara");
  await expect(page.getByRole("button", { exact: true, name: "Send" })).toBeDisabled();
});

test("a message that arrived while offline appears once after reconnecting", async ({
  context,
  page,
  seller,
}) => {
  const customer = await receiveMessage(seller, "Hello");
  await expect(getConversationRow(page, "Dara")).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText("Offline, showing saved messages")).toBeVisible();
  await customer.sendText("Are you there?");

  await context.setOffline(false);

  await expect(getConversationRow(page, "Dara")).toHaveAccessibleName(
    /^Dara, 2 unread, Are you there\?/,
  );
});

test("a conversation that was read can be marked as unread", async ({ page, seller }) => {
  await receiveMessage(seller, "Hello");
  await getConversationRow(page, "Dara").click();
  await expect
    .poll(async () => (await seller.api.GET("/conversations")).data?.items[0]?.unreadCount)
    .toBe(0);
  await goBack(page);

  await getConversationRow(page, "Dara").click({ delay: 800 });
  await page.getByRole("button", { name: "Mark as unread" }).click();

  await expect(page.getByRole("tab", { name: "Inbox, 1 unread" })).toBeVisible();
});

test("Needs reply marks a Messenger window that closes soon", async ({ page, seller }) => {
  const customer = await createCustomer(await linkFacebookPage(seller), "Dara");
  await customer.sendMessage({
    kind: "text",
    sentAt: new Date(Date.now() - 22.5 * HOUR_MS),
    text: "Hello",
  });

  await page.getByRole("radio", { name: "Needs reply" }).click();

  await expect(getConversationRow(page, "Dara")).toContainText("Reply within 1 h");
});

test("search finds a word inside an unspaced Khmer message", async ({ page, seller }) => {
  await receiveMessage(seller, "តើក្រមាសូត្រថ្លៃប៉ុន្មាន?");

  await page.getByRole("button", { name: "Search" }).click();
  await page.getByLabel("Name, phone, order or message").fill("សូត្រ");

  await expect(page.getByRole("button", { name: "Dara" })).toContainText("តើក្រមាសូត្រថ្លៃប៉ុន្មាន?");
});
