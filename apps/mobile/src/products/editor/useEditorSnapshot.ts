import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { useServices } from "../../native";
import type { ProductResponse } from "../../protocol";
import { useShop } from "../../state";
import { listBlockedOperations, type QueuedOperation, useQueuedOperations } from "../../sync";
import { applyOperations } from "../applyOperations";
import { EMPTY_CATALOGUE } from "../catalogue";
import { useCatalogueQuery } from "../useCatalogueQuery";
import {
  buildFormValues,
  clearStock,
  EMPTY_FORM_VALUES,
  type ProductFormValues,
} from "./formValues";

export interface EditorSnapshot {
  /** The product's rejected operations and their dependants, which saving replaces. */
  blockedOperations: QueuedOperation[];
  initialValues: ProductFormValues;
  isDuplicate: boolean;
  /** The product without `blockedOperations`. Undefined if saving creates it. */
  original?: ProductResponse;
  productId: string;
}

interface EditorParams {
  duplicateFromId?: string;
  productId?: string;
}

function listProductOperations(
  operations: QueuedOperation[],
  productId: string,
): QueuedOperation[] {
  const photoIds = operations
    .filter(({ entityId }) => entityId === productId)
    .flatMap(({ dependsOn = [] }) => dependsOn);
  return operations.filter(({ entityId }) => entityId === productId || photoIds.includes(entityId));
}

/**
 * The state at the moment the editor opened, or undefined while the product is unknown. Edits are
 * compared with it, because stock that a later sale reduces is not a change that the seller made.
 */
export function useEditorSnapshot({ duplicateFromId, productId }: EditorParams = {}):
  EditorSnapshot | undefined {
  const { files } = useServices();
  const { currency, id: shopId } = useShop();
  const catalogue = useCatalogueQuery().data ?? EMPTY_CATALOGUE;
  const operations = useQueuedOperations();
  const sourceId = productId ?? duplicateFromId;

  function findSource(appliedOperations: QueuedOperation[]): ProductResponse | undefined {
    const products = applyOperations(catalogue, appliedOperations, { files, shopId });
    return products.find((product) => product.id === sourceId);
  }

  function createSnapshot(): EditorSnapshot | undefined {
    const newProduct = { blockedOperations: [], isDuplicate: false, productId: createUuid() };
    if (sourceId === undefined) {
      return { ...newProduct, initialValues: EMPTY_FORM_VALUES };
    }
    const allBlockedOperations = listBlockedOperations(operations);
    const sendableOperations = operations.filter(
      (operation) => !allBlockedOperations.includes(operation),
    );
    const blockedOperations = listProductOperations(allBlockedOperations, sourceId);
    // A blocked sale is left out: it reduces the stock after the correction has set it.
    const source = findSource([...sendableOperations, ...blockedOperations]);
    if (source === undefined) {
      return undefined;
    }
    const values = buildFormValues(source, currency);
    const photos = values.photos.filter(
      ({ id }) => !blockedOperations.some(({ entityId }) => entityId === id),
    );
    if (productId === undefined) {
      return { ...newProduct, initialValues: clearStock({ ...values, photos }), isDuplicate: true };
    }
    return {
      blockedOperations,
      initialValues: { ...values, photos },
      isDuplicate: false,
      original: findSource(sendableOperations),
      productId,
    };
  }

  const [storedSnapshot, setStoredSnapshot] = useState(createSnapshot);
  const snapshot = storedSnapshot ?? createSnapshot();
  if (snapshot !== storedSnapshot) {
    setStoredSnapshot(snapshot);
  }
  return snapshot;
}
