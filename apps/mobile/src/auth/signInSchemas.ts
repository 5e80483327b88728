import type { TFunction } from "i18next";
import { z } from "zod";

import { normalizeInput } from "../text";

export const CODE_LENGTH = 6;

export function createEmailSchema(t: TFunction) {
  const email = z.string().overwrite(normalizeInput);
  return z.object({ email: email.pipe(z.email(t("auth.emailInvalid"))) });
}

/** Keeps the first `CODE_LENGTH` digits of typed or pasted text, as ASCII. */
export function normalizeCode(text: string): string {
  return normalizeInput(text).replace(/\D/g, "").slice(0, CODE_LENGTH);
}
