import { khnormal } from "khmer-normalizer";

import { normalizeInput } from "./input";

const KHMER_RUN = /[\u1780-\u17dd]+/g;
const SPACE_BESIDE_KHMER = / ?([\u1780-\u17d3]) ?/g;
// Under a vowel above, both register shifters are drawn as the vowel u.
const SHIFTER_LOOKALIKE =
  /\u17ca|\u17bb(?=[\u17b7-\u17ba]|\u17be|\u17bf|\u17d0|\u17dd|\u17b6\u17c6)/g;
const REPEATED_MARK = /([\u17b6-\u17d3])\1+/g;

/**
 * Returns one key for all spellings of `text` that look alike. It equals the server's
 * `build_search_key`; test-cases/search-key.json tests both.
 */
export function buildSearchKey(text: string): string {
  return (
    normalizeInput(text)
      .replace(SPACE_BESIDE_KHMER, "$1")
      // khnormal truncates text that contains a surrogate pair, so it receives only Khmer.
      .replace(KHMER_RUN, (run) => khnormal(run))
      .replace(SHIFTER_LOOKALIKE, "\u17c9")
      .replace(REPEATED_MARK, "$1")
  );
}

/** Splits `query` into keys. A text matches if its key contains all of them. */
export function buildSearchTerms(query: string): string[] {
  return normalizeInput(query).split(" ").map(buildSearchKey).filter(Boolean);
}

/** Returns the items whose search key contains every term of `query`. */
export function filterByQuery<Item>(
  items: Item[],
  query: string,
  getSearchKey: (item: Item) => string,
): Item[] {
  const terms = buildSearchTerms(query);
  return items.filter((item) => terms.every((term) => getSearchKey(item).includes(term)));
}
