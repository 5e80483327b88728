import { screen, userEvent } from "@testing-library/react-native";

import type { AiSettingsResponse } from "../protocol";
import { failConnection, type FakeRoutes, renderWithProviders } from "../testing";
import { AiSettingsForm } from "./AiSettingsForm";

const SETTINGS: AiSettingsResponse = {
  automaticDrafts: false,
  instructions: "",
  maxAutomaticDraftsPerDay: 300,
  replyLanguage: "auto",
  tone: "friendly",
};

function renderForm(routes: FakeRoutes = { "PUT /ai-settings": SETTINGS }) {
  return renderWithProviders(<AiSettingsForm onSaved={jest.fn()} settings={SETTINGS} />, {
    routes,
  });
}

function pressSave() {
  return userEvent.press(screen.getByRole("button", { name: "Save" }));
}

test("saves the tone, the language and the instructions", async () => {
  const { api } = await renderForm();
  await userEvent.press(screen.getByRole("radio", { name: "Brief" }));
  await userEvent.press(screen.getByRole("radio", { name: "Khmer" }));
  await userEvent.paste(screen.getByLabelText("Extra instructions"), "ហៅអតិថិជនថាបង");

  await pressSave();

  await screen.findByText("Saved");
  expect(api.getRequests("PUT /ai-settings")).toMatchObject([
    { body: { instructions: "ហៅអតិថិជនថាបង", replyLanguage: "km", tone: "brief" } },
  ]);
});

test("refuses instructions of 501 characters", async () => {
  await renderForm();
  await userEvent.paste(screen.getByLabelText("Extra instructions"), "ក".repeat(501));

  await pressSave();

  expect(await screen.findByText("Too long. Use at most 500 characters.")).toBeOnTheScreen();
});

test("keeps the instructions when saving fails", async () => {
  await renderForm({ "PUT /ai-settings": failConnection });
  await userEvent.paste(screen.getByLabelText("Extra instructions"), "No refunds");

  await pressSave();

  await screen.findByText("Can't reach server");
  expect(screen.getByLabelText("Extra instructions")).toHaveDisplayValue("No refunds");
});
