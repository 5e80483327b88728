import { screen } from "@testing-library/react-native";

import { createChannel } from "../channels/testing";
import type { ManagedPageResponse } from "../protocol";
import {
  createErrorResponse,
  createFakeBrowser,
  createPage,
  failConnection,
  type FakeRoutes,
  pressButton,
  renderScreen,
} from "../testing";
import { LinkMessengerScreen } from "./LinkMessengerScreen";

const SUCCESS_URL = "mouy://channels/messenger?linkToken=link-1";
const PAGES: ManagedPageResponse[] = [
  { availability: "available", id: "5001", name: "Bopha Beauty" },
  { availability: "linked_elsewhere", id: "5002", name: "Bopha Shoes" },
];
const ROUTES: FakeRoutes = {
  "POST /channels/messenger": createChannel({ displayName: "Bopha Beauty", type: "messenger" }),
  "POST /channels/messenger/authorizations": { authorizationUrl: "https://example.com/login" },
  "POST /channels/messenger/pages": createPage(PAGES),
};

async function completeLogin(redirectUrl: string | undefined, routes?: FakeRoutes) {
  const rendered = await renderScreen(LinkMessengerScreen, {
    routes: { ...ROUTES, ...routes },
    services: { browser: createFakeBrowser({ redirectUrl }) },
  });
  await pressButton("Continue with Facebook");
  return rendered;
}

test("links the chosen Page", async () => {
  const { api } = await completeLogin(SUCCESS_URL);

  await pressButton(/Bopha Beauty/);
  await screen.findByText("Bopha Beauty is connected");

  expect(api.getRequests("POST /channels/messenger")).toMatchObject([
    { body: { linkToken: "link-1", pageId: "5001" } },
  ]);
});

test("says why a Page cannot be linked", async () => {
  await completeLogin(SUCCESS_URL);

  expect(await screen.findByText(/Linked to another shop/)).toBeOnTheScreen();
});

test.each([
  [undefined, /Sign-in was cancelled/],
  ["mouy://channels/messenger?error=cancelled", /Sign-in was cancelled/],
  ["mouy://channels/messenger?error=permission_declined", /needs every permission/],
  ["mouy://channels/messenger?error=expired", /took too long/],
])("explains a login that ends with %s", async (redirectUrl, expected) => {
  await completeLogin(redirectUrl);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("explains an empty Page list", async () => {
  await completeLogin(SUCCESS_URL, { "POST /channels/messenger/pages": createPage([]) });

  expect(await screen.findByText("No Pages found")).toBeOnTheScreen();
});

test("retries a failed Page list without a new login", async () => {
  const { api } = await completeLogin(SUCCESS_URL, {
    "POST /channels/messenger/pages": failConnection,
  });
  await screen.findByText("Can't reach server");
  api.setRoute("POST /channels/messenger/pages", createPage(PAGES));

  await pressButton("Retry");

  expect(await screen.findByText("Bopha Beauty")).toBeOnTheScreen();
});

test("says that Messenger is not set up", async () => {
  await completeLogin(SUCCESS_URL, {
    "POST /channels/messenger/authorizations": createErrorResponse(409, "messenger_not_configured"),
  });

  expect(await screen.findByText(/Messenger is not set up/)).toBeOnTheScreen();
});

test("lists the Pages of a login that restarted the app", async () => {
  await renderScreen(LinkMessengerScreen, { params: { linkToken: "link-1" }, routes: ROUTES });

  expect(await screen.findByText("Bopha Beauty")).toBeOnTheScreen();
});
