const INVISIBLE_CHARACTERS = /\u17b4|\u17b5|\ufe0f|[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const KHMER_DIGITS = "០១២៣៤៥៦៧៨៩";

/** Returns `text` in lower case, with ASCII digits, single spaces and no invisible characters. */
export function normalizeInput(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(/[០-៩]/g, (digit) => String(KHMER_DIGITS.indexOf(digit)))
    .replace(/\s+/g, " ")
    .trim();
}

/** The length of `text` as the server's limits count it. */
export function countCodePoints(text: string): number {
  return [...text].length;
}
