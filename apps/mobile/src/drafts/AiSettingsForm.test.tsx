import { screen } from "@testing-library/react-native";

import type { AiSettingsResponse } from "../protocol";
import {
  failConnection,
  type FakeRoutes,
  fillField,
  pressButton,
  pressControl,
  renderWithProviders,
} from "../testing";
import { AiSettingsForm } from "./AiSettingsForm";

const SETTINGS: AiSettingsResponse = {
  automaticDrafts: false,
  instructions: "",
  maxAutomaticDraftsPerDay: 300,
  replyLanguage: "auto",
  shopId: "shop-1",
  tone: "friendly",
};

function renderForm(routes: FakeRoutes = { "PUT /ai-settings": SETTINGS }) {
  return renderWithProviders(<AiSettingsForm onSaved={jest.fn()} settings={SETTINGS} />, {
    routes,
  });
}

test("saves the tone, the language and the instructions", async () => {
  const { api } = await renderForm();
  await pressControl("radio", "Brief");
  await pressControl("radio", "Khmer");
  await fillField("Extra instructions", "ហៅអតិថិជនថាបង");

  await pressButton("Save");

  await screen.findByText("Saved");
  expect(api.getRequests("PUT /ai-settings")).toMatchObject([
    { body: { instructions: "ហៅអតិថិជនថាបង", replyLanguage: "km", tone: "brief" } },
  ]);
});

test("refuses instructions of 501 characters", async () => {
  await renderForm();
  await fillField("Extra instructions", "ក".repeat(501));

  await pressButton("Save");

  expect(await screen.findByText("Use at most 500 characters.")).toBeOnTheScreen();
});

test("keeps the instructions when saving fails", async () => {
  await renderForm({ "PUT /ai-settings": failConnection });
  await fillField("Extra instructions", "No refunds");

  await pressButton("Save");

  await screen.findByText("Can't reach server");
  expect(screen.getByLabelText("Extra instructions")).toHaveDisplayValue("No refunds");
});
