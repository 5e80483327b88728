import { fireEventAsync, screen } from "@testing-library/react-native";

import {
  createConversation,
  createConversationPage,
  createErrorResponse,
  createFakeNetwork,
  createFakeStorage,
  type EnvironmentOptions,
  pressButton,
} from "./testing";
import { quitApp, renderApp, renderSignedInApp } from "./testing/renderApp";

const INBOX_PAGE = createConversationPage([createConversation({ customerName: "Sokha" })]);

async function restartWithSavedInbox(options: EnvironmentOptions) {
  const firstRun = await renderSignedInApp({ routes: { "GET /conversations": INBOX_PAGE } });
  await screen.findByText("Sokha");
  const savedServices = await quitApp(firstRun);
  await renderApp({ ...options, services: { ...savedServices, ...options.services } });
}

describe("a cold start", () => {
  test("shows the saved inbox without a network", async () => {
    await restartWithSavedInbox({ services: { network: createFakeNetwork({ isOnline: false }) } });

    expect(await screen.findByText("Sokha")).toBeOnTheScreen();
  });

  test("refetches the saved inbox when online", async () => {
    const newPage = createConversationPage([createConversation({ customerName: "Vanna" })]);

    await restartWithSavedInbox({ routes: { "GET /conversations": newPage } });

    expect(await screen.findByText("Vanna")).toBeOnTheScreen();
  });
});

describe("an expired session", () => {
  test("leads to Sign in after a 401", async () => {
    await renderSignedInApp({
      routes: { "GET /conversations": createErrorResponse(401, "unauthorized") },
    });

    expect(
      await screen.findByText(/^You were signed out. Sign in with the same email/),
    ).toBeOnTheScreen();
  });

  test("leads to Sign in when the server refuses the socket", async () => {
    const { api, socket } = await renderSignedInApp();
    api.setRoute("GET /shop", createErrorResponse(401, "unauthorized"));

    await socket.closeConnection();

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });
});

describe("the error boundary", () => {
  // React logs every error that a boundary catches.
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation(() => {}));
  afterEach(() => jest.mocked(console.error).mockRestore());

  test("recovers from cached data that cannot be rendered", async () => {
    const malformedPage = { ...INBOX_PAGE, items: [{ id: "conversation-1" }] };
    const { api } = await renderSignedInApp({ routes: { "GET /conversations": malformedPage } });
    const reloadButton = await screen.findByRole("button", { name: "Download my data again" });
    api.setRoute("GET /conversations", INBOX_PAGE);

    await fireEventAsync.press(reloadButton);

    expect(await screen.findByText("Sokha")).toBeOnTheScreen();
  });

  test("restarts after the storage failed at start-up", async () => {
    const keyValueStorage = createFakeStorage();
    jest.spyOn(keyValueStorage, "getMany").mockRejectedValueOnce(new Error("database is locked"));
    await renderApp({ services: { keyValueStorage } });

    await pressButton("Restart");

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });
});
