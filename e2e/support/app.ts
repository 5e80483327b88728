import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { createSeller, type Seller, TEST_CODE } from "./seller";

type TabName = "Inbox" | "Orders" | "Products" | "Dashboard" | "Settings";

/** Signs in through the screens. Leads to the Inbox, or to Shop Setup for a new account. */
export async function signIn(page: Page, email: string, path = "/"): Promise<void> {
  await page.goto(path);
  await page.getByLabel("Email").fill(email);
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByLabel("Six-digit code").fill(TEST_CODE);
  await expect(page.getByLabel("Six-digit code")).toBeHidden();
}

export async function openTab(page: Page, name: TabName): Promise<void> {
  await page.getByRole("tab", { name }).click();
}

export async function openSetting(page: Page, name: string): Promise<void> {
  await openTab(page, "Settings");
  await page.getByRole("button", { exact: true, name }).click();
}

export function getConversationRow(page: Page, customerName: string): Locator {
  return page.getByRole("button", { name: `${customerName},` });
}

export async function goBack(page: Page): Promise<void> {
  await page.getByRole("link", { name: /back/i }).click();
}

export const test = base.extend<{ seller: Seller }>({
  /** Confirms every dialog. */
  async page({ page }, use) {
    page.on("dialog", (dialog) => dialog.accept());
    await use(page);
  },
  /** A new seller with an empty USD shop. Using it opens `page` on that seller's Inbox. */
  async seller({ page }, use) {
    const seller = await createSeller();
    await signIn(page, seller.email);
    await expect(page.getByRole("tab", { name: "Inbox" })).toBeVisible();
    await use(seller);
  },
});

export { expect };
