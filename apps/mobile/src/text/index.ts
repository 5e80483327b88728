export { countCodePoints, normalizeInput } from "./input";
export { buildSearchKey, buildSearchTerms } from "./searchKey";
