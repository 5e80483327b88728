import { screen } from "@testing-library/react-native";

import { fillField, pressButton } from "../testing";
import { quitApp, renderApp } from "../testing/renderApp";

async function restartAfterCodeRequest(elapsedMinutes: number) {
  const firstRun = await renderApp({ routes: { "POST /auth/code": null } });
  await fillField("Email", "dara@example.com");
  await pressButton("Continue");
  await screen.findByLabelText("Six-digit code");
  const services = await quitApp(firstRun);
  jest.setSystemTime(Date.now() + elapsedMinutes * 60_000);
  await renderApp({ services });
}

test("a restart returns to the code that was requested", async () => {
  await restartAfterCodeRequest(9);

  expect(await screen.findByText("We sent a code to dara@example.com")).toBeOnTheScreen();
});

test("a restart asks for the email once the code has expired", async () => {
  await restartAfterCodeRequest(10);

  expect(await screen.findByRole("button", { name: "Continue" })).toBeOnTheScreen();
  expect(screen.queryByLabelText("Six-digit code")).not.toBeOnTheScreen();
});
