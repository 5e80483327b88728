import type { Locator, Page } from "@playwright/test";

import type { DraftResponse } from "../apps/mobile/src/protocol/schema";
import { expect, getConversationRow, goBack, test } from "./support/app";
import { createCustomer, type Customer, linkTelegramBot } from "./support/customerSimulator";
import type { Seller } from "./support/seller";

const QUESTION = "how much is the silk scarf?";
const ANSWER = "Hi! Silk scarf is $10.80.";

async function createScarfCustomer(seller: Seller): Promise<Customer> {
  await seller.api.POST("/products", {
    body: { discountType: "percent", discountValue: "10", name: "Silk scarf", price: "12" },
  });
  return createCustomer(await linkTelegramBot(seller));
}

function getCard(page: Page): Locator {
  return page.getByRole("group", { name: "Suggested reply" });
}

async function requestDraft(page: Page): Promise<DraftResponse> {
  await getConversationRow(page, "Dara").click();
  const acceptance = page.waitForResponse((response) => response.status() === 202);
  await page.getByRole("button", { exact: true, name: "Draft" }).click();
  await expect(getCard(page).getByRole("button", { name: "Send" })).toBeVisible();
  return (await acceptance).json();
}

test("acceptance 5: a draft states $10.80 and is sent only by Send", async ({ page, seller }) => {
  const customer = await createScarfCustomer(seller);
  await customer.sendText(QUESTION);

  await requestDraft(page);
  await expect(getCard(page)).toContainText("$10.80");
  expect(await customer.getReplies()).toEqual([]);

  await getCard(page).getByRole("button", { name: "Send" }).click();
  await expect.poll(customer.getReplies).toMatchObject([{ text: ANSWER }]);
});

test("acceptance 6: a rejected draft is stored and not sent", async ({ page, seller }) => {
  const customer = await createScarfCustomer(seller);
  await customer.sendText(QUESTION);
  const { id } = await requestDraft(page);

  await getCard(page).getByRole("button", { name: "Reject" }).click();

  await expect(getCard(page)).toBeHidden();
  const stored = await seller.api.GET("/drafts/{draft_id}", { params: { path: { draft_id: id } } });
  expect(stored.data?.status).toBe("rejected");
  expect(await customer.getReplies()).toEqual([]);
});

test("the customer receives the edited text of a draft", async ({ page, seller }) => {
  const customer = await createScarfCustomer(seller);
  await customer.sendText(QUESTION);
  await requestDraft(page);

  await getCard(page).getByRole("button", { name: "Edit" }).click();
  await page.getByLabel("Reply text").fill("For you, $10");
  await getCard(page).getByRole("button", { name: "Send" }).click();

  await expect.poll(customer.getReplies).toMatchObject([{ text: "For you, $10" }]);
});

test("a draft disappears once the seller sends a typed reply", async ({ page, seller }) => {
  const customer = await createScarfCustomer(seller);
  await customer.sendText(QUESTION);
  await requestDraft(page);

  await page.getByRole("textbox", { name: "Message" }).fill("For you, $10");
  await page.getByRole("button", { exact: true, name: "Send" }).last().click();

  await expect(getCard(page)).toBeHidden();
});

test("a draft survives leaving the conversation", async ({ page, seller }) => {
  const customer = await createScarfCustomer(seller);
  await customer.sendText(QUESTION);
  await requestDraft(page);

  await goBack(page);
  await getConversationRow(page, "Dara").click();

  await expect(getCard(page)).toContainText(ANSWER);
});

test("the seller picks the product that a photo shows", async ({ page, seller }) => {
  const customer = await createScarfCustomer(seller);
  await page.reload();
  await customer.sendMessage({ kind: "image" });
  await requestDraft(page);

  await getCard(page).getByRole("button", { name: "Pick product" }).click();
  await page.getByRole("button", { name: "Silk scarf" }).click();

  await expect(getCard(page)).toContainText(ANSWER);
});

test("with automatic drafts a reply takes two taps", async ({ page, seller }) => {
  await seller.api.PUT("/ai-settings", { body: { automaticDrafts: true } });
  const customer = await createScarfCustomer(seller);
  await customer.sendText(QUESTION);

  await getConversationRow(page, "Dara").click();
  await getCard(page).getByRole("button", { name: "Send" }).click();

  await expect.poll(customer.getReplies).toMatchObject([{ text: ANSWER }]);
});
