import { en } from "./en";
import { km } from "./km";

function listEntries(value: object, prefix = ""): [key: string, text: string][] {
  return Object.entries(value).flatMap(([key, child]) =>
    typeof child === "string" ? [[prefix + key, child]] : listEntries(child, `${prefix}${key}.`),
  );
}

/** Singular forms are left out: English may spell out "one", and Khmer never selects them. */
function listPlaceholders(translation: object): Record<string, string[]> {
  return Object.fromEntries(
    listEntries(translation)
      .filter(([key]) => !key.endsWith("_one"))
      .map(([key, text]) => [key, [...new Set(text.match(/\{\{\w+/g))].sort()]),
  );
}

const listKeys = (translation: object) =>
  listEntries(translation)
    .map(([key]) => key)
    .sort();

test("Khmer and English have the same keys", () => {
  expect(listKeys(km)).toEqual(listKeys(en));
});

test("Khmer and English interpolate the same values", () => {
  expect(listPlaceholders(km)).toEqual(listPlaceholders(en));
});

test("no translation is empty", () => {
  expect(listEntries({ en, km }).filter(([, text]) => text.trim() === "")).toEqual([]);
});

test("no error code is translated in two namespaces", () => {
  const codes = listKeys(en).flatMap((key) => key.match(/^\w+\.errors\.(\w+)$/)?.[1] ?? []);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
