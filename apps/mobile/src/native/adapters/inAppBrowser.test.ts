import { closeBrowser, type Options } from "@swan-io/react-native-browser";

import { createFakeLinks } from "../../testing/fakes";
import { createInAppBrowser } from "./inAppBrowser";

jest.mock("@swan-io/react-native-browser", () => {
  let onClose: Options["onClose"];
  return {
    closeBrowser: () => onClose?.(),
    async openBrowser(_url: string, options: Options) {
      onClose = options.onClose;
    },
  };
});

test("resolves with the deep link that the page redirects to", async () => {
  const links = createFakeLinks();
  const session = createInAppBrowser(links).openAuthSession("https://login.test");

  links.emitUrl("mouy://messenger?linkToken=abc");

  expect(await session).toBe("mouy://messenger?linkToken=abc");
});

test("resolves with null when the user closes the sheet", async () => {
  const session = createInAppBrowser(createFakeLinks()).openAuthSession("https://login.test");

  closeBrowser();

  expect(await session).toBeNull();
});
