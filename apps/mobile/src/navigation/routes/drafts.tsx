import type { TFunction } from "i18next";

import { Stack } from "../Stack";

export type DraftsParamList = {
  AiSettings: undefined;
  Alerts: undefined;
};

export function renderDraftsRoutes(_t: TFunction) {
  return <Stack.Group>{null}</Stack.Group>;
}
