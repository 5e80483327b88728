import type { TFunction } from "i18next";

import { PaymentsScreen } from "../../screens/PaymentsScreen";
import { Stack } from "../Stack";

export type PaymentsParamList = {
  Payments: undefined;
};

export function renderPaymentsRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        component={PaymentsScreen}
        name="Payments"
        options={{ title: t("payments.title") }}
      />
    </Stack.Group>
  );
}
