import type { TFunction } from "i18next";

import type { LocalFile } from "../native";
import type { ProductCreate, ProductUpdate } from "../protocol";
import type { OperationInput, QueuedOperation } from "../sync";
import type { ProductChanges, ProductFields } from "./productChanges";
import type { SoldItem } from "./stock";

const WRITE_KIND = "product.write";
const DELETE_KIND = "product.delete";
const UPLOAD_KIND = "product.uploadPhoto";

interface ProductReference {
  id: string;
  name: string;
}

export type LocalFiles = Record<string, LocalFile>;

/** The metadata with which an order's operation reduces the stock shown before it has synced. */
export interface SaleMetadata {
  soldItems?: SoldItem[];
}

function getEditorRoute(productId: string) {
  return { name: "ProductEditor", params: { productId } } as const;
}

export function buildUploadOperation(
  t: TFunction,
  { id, name }: ProductReference,
  photoId: string,
  file: LocalFile,
): OperationInput {
  return {
    editorRoute: getEditorRoute(id),
    entityId: photoId,
    isCreation: true,
    kind: UPLOAD_KIND,
    localFiles: { [photoId]: file },
    request: { file },
    title: t("products.operations.uploadPhoto", { name }),
  };
}

export function buildCreateOperation(
  t: TFunction,
  id: string,
  fields: ProductFields,
  localFiles: LocalFiles,
): OperationInput {
  return {
    dependsOn: fields.photoIds,
    editorRoute: getEditorRoute(id),
    entityId: id,
    isCreation: true,
    kind: WRITE_KIND,
    localFiles,
    request: { body: { ...fields, id } satisfies ProductCreate, method: "POST", path: "/products" },
    title: t("products.operations.create", { name: fields.name }),
  };
}

export function buildUpdateOperation(
  t: TFunction,
  { id, name }: ProductReference,
  changes: ProductChanges,
  localFiles?: LocalFiles,
): OperationInput {
  return {
    // A stock count that synced after a later sale would undo that sale's reduction.
    blocksDependants: "stock" in changes || "combinationStocks" in changes,
    dependsOn: changes.photoIds,
    editorRoute: getEditorRoute(id),
    entityId: id,
    kind: WRITE_KIND,
    localFiles,
    request: { body: changes satisfies ProductUpdate, method: "PATCH", path: `/products/${id}` },
    title: t("products.operations.update", { name }),
  };
}

export function buildDeleteOperation(t: TFunction, { id, name }: ProductReference): OperationInput {
  return {
    entityId: id,
    kind: DELETE_KIND,
    request: { method: "DELETE", path: `/products/${id}` },
    title: t("products.operations.delete", { name }),
  };
}

/** Returns the body of an operation that creates or updates a product, and null for any other. */
export function getProductChanges({ kind, request }: QueuedOperation): ProductChanges | null {
  // The queue stores untyped JSON. Both builders of WRITE_KIND check the type of the body.
  return kind === WRITE_KIND && "body" in request ? (request.body as ProductChanges) : null;
}

export function isProductDeletion({ kind }: QueuedOperation): boolean {
  return kind === DELETE_KIND;
}

export function getSoldItems({ metadata }: QueuedOperation): SoldItem[] {
  return (metadata as SaleMetadata | undefined)?.soldItems ?? [];
}
