import type { ProductResponse } from "../protocol";

export const CATALOGUE_QUERY_KEY = ["catalogue"];

/** The phone's copy of the server's products, without queued edits. */
export interface Catalogue {
  /** The next page of an unfinished download of all products. */
  downloadCursor: string | null;
  /** When the last download of all products started, in epoch milliseconds. */
  downloadedAt: number;
  /** `products` already includes this operation, which may not have left the queue yet. */
  lastOperationId: string | null;
  /** Newest first. */
  products: ProductResponse[];
  syncCursor: string | null;
}

export const EMPTY_CATALOGUE: Catalogue = {
  downloadCursor: null,
  downloadedAt: 0,
  lastOperationId: null,
  products: [],
  syncCursor: null,
};

export interface CatalogueChanges {
  deletedIds?: string[];
  items?: ProductResponse[];
}

function sortNewestFirst(products: ProductResponse[]): ProductResponse[] {
  return products
    .map((product) => ({ createdAtMs: Date.parse(product.createdAt), product }))
    .sort((left, right) => right.createdAtMs - left.createdAtMs)
    .map(({ product }) => product);
}

/** Merges by id. An item older than the stored one, as in a replayed response, is ignored. */
export function mergeChanges(
  catalogue: Catalogue,
  { deletedIds = [], items = [] }: CatalogueChanges,
): Catalogue {
  if (items.length === 0 && deletedIds.length === 0) {
    return catalogue;
  }
  const productsById = new Map(catalogue.products.map((product) => [product.id, product]));
  for (const item of items) {
    const stored = productsById.get(item.id);
    if (!stored || Date.parse(item.updatedAt) >= Date.parse(stored.updatedAt)) {
      productsById.set(item.id, item);
    }
  }
  deletedIds.forEach((id) => productsById.delete(id));
  return { ...catalogue, products: sortNewestFirst([...productsById.values()]) };
}
