import { act, screen, waitFor } from "@testing-library/react-native";

import {
  createConversation,
  createErrorResponse,
  createFakeLinks,
  type FakeRoutes,
  fillField,
  pressButton,
} from "../testing";
import { renderApp, renderSignedInApp } from "../testing/renderApp";

const CONVERSATION_ID = "0b6f1c52-3a0e-4d0c-9a57-5c1f6f3f8e21";
const CONVERSATION_LINK = `mouy://conversations/${CONVERSATION_ID}`;
const routes: FakeRoutes = {
  "GET /conversations/{conversation_id}": createConversation({ id: CONVERSATION_ID }),
  "POST /auth/code": null,
  "POST /auth/verify": { token: "token-1" },
};

test("a link that launches the app opens its conversation", async () => {
  await renderSignedInApp({
    routes,
    services: { links: createFakeLinks({ initialUrl: CONVERSATION_LINK }) },
  });

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("a repeated link opens its conversation once", async () => {
  const { services } = await renderSignedInApp({ routes });
  await act(async () => services.links.emitUrl(CONVERSATION_LINK));
  await screen.findByLabelText("Message");

  await act(async () => services.links.emitUrl(CONVERSATION_LINK));

  expect(screen.getAllByLabelText("Message", { includeHiddenElements: true })).toHaveLength(1);
});

test("a link that arrives before sign-in opens afterwards", async () => {
  await renderApp({
    routes,
    services: { links: createFakeLinks({ initialUrl: CONVERSATION_LINK }) },
  });

  await fillField("Email", "dara@example.com");
  await pressButton("Continue");
  await fillField("Six-digit code", "123456");

  expect(await screen.findByLabelText("Message")).toBeOnTheScreen();
});

test("a link to another shop's conversation says that it was not found", async () => {
  await renderSignedInApp({
    routes: { "GET /conversations/{conversation_id}": createErrorResponse(404, "not_found") },
    services: { links: createFakeLinks({ initialUrl: CONVERSATION_LINK }) },
  });

  expect(await screen.findByText("We couldn't find this in your shop.")).toBeOnTheScreen();
});

test("a Facebook login that launches the app continues with its link token", async () => {
  const links = createFakeLinks({ initialUrl: "mouy://channels/messenger?linkToken=token-7" });

  const { api } = await renderSignedInApp({ services: { links } });

  await waitFor(() =>
    expect(api.getRequests("POST /channels/messenger/pages")[0]?.body).toEqual({
      linkToken: "token-7",
    }),
  );
});

test.each(["mouy://unknown", "mouy://conversations/", "mouy://conversations/../shop"])(
  "%s ends on the Inbox",
  async (initialUrl) => {
    await renderSignedInApp({ routes, services: { links: createFakeLinks({ initialUrl }) } });

    expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
  },
);
