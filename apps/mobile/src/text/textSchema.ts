import type { TFunction } from "i18next";
import { z } from "zod";

import { countCodePoints, normalizeInput } from "./input";

// The space bar of a Khmer keyboard types U+200B, which trim() keeps.
const SURROUNDING_SPACES = /^[\s\u200B]+|[\s\u200B]+$/g;

/** Trims the text of a field and limits its length. With `requiredMessage`, refuses blank text. */
export function createTextSchema(t: TFunction, maxLength: number, requiredMessage?: string) {
  return z
    .string()
    .overwrite((text) => text.replace(SURROUNDING_SPACES, ""))
    .refine((text) => requiredMessage === undefined || normalizeInput(text) !== "", requiredMessage)
    .refine((text) => countCodePoints(text) <= maxLength, t("common.tooLong", { max: maxLength }));
}
