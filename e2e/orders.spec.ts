import { expect, getConversationRow, goBack, openSetting, openTab, test } from "./support/app";
import { createCustomer, linkTelegramBot } from "./support/customerSimulator";
import {
  addScarfLine,
  createScarf,
  listOrders,
  pressButton,
  startWalkInOrder,
} from "./support/orders";

test.beforeEach(async ({ page, seller }) => {
  await createScarf(page, seller);
});

test("acceptance 8: a chat order of 2 × $10.80 plus $1.50 is pending at $23.10", async ({
  page,
  seller,
}) => {
  const customer = await createCustomer(await linkTelegramBot(seller), "Dara");
  await customer.sendText("Hello");
  await getConversationRow(page, "Dara").click();

  await pressButton(page, "Create order");
  await addScarfLine(page, 2);
  await page.getByLabel("Delivery fee").fill("1.50");
  await pressButton(page, "Save");
  await expect(page.getByRole("heading", { name: "Order #1" })).toBeVisible();
  await goBack(page);

  await expect(page.getByRole("button", { name: "Order #1, Pending, $23.10" })).toBeVisible();
});

test.describe("acceptance 9: a walk-in sale marked paid", () => {
  test.beforeEach(async ({ page, seller }) => {
    await startWalkInOrder(page, 2);
    await page.getByRole("switch", { name: "Already paid" }).check();
    await pressButton(page, "Save");
    await expect.poll(() => listOrders(seller)).toHaveLength(1);
  });

  test("appears under Paid", async ({ page }) => {
    await page.getByRole("tab", { name: "Paid" }).click();

    await expect(page.getByRole("button", { name: "#1 · Walk-in" })).toContainText("$21.60");
  });

  test("reduces the stock by its quantity", async ({ page }) => {
    await openTab(page, "Products");

    await expect(page.getByText("3 in stock")).toBeVisible();
  });

  test("is included in the dashboard's 7-day sales", async ({ page }) => {
    await openTab(page, "Dashboard");
    await page.getByRole("radio", { name: "7 days" }).click();

    await expect(page.getByRole("button", { name: "Today: $21.60" })).toBeVisible();
  });
});

test("acceptance 10: a paid order offers no Cancel action", async ({ page }) => {
  const cancelButton = page.getByRole("button", { name: "Cancel order" });
  await startWalkInOrder(page, 1);
  await pressButton(page, "Save");
  await expect(cancelButton).toBeVisible();

  await pressButton(page, "Mark paid");

  await expect(cancelButton).toBeHidden();
  await expect(page.getByRole("heading", { name: "Order #1" })).toBeVisible();
});

test("an order created, edited and confirmed offline reaches the server", async ({
  context,
  page,
  seller,
}) => {
  await startWalkInOrder(page, 1);
  await context.setOffline(true);
  await pressButton(page, "Save");
  await pressButton(page, "Edit order");
  await page.getByLabel("Price of Silk scarf").fill("9");
  await pressButton(page, "Save");
  await pressButton(page, "Confirm");

  await context.setOffline(false);

  await expect
    .poll(() => listOrders(seller))
    .toMatchObject([{ number: 1, status: "confirmed", total: "9.00" }]);
});

test("a delivery zone from Settings adds its fee to the total", async ({ page }) => {
  await openSetting(page, "Delivery zones");
  await pressButton(page, "Add zone");
  await page.getByLabel("Zone name").fill("Siem Reap");
  await page.getByLabel("Fee").fill("2.50");
  await pressButton(page, "Save");
  await goBack(page);
  await startWalkInOrder(page, 1);

  await page.getByRole("radio", { name: "Siem Reap" }).click();

  await expect(page.getByTestId("order-total")).toContainText("$13.30");
});
