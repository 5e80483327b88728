import { expect, openSetting, test } from "./support/app";
import { KHQR_SCREENSHOT_PATH, saveKhqrCode } from "./support/khqr";

test("a screenshot becomes the shop's KHQR code once the payee is confirmed", async ({
  page,
  seller,
}) => {
  await openSetting(page, "Payments");
  const fileChooser = page.waitForEvent("filechooser");

  await page.getByRole("button", { name: "Add QR screenshot" }).click();
  await (await fileChooser).setFiles(KHQR_SCREENSHOT_PATH);
  await page.getByRole("button", { name: "Yes, save this QR" }).click();

  await expect(page.getByText("Test Bank · 000111222")).toBeVisible();
  const { data: codes } = await seller.api.GET("/shop/khqr-codes");
  expect(codes?.items).toMatchObject([{ currency: "USD", payeeName: "EXAMPLE SELLER" }]);
});

test("a removed KHQR code leaves the list", async ({ page, seller }) => {
  await saveKhqrCode(seller);
  await openSetting(page, "Payments");

  await page.getByRole("button", { name: "Remove QR: Dollar account" }).click();

  await expect(page.getByText("No QR yet")).toHaveCount(2);
});

test("an exchange rate typed in Khmer digits is saved", async ({ page, seller }) => {
  await openSetting(page, "Payments");

  await page.getByRole("button", { name: "Set a rate" }).click();
  await page.getByLabel("Riel per dollar").fill("៤១០០");
  await page.getByRole("button", { exact: true, name: "Save" }).click();

  await expect(page.getByText("$1 = 4,100៛")).toBeVisible();
  expect((await seller.api.GET("/shop")).data?.exchangeRate).toBe("4100");
});
