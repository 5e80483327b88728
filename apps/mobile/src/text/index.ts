export { countCodePoints, normalizeInput } from "./input";
export { buildSearchKey, filterByQuery } from "./searchKey";
