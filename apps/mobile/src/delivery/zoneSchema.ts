import type { TFunction } from "i18next";
import { z } from "zod";

import { createAmountSchema, type Currency, roundAmount } from "../money";
import { buildSearchKey, createTextSchema } from "../text";

export const MAX_ZONE_COUNT = 50;
const MAX_ZONE_TEXT_LENGTH = 60;

/** Names are unique because an order refers to its zone by name. */
export function createZoneSchema(t: TFunction, currency: Currency, otherNames: string[]) {
  const otherKeys = otherNames.map(buildSearchKey);
  return z.object({
    name: createTextSchema(t, MAX_ZONE_TEXT_LENGTH, t("delivery.nameRequired")).refine(
      (name) => !otherKeys.includes(buildSearchKey(name)),
      t("delivery.nameTaken"),
    ),
    fee: createAmountSchema(t, currency).transform((fee) => roundAmount(fee, currency)),
    usualTime: createTextSchema(t, MAX_ZONE_TEXT_LENGTH),
  });
}
