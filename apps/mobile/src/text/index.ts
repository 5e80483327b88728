export { countCodePoints, normalizeInput } from "./input";
export { buildSearchKey, filterByQuery } from "./searchKey";
export { createTextSchema } from "./textSchema";
