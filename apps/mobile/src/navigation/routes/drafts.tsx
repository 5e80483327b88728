import type { TFunction } from "i18next";

import { AiSettingsScreen } from "../../screens/AiSettingsScreen";
import { AlertsScreen } from "../../screens/AlertsScreen";
import { Stack } from "../Stack";

export type DraftsParamList = {
  AiSettings: undefined;
  Alerts: undefined;
};

export function renderDraftsRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        component={AiSettingsScreen}
        name="AiSettings"
        options={{ title: t("settings.titles.AiSettings") }}
      />
      <Stack.Screen
        component={AlertsScreen}
        name="Alerts"
        options={{ title: t("settings.titles.Alerts") }}
      />
    </Stack.Group>
  );
}
