import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { test as base, expect, getConversationRow } from "./support/app";
import {
  createCustomer,
  type Customer,
  downloadMedia,
  linkTelegramBot,
} from "./support/customerSimulator";
import { saveKhqrCode } from "./support/khqr";
import { createOrder, createScarf, pressButton } from "./support/orders";
import { decodeQrImage } from "./support/qrReader";

const test = base.extend<{ customer: Customer }>({
  /** A returning customer who asks for the scarf. Using it opens `page` on their chat. */
  async customer({ page, seller }, use) {
    const { api } = seller;
    await saveKhqrCode(seller);
    await api.PUT("/delivery-zones/{zone_id}", {
      body: { fee: "1.50", name: "Phnom Penh" },
      params: { path: { zone_id: randomUUID() } },
    });
    const productId = await createScarf(page, seller);
    const customer = await createCustomer(await linkTelegramBot(seller), "Dara");
    await customer.sendText("I want another silk scarf");
    const pastOrderId = await createOrder(seller, productId, {
      createdAt: "2026-03-01T03:00:00Z",
      customerId: (await api.GET("/customers")).data?.items[0]?.id,
      deliveryZoneName: "Phnom Penh",
      recipientAddress: "Street 271",
      recipientPhone: "012 345 678",
      source: "chat",
    });
    await api.POST("/orders/{order_id}/status", {
      body: { status: "paid" },
      params: { path: { order_id: pastOrderId } },
    });
    await getConversationRow(page, "Dara").click();
    await use(customer);
  },
});

/** Three taps. */
async function saveSuggestedOrder(page: Page): Promise<void> {
  await pressButton(page, "Create order");
  await pressButton(page, "Add Silk scarf");
  await expect(page.getByText("Includes $1.50 delivery")).toBeVisible();
  await pressButton(page, "Save");
}

/** Two taps. */
async function sendSummaryAndQr(page: Page, customer: Customer): Promise<void> {
  await pressButton(page, "Send summary and QR");
  await pressButton(page, "Send");
  await expect.poll(() => customer.getReplies()).toHaveLength(2);
}

test("five taps lead from the chat to a saved order with summary and QR sent", async ({
  customer,
  page,
}) => {
  await saveSuggestedOrder(page);
  await sendSummaryAndQr(page, customer);

  expect(await customer.getReplies()).toMatchObject([
    { kind: "text", text: expect.stringMatching(/Order #2.*Total: \$12\.30.*Street 271/s) },
    { kind: "image" },
  ]);
});

test("the QR that the customer receives holds the order's total", async ({ customer, page }) => {
  await saveSuggestedOrder(page);
  await sendSummaryAndQr(page, customer);

  const [, imageReply] = await customer.getReplies();
  const payload = await decodeQrImage(await downloadMedia(imageReply!));

  // Tag 54 (the amount), length 05, value 12.30.
  expect(payload).toContain("540512.30");
});

test("the summary waits in the composer until the seller sends it", async ({ customer, page }) => {
  await saveSuggestedOrder(page);

  await pressButton(page, "Send summary to customer");

  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(/Total: \$12\.30/);
  expect(await customer.getReplies()).toEqual([]);
});

test("a number in Khmer digits from the chat prefills the phone", async ({ customer, page }) => {
  await customer.sendText("លេខថ្មី០៩៦២៣៤៥៦៧៨");

  await pressButton(page, "Create order");

  await expect(page.getByLabel("Phone")).toHaveValue("096 234 5678");
});
