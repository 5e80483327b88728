import { act, screen, userEvent } from "@testing-library/react-native";

import { createMessage, createMessagePage } from "./chat/testing";
import { createDashboard } from "./dashboard/testing";
import { createOrder } from "./orders/testing";
import {
  createConversation,
  createConversationPage,
  createFakeNetwork,
  createPage,
  failConnection,
  type FakeRoutes,
} from "./testing";
import { quitApp, renderApp, renderSignedInApp } from "./testing/renderApp";

const ORDER_PAGE = createPage([createOrder()]);
const ROUTES: FakeRoutes = {
  "GET /conversations": createConversationPage([createConversation()]),
  "GET /conversations/{conversation_id}/messages": createMessagePage([
    createMessage({ text: "And in red?" }),
  ]),
  "GET /dashboard": createDashboard(),
  "GET /orders": ORDER_PAGE,
};

async function connectApp(routes: FakeRoutes) {
  const app = await renderSignedInApp({ routes });
  await app.socket.acceptConnection();
  await act(() => jest.advanceTimersByTimeAsync(2_000));
  return app;
}

async function restartOffline(app: Awaited<ReturnType<typeof renderApp>>) {
  const network = createFakeNetwork({ isOnline: false });
  await renderApp({ services: { ...(await quitApp(app)), network } });
}

test.each([
  ["Orders", "2 × Silk scarf"],
  ["Dashboard", "$35.10"],
  [/^Sokha/, "And in red?"],
])("%s opens offline although it was never opened online", async (label, expected) => {
  await restartOffline(await connectApp(ROUTES));

  await userEvent.press(await screen.findByLabelText(label));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("the orders are available offline although their first download failed", async () => {
  const app = await connectApp({ ...ROUTES, "GET /orders": failConnection });
  app.api.setRoute("GET /orders", ORDER_PAGE);
  await act(() => jest.advanceTimersByTimeAsync(6_000));
  await restartOffline(app);

  await userEvent.press(await screen.findByLabelText("Orders"));

  expect(await screen.findByText("2 × Silk scarf")).toBeOnTheScreen();
});
