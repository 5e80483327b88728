import type { Page } from "@playwright/test";

import { expect, getConversationRow, goBack, openSetting, signIn, test } from "./support/app";
import { createCustomer, createFakeChannel, linkTelegramBot } from "./support/customerSimulator";
import { createEmail, createSeller } from "./support/seller";

async function completeShopSetup(page: Page): Promise<void> {
  await page.getByLabel("Shop name").fill("Dara Silk");
  await page.getByRole("button", { name: "Continue" }).click();
}

async function deleteData(page: Page): Promise<void> {
  await openSetting(page, "Account");
  await page.getByRole("button", { name: "Delete data" }).click();
  await page.getByLabel("type your shop's name").fill("Sokha Silk");
  await page.getByRole("button", { name: "Delete everything" }).click();
}

test("acceptance 1: Shop Setup leads a new account to the empty Channels screen", async ({
  page,
}) => {
  await signIn(page, createEmail());

  await completeShopSetup(page);

  await expect(page.getByText("No channels yet. Link a Page or bot.")).toBeVisible();
});

test("a new shop is led from its first channel to its first product", async ({ page }) => {
  const bot = await createFakeChannel("telegram");
  await signIn(page, createEmail());
  await completeShopSetup(page);
  await page.getByRole("button", { name: "Link Telegram bot" }).click();
  await page.getByLabel("Bot token").fill(bot.token);
  await page.getByRole("button", { name: "Link bot" }).click();

  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByText("Add your first product")).toBeVisible();
});

test("acceptance 12: signing in after deleting data leads to Shop Setup with no records", async ({
  page,
  seller,
}) => {
  const customer = await createCustomer(await linkTelegramBot(seller), "Dara");
  await customer.sendText("Hello");
  await expect(getConversationRow(page, "Dara")).toBeVisible();

  await deleteData(page);
  await expect(page.getByText("Your data has been deleted")).toBeVisible();
  await signIn(page, seller.email);
  await completeShopSetup(page);

  await expect(page.getByText("No channels yet. Link a Page or bot.")).toBeVisible();
  await goBack(page);
  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("an unreachable server keeps the typed email", async ({ page }) => {
  await page.route("**/api/auth/code", (route) => route.abort());
  await page.goto("/");

  await page.getByLabel("Email").fill("dara@example.com");
  await page.getByRole("button", { name: "Continue" }).click();

  await expect(page.getByText("Can't reach server")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue("dara@example.com");
});

test("the language saved in Account reaches the server and the tabs", async ({ page, seller }) => {
  await openSetting(page, "Account");

  await page.getByRole("radio", { name: "ខ្មែរ" }).click();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("tab", { name: "ប្រអប់សារ" })).toBeVisible();
  expect((await seller.api.GET("/shop")).data?.language).toBe("km");
});

test("deleting the account on another phone clears this one", async ({ page, seller }) => {
  await seller.api.POST("/account/deletion", { body: { shopName: "Sokha Silk" } });

  await expect(page.getByText("Your data has been deleted")).toBeVisible();
});

test("a deletion whose response is lost still clears the phone", async ({ page }) => {
  await signIn(page, (await createSeller()).email);
  await page.route("**/api/account/deletion", async (route) => {
    await route.fetch();
    await route.abort();
  });

  await deleteData(page);

  await expect(page.getByText("Your data has been deleted")).toBeVisible();
});
