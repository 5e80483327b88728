import type { TFunction } from "i18next";

import { SyncScreen } from "../../screens/SyncScreen";
import { Stack } from "../Stack";

export type CatalogueParamList = {
  ProductEditor: { duplicateFromId?: string; productId?: string } | undefined;
  Sync: undefined;
};

export function renderCatalogueRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen component={SyncScreen} name="Sync" options={{ title: t("sync.title") }} />
    </Stack.Group>
  );
}
