import type { TFunction } from "i18next";

import { ProductEditorScreen } from "../../screens/ProductEditorScreen";
import { SyncScreen } from "../../screens/SyncScreen";
import { Stack } from "../Stack";

export type CatalogueParamList = {
  ProductEditor: { duplicateFromId?: string; productId?: string } | undefined;
  Sync: undefined;
};

export function renderCatalogueRoutes(t: TFunction) {
  return (
    <Stack.Group>
      <Stack.Screen
        component={ProductEditorScreen}
        name="ProductEditor"
        options={({ route }) => ({
          title: t(
            route.params?.productId ? "products.editor.editTitle" : "products.editor.newTitle",
          ),
        })}
      />
      <Stack.Screen component={SyncScreen} name="Sync" options={{ title: t("sync.title") }} />
    </Stack.Group>
  );
}
