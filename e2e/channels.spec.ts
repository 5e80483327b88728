import type { FrameLocator, Page } from "@playwright/test";

import { expect, getConversationRow, goBack, openSetting, openTab, test } from "./support/app";
import {
  createCustomer,
  createFakeChannel,
  linkFacebookPage,
  linkTelegramBot,
  revokeToken,
} from "./support/customerSimulator";
import type { Seller } from "./support/seller";

async function openLinkTelegram(page: Page): Promise<void> {
  await openSetting(page, "Channels");
  await page.getByRole("button", { name: "Link Telegram bot" }).click();
}

async function submitBotToken(page: Page, token: string): Promise<void> {
  await page.getByLabel("Bot token").fill(token);
  await page.getByRole("button", { name: "Link bot" }).click();
}

async function openFacebookLogin(page: Page): Promise<FrameLocator> {
  await openSetting(page, "Channels");
  await page.getByRole("button", { name: "Link Facebook Page" }).click();
  await page.getByRole("button", { name: "Continue with Facebook" }).click();
  return page.frameLocator('iframe[title="Browser sheet"]');
}

async function sendReply(page: Page, customerName: string, text: string): Promise<void> {
  await getConversationRow(page, customerName).click();
  await page.getByRole("textbox", { name: "Message" }).fill(text);
  await page.getByRole("button", { exact: true, name: "Send" }).click();
}

async function listChannels({ api }: Seller) {
  return (await api.GET("/channels")).data?.items;
}

test("acceptance 2: a message to a linked bot appears as unread within 5 s", async ({
  page,
  seller: _seller,
}) => {
  const bot = await createFakeChannel("telegram");
  const customer = await createCustomer(bot, "Dara");
  await openLinkTelegram(page);
  await submitBotToken(page, bot.token);
  await expect(page.getByText("Connected", { exact: true })).toBeVisible();
  await goBack(page);
  await openTab(page, "Inbox");

  await customer.sendText("How much is the silk scarf?");

  await expect(getConversationRow(page, "Dara")).toHaveAccessibleName(/1 unread/, {
    timeout: 5_000,
  });
});

test("acceptance 3: an invalid bot token is rejected and creates no channel", async ({
  page,
  seller,
}) => {
  await openLinkTelegram(page);

  await submitBotToken(page, "123456:invalid");

  await expect(page.getByText("Token rejected")).toBeVisible();
  expect(await listChannels(seller)).toEqual([]);
});

test("links a Page beyond the first 25 through the Facebook login", async ({ page, seller }) => {
  const login = await openFacebookLogin(page);

  await login.getByRole("button", { name: "Continue as Rithy" }).click();
  await page.getByRole("button", { name: "Rithy Mart 30" }).click();

  await expect(page.getByText("Connected", { exact: true })).toBeVisible();
  expect(await listChannels(seller)).toMatchObject([{ displayName: "Rithy Mart 30" }]);
});

test("explains a permission that was declined in the Facebook login", async ({
  page,
  seller: _seller,
}) => {
  const login = await openFacebookLogin(page);

  await login.getByLabel("Allow messaging").uncheck();
  await login.getByRole("button", { name: "Continue as Bopha" }).click();

  await expect(page.getByText("Mouy needs every permission")).toBeVisible();
});

test("a Messenger message appears in the inbox", async ({ page, seller }) => {
  const customer = await createCustomer(await linkFacebookPage(seller), "ស្រីនាង");

  await customer.sendText("ក្រមានេះថ្លៃប៉ុន្មាន?");

  await expect(getConversationRow(page, "ស្រីនាង")).toContainText("ក្រមានេះថ្លៃប៉ុន្មាន?");
});

test("a reply reaches the Messenger customer", async ({ page, seller }) => {
  const customer = await createCustomer(await linkFacebookPage(seller), "Dara");
  await customer.sendText("How much?");

  await sendReply(page, "Dara", "តម្លៃ $12");

  await expect.poll(customer.getReplies).toMatchObject([{ text: "តម្លៃ $12" }]);
});

test("relinking from the banner restores a bot whose token was revoked", async ({
  page,
  seller,
}) => {
  const bot = await linkTelegramBot(seller);
  await (await createCustomer(bot, "Dara")).sendText("How much?");
  const { token: newToken } = await revokeToken(bot);
  await sendReply(page, "Dara", "$12");

  await page.getByRole("button", { name: "Relink" }).click();
  await submitBotToken(
    page,
    `Use this token to access the HTTP API:\n${newToken}\nKeep it secure.`,
  );

  await expect.poll(() => listChannels(seller)).toMatchObject([{ status: "connected" }]);
});
