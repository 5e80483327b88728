import fc from "fast-check";

import cases from "../../../../test-cases/search-key.json";
import { buildSearchKey, buildSearchTerms } from "./searchKey";

test.each(cases.keys)("the key $name", ({ expected, text }) => {
  expect(buildSearchKey(text)).toBe(expected);
});

test.each(cases.terms)("the query '$query' has the terms $expected", ({ expected, query }) => {
  expect(buildSearchTerms(query)).toEqual(expected);
});

test("the key does not depend on the typing order of marks", () => {
  const orderings = fc.shuffledSubarray(["\u17d2\u1789", "\u17bb", "\u17c6", "\u200b"], {
    minLength: 4,
  });
  const property = fc.property(orderings, (marks) => {
    expect(buildSearchKey(`ខ${marks.join("")}`)).toBe("ខ្ញុំ");
  });

  fc.assert(property, { seed: 1 });
});
