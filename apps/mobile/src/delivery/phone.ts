import { normalizeInput } from "../text";

const CAMBODIAN_E164 = /^\+855(\d{2})(\d{3})(\d{3,4})$/;
const SEPARATORS = /[ .()-]/g;
// The lookahead ends a number where the digits end or a second national number starts.
const DIALLABLE_NUMBER = /\+?\d{8,15}?(?=(0[1-9]\d{7,8})?(?!\d))/;

/** Formats a Cambodian E.164 number as `012 345 678`, and returns other text unchanged. */
export function formatPhone(phone: string): string {
  return phone.replace(CAMBODIAN_E164, "0$1 $2 $3");
}

/** Returns the first number in `text`, which can be as the seller typed it. */
export function findDiallableNumber(text: string): string | undefined {
  const number = DIALLABLE_NUMBER.exec(normalizeInput(text).replace(SEPARATORS, ""))?.[0];
  return number?.replace(/^\+8550/, "+855");
}
