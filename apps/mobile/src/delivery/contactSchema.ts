import type { TFunction } from "i18next";
import { z } from "zod";

import { createTextSchema } from "../text";
import { findDiallableNumber } from "./phone";

const MAX_PHONE_LENGTH = 40;
const MAX_ADDRESS_LENGTH = 300;

/** The schema of `ContactFields`. */
export function createContactSchema(t: TFunction) {
  return z.object({
    address: createTextSchema(t, MAX_ADDRESS_LENGTH),
    // Accepts a foreign number and several numbers, as the server does for an order.
    phone: createTextSchema(t, MAX_PHONE_LENGTH).refine(
      (text) => text === "" || findDiallableNumber(text) !== undefined,
      t("errors.invalid_phone"),
    ),
  });
}
