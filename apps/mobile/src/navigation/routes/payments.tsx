import type { TFunction } from "i18next";

import { Stack } from "../Stack";

export type PaymentsParamList = {
  Payments: undefined;
};

export function renderPaymentsRoutes(_t: TFunction) {
  return <Stack.Group>{null}</Stack.Group>;
}
