import type { TFunction } from "i18next";

import { Stack } from "../Stack";

export type CatalogueParamList = {
  ProductEditor: { duplicateFromId?: string; productId?: string } | undefined;
  Sync: undefined;
};

export function renderCatalogueRoutes(_t: TFunction) {
  return <Stack.Group>{null}</Stack.Group>;
}
