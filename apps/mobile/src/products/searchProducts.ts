import type { ProductResponse } from "../protocol";
import { buildSearchTerms } from "../text";

/** Returns the products whose name contains every word of `query`, however it was typed. */
export function searchProducts(products: ProductResponse[], query: string): ProductResponse[] {
  const terms = buildSearchTerms(query);
  return products.filter(({ searchKey }) => terms.every((term) => searchKey.includes(term)));
}
