import type { TFunction } from "i18next";
import { z } from "zod";

import { countCodePoints } from "../text";

const MAX_SHOP_NAME_LENGTH = 60;
// The space bar of a Khmer keyboard types U+200B, which trim() keeps.
const SURROUNDING_SPACES = /^[\s\u200B]+|[\s\u200B]+$/g;

export function createShopNameSchema(t: TFunction) {
  return z
    .string()
    .overwrite((name) => name.replace(SURROUNDING_SPACES, ""))
    .min(1, t("account.shopNameRequired"))
    .refine(
      (name) => countCodePoints(name) <= MAX_SHOP_NAME_LENGTH,
      t("account.shopNameTooLong", { maxLength: MAX_SHOP_NAME_LENGTH }),
    );
}
