import type { FileStore } from "../native";
import type { ProductResponse } from "../protocol";
import type { QueuedOperation } from "../sync";
import { buildSearchKey } from "../text";
import { mergeCombinationStocks, type ProductChanges } from "./productChanges";
import { getProductChanges, getSoldItems, isProductDeletion } from "./productOperations";
import { reduceStock } from "./stock";

interface ApplyOptions {
  files: Pick<FileStore, "resolveUri">;
  shopId: string;
}

function createBlankProduct(
  { createdAt, entityId }: QueuedOperation,
  shopId: string,
): ProductResponse {
  return {
    active: true,
    combinationStocks: [],
    createdAt,
    description: "",
    discountType: "none",
    discountValue: "0",
    id: entityId,
    name: "",
    options: [],
    photoIds: [],
    photoUrls: [],
    price: "0",
    searchKey: "",
    shopId,
    stock: null,
    thumbnailUrls: [],
    updatedAt: createdAt,
  };
}

function applyChanges(
  product: ProductResponse,
  changes: ProductChanges,
  localUris: Map<string, string>,
): ProductResponse {
  const { photoIds = product.photoIds } = changes;
  const listUrls = (urls: string[]) =>
    photoIds.map((id) => localUris.get(id) ?? urls[product.photoIds.indexOf(id)] ?? "");
  return {
    ...product,
    ...changes,
    combinationStocks: mergeCombinationStocks(product, changes),
    photoUrls: listUrls(product.photoUrls),
    searchKey: changes.name === undefined ? product.searchKey : buildSearchKey(changes.name),
    thumbnailUrls: listUrls(product.thumbnailUrls),
  };
}

/** Returns `products`, newest first, as they will be once `operations` have synced. */
export function applyOperations(
  products: ProductResponse[],
  operations: QueuedOperation[],
  { files, shopId }: ApplyOptions,
): ProductResponse[] {
  if (operations.length === 0) {
    return products;
  }
  const localFiles = operations.flatMap((operation) => Object.entries(operation.localFiles ?? {}));
  const localUris = new Map(localFiles.map(([id, file]) => [id, files.resolveUri(file)]));
  // Oldest first, so that a new product is inserted last.
  const productsById = new Map([...products].reverse().map((product) => [product.id, product]));

  for (const operation of operations) {
    const { entityId, isCreation } = operation;
    const changes = getProductChanges(operation);
    const product =
      changes && isCreation ? createBlankProduct(operation, shopId) : productsById.get(entityId);
    if (changes && product) {
      productsById.set(entityId, applyChanges(product, changes, localUris));
    }
    if (isProductDeletion(operation)) {
      productsById.delete(entityId);
    }
    for (const item of getSoldItems(operation)) {
      const soldProduct = productsById.get(item.productId);
      if (soldProduct && !operation.failure) {
        productsById.set(item.productId, reduceStock(soldProduct, item));
      }
    }
  }
  return [...productsById.values()].reverse();
}
