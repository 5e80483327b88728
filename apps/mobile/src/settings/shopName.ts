import type { TFunction } from "i18next";

import { createTextSchema } from "../text";

const MAX_SHOP_NAME_LENGTH = 60;

export function createShopNameSchema(t: TFunction) {
  return createTextSchema(t, MAX_SHOP_NAME_LENGTH, t("account.shopNameRequired"));
}
