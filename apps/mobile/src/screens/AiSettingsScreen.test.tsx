import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { AiSettingsResponse } from "../protocol";
import { renderScreen } from "../testing";
import { AiSettingsScreen } from "./AiSettingsScreen";

const SETTINGS: AiSettingsResponse = {
  automaticDrafts: false,
  instructions: "",
  maxAutomaticDraftsPerDay: 300,
  replyLanguage: "auto",
  tone: "friendly",
};

function renderAiSettings() {
  return renderScreen(AiSettingsScreen, {
    routes: { "GET /ai-settings": SETTINGS, "PUT /ai-settings": SETTINGS },
  });
}

test("says that messages go to the AI provider", async () => {
  await renderAiSettings();

  expect(await screen.findByText(/last 10 messages .* to the AI provider/)).toBeOnTheScreen();
});

test("saves the changed settings", async () => {
  const { api } = await renderAiSettings();
  await userEvent.press(await screen.findByRole("radio", { name: "Brief" }));
  await userEvent.paste(screen.getByLabelText("Extra instructions"), "No refunds");

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(api.getRequests("PUT /ai-settings").map(({ body }) => body)).toEqual([
      { automaticDrafts: false, instructions: "No refunds", replyLanguage: "auto", tone: "brief" },
    ]),
  );
});

test("refuses instructions over 500 characters", async () => {
  await renderAiSettings();
  await userEvent.paste(await screen.findByLabelText("Extra instructions"), "ក".repeat(501));

  await userEvent.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByText("Too long. Use at most 500 characters.")).toBeOnTheScreen();
});
