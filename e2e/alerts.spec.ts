import { expect, openSetting, test } from "./support/app";
import { createCustomer, type Customer, linkTelegramBot } from "./support/customerSimulator";

/** Sends what Telegram sends when the account follows `pairingUrl` and taps Start. */
function startBot(account: Customer, pairingUrl: string): Promise<void> {
  return account.sendText(`/start ${new URL(pairingUrl).searchParams.get("start")}`);
}

test("the seller pairs their Telegram account", async ({ page, seller }) => {
  const sellerAccount = await createCustomer(await linkTelegramBot(seller), "Sokha Chan");
  // The fake Telegram account follows the link, so the browser never requests t.me.
  await page.exposeFunction("followLink", (url: string) => startBot(sellerAccount, url));
  await page.addScriptTag({ content: "window.open = window.followLink" });
  await openSetting(page, "Alerts");

  await page.getByRole("button", { name: "Pair in Telegram" }).click();

  await expect(page.getByText("Sokha Chan")).toBeVisible();
});

test("an alert arrives within 10 s while the app is closed", async ({ page, seller }) => {
  const bot = await linkTelegramBot(seller);
  const sellerAccount = await createCustomer(bot, "Sokha Chan");
  const { data: pairing } = await seller.api.POST("/alerts/pairing");
  await startBot(sellerAccount, pairing?.pairingUrl ?? "");
  await page.close();

  await (await createCustomer(bot, "Dara")).sendText("Are you open?");

  await expect.poll(sellerAccount.getReplies, { timeout: 10_000 }).toContainEqual(
    expect.objectContaining({
      text: expect.stringMatching(/Dara: Are you open\?\n.*\/open\/conversations\//),
    }),
  );
});
