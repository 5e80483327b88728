import type { FileStore } from "../native";
import type { ProductResponse } from "../protocol";
import type { QueuedOperation } from "../sync";
import { buildSearchKey } from "../text";
import type { Catalogue } from "./catalogue";
import { mergeCombinationStocks } from "./combinationStocks";
import type { ProductChanges } from "./productChanges";
import { getProductChanges, getSoldItems, isProductDeletion } from "./productOperations";
import { reduceStock } from "./stock";

type PhotoUrlsById = Map<string, { thumbnailUrl?: string; url?: string }>;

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

/** Includes every product's photos, because a duplicate shares those of its original. */
function indexPhotoUrls(
  products: ProductResponse[],
  operations: QueuedOperation[],
  files: ApplyOptions["files"],
): PhotoUrlsById {
  const urlsById: PhotoUrlsById = new Map();
  for (const { photoIds, photoUrls, thumbnailUrls } of products) {
    photoIds.forEach((id, index) =>
      urlsById.set(id, { thumbnailUrl: thumbnailUrls[index], url: photoUrls[index] }),
    );
  }
  for (const [id, file] of operations.flatMap(({ localFiles = {} }) =>
    Object.entries(localFiles),
  )) {
    const url = files.resolveUri(file);
    urlsById.set(id, { thumbnailUrl: url, url });
  }
  return urlsById;
}

function applyChanges(
  product: ProductResponse,
  changes: ProductChanges,
  urlsById: PhotoUrlsById,
): ProductResponse {
  const { photoIds = product.photoIds } = changes;
  return {
    ...product,
    ...changes,
    combinationStocks: mergeCombinationStocks(product, changes),
    photoUrls: photoIds.map((id) => urlsById.get(id)?.url ?? ""),
    searchKey: changes.name === undefined ? product.searchKey : buildSearchKey(changes.name),
    thumbnailUrls: photoIds.map((id) => urlsById.get(id)?.thumbnailUrl ?? ""),
  };
}

/** Returns the products, newest first, as they will be once `queuedOperations` have synced. */
export function applyOperations(
  { lastOperationId, products }: Catalogue,
  queuedOperations: QueuedOperation[],
  { files, shopId }: ApplyOptions,
): ProductResponse[] {
  const operations = queuedOperations.filter(({ id }) => id !== lastOperationId);
  if (operations.length === 0) {
    return products;
  }
  const urlsById = indexPhotoUrls(products, operations, files);
  // Oldest first, so that a new product is inserted last.
  const productsById = new Map([...products].reverse().map((product) => [product.id, product]));

  for (const operation of operations) {
    const { entityId, isCreation } = operation;
    const changes = getProductChanges(operation);
    const product =
      changes && isCreation ? createBlankProduct(operation, shopId) : productsById.get(entityId);
    if (changes && product) {
      productsById.set(entityId, applyChanges(product, changes, urlsById));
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
