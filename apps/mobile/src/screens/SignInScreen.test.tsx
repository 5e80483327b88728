import { act, screen } from "@testing-library/react-native";

import {
  createErrorResponse,
  failConnection,
  type FakeRoutes,
  fillField,
  pressButton,
  pressControl,
} from "../testing";
import { renderApp } from "../testing/renderApp";

async function submitEmail(routes: FakeRoutes = {}, email = "dara@example.com") {
  const app = await renderApp({
    routes: { "POST /auth/code": null, "POST /auth/verify": { token: "token-1" }, ...routes },
  });
  await fillField("Email", email);
  await pressButton("Continue");
  return app;
}

async function enterCode(code: string) {
  await fillField("Six-digit code", code);
}

test("switches the language before sign-in", async () => {
  await renderApp();

  await pressControl("radio", "ខ្មែរ");

  expect(screen.getByRole("button", { name: "បន្ត" })).toBeOnTheScreen();
});

test("keeps the chosen language after a restart", async () => {
  const { services, unmount } = await renderApp();
  await pressControl("radio", "ខ្មែរ");
  await unmount();

  await renderApp({ services });

  expect(screen.getByRole("button", { name: "បន្ត" })).toBeOnTheScreen();
});

test("explains an invalid email", async () => {
  await submitEmail({}, "dara@");

  expect(await screen.findByText("Enter an email address, like name@gmail.com")).toBeOnTheScreen();
});

test("ignores case, spaces and zero-width characters in the email", async () => {
  await submitEmail({}, " Dara@Example.com\u200B ");

  expect(await screen.findByText("We sent a code to dara@example.com")).toBeOnTheScreen();
});

test("keeps the email when the server is unreachable", async () => {
  await submitEmail({ "POST /auth/code": failConnection });

  expect(await screen.findByText("Can't reach server")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("dara@example.com");
});

test("says how long a rate limit lasts", async () => {
  await submitEmail({
    "POST /auth/code": createErrorResponse(429, "rate_limited", { retryAfterSeconds: 290 }),
  });

  expect(await screen.findByText("Too many tries. Try again in 5 min.")).toBeOnTheScreen();
});

test("opens the inbox when the account has a shop", async () => {
  await submitEmail();

  await enterCode("123456");

  expect(await screen.findByRole("heading", { name: "Inbox" })).toBeOnTheScreen();
});

test.each(["១២៣៤៥៦", "123 456", "Code: 123456"])("submits %s as 123456", async (typedCode) => {
  const { api } = await submitEmail();

  await enterCode(typedCode);
  await screen.findByRole("heading", { name: "Inbox" });

  expect(api.getRequests("POST /auth/verify")[0]?.body.code).toBe("123456");
});

test.each([
  [4, "Wrong code. 4 attempts left."],
  [1, "Wrong code. 1 attempt left."],
  [0, "Wrong code. No attempts left. Ask for a new code."],
])("shows that %i attempts are left", async (attemptsLeft, expected) => {
  await submitEmail({
    "POST /auth/verify": createErrorResponse(401, "wrong_code", { attemptsLeft }),
  });

  await enterCode("000000");

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test("disables resending at first", async () => {
  await submitEmail();

  expect(await screen.findByRole("button", { name: "Send a new code in 30 s" })).toBeDisabled();
});

test("resends the code after 30 seconds", async () => {
  const { api } = await submitEmail();
  await screen.findByLabelText("Six-digit code");
  await act(() => jest.advanceTimersByTimeAsync(30_000));

  await pressButton("Send a new code");
  await screen.findByText("We sent a new code");

  expect(api.getRequests("POST /auth/code")).toHaveLength(2);
});
