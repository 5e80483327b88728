import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import {
  createErrorResponse,
  createFakeDialogs,
  createShop,
  type EnvironmentOptions,
  failConnection,
  fillField,
  PHOTO_FILE,
  pressButton,
  pressControl,
} from "../testing";
import { renderSignedInApp } from "../testing/renderApp";

async function openAccount(options?: EnvironmentOptions) {
  const app = await renderSignedInApp(options);
  await fireEventAsync.press(await screen.findByLabelText("Settings"));
  await pressButton("Account");
  return app;
}

async function submitDeletion(typedName: string) {
  await pressButton(/^Delete data/);
  await fillField(/type your shop's name/, typedName);
  await pressButton("Delete everything");
}

test("shows the account's email", async () => {
  await openAccount({ routes: { "GET /account": { email: "dara@example.com" } } });

  expect(await screen.findByText("dara@example.com")).toBeOnTheScreen();
});

test("Settings shows a saved shop name", async () => {
  await openAccount({ routes: { "PATCH /shop": ({ body }) => createShop(body) } });
  await fillField("Shop name", "Dara Shoes");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Account" })).toHaveTextContent(/Dara Shoes/);
});

test("a saved language applies at once", async () => {
  await openAccount({ routes: { "PATCH /shop": ({ body }) => createShop(body) } });
  await pressControl("radio", "ខ្មែរ");

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "គណនី" })).toBeOnTheScreen();
});

test("signing out leads to Sign in", async () => {
  await openAccount();

  await pressButton("Sign out");

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
});

test("signing out revokes the token", async () => {
  const { api } = await openAccount({ routes: { "POST /auth/sign-out": null } });

  await pressButton("Sign out");

  await waitFor(() => expect(api.getRequests("POST /auth/sign-out")).toHaveLength(1));
});

test("a cancelled sign-out keeps the session", async () => {
  await openAccount({ services: { dialogs: createFakeDialogs({ isConfirmed: false }) } });

  await pressButton("Sign out");

  expect(screen.getByLabelText("Shop name")).toBeOnTheScreen();
});

test("deletion explains a wrong shop name", async () => {
  await openAccount({
    routes: { "POST /account/deletion": createErrorResponse(422, "shop_name_mismatch") },
  });

  await submitDeletion("Dara");

  expect(await screen.findByText("That isn't your shop's name.")).toBeOnTheScreen();
});

test("deletion clears the phone, files included", async () => {
  const { services } = await openAccount({ routes: { "POST /account/deletion": null } });
  await services.files.persistFile("shop-1", PHOTO_FILE);

  await submitDeletion("Dara Silk");
  await screen.findByText("Your data has been deleted");

  expect([...services.keyValueStorage.values.keys()]).toEqual(["language"]);
  expect(services.files.persistedUris.size).toBe(0);
});

test("deletion clears the phone when its response is lost", async () => {
  const { api, services, socket } = await openAccount({
    routes: { "POST /account/deletion": failConnection },
  });
  await submitDeletion("Dara Silk");
  api.setRoute("GET /shop", createErrorResponse(401, "account_deleted"));

  await socket.closeConnection();
  await screen.findByText("Your data has been deleted");

  expect([...services.keyValueStorage.values.keys()]).toEqual(["language"]);
});
