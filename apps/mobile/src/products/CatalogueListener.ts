import { useQueryClient } from "@tanstack/react-query";

import type { OrderWriteResponse, ProductResponse } from "../protocol";
import { useCatchUp } from "../state";
import { useSyncedListener } from "../sync";
import {
  type Catalogue,
  CATALOGUE_QUERY_KEY,
  type CatalogueChanges,
  EMPTY_CATALOGUE,
  mergeChanges,
} from "./catalogue";
import { getProductChanges, getSoldItems, isProductDeletion } from "./productOperations";
import { useCatalogueQuery } from "./useCatalogueQuery";

/** Keeps the phone's copy of the catalogue current, whichever screen shows. */
export function CatalogueListener() {
  const queryClient = useQueryClient();
  const { refetch } = useCatalogueQuery();

  function cacheChanges(operationId: string, changes: CatalogueChanges) {
    queryClient.setQueryData<Catalogue>(CATALOGUE_QUERY_KEY, (catalogue = EMPTY_CATALOGUE) => ({
      ...mergeChanges(catalogue, changes),
      lastOperationId: operationId,
    }));
  }

  useCatchUp(() => refetch({ throwOnError: true }));

  // The route of an operation determines the type of its response.
  useSyncedListener((operation, response) => {
    if (getProductChanges(operation)) {
      cacheChanges(operation.id, { items: [response as ProductResponse] });
    } else if (isProductDeletion(operation)) {
      cacheChanges(operation.id, { deletedIds: [operation.entityId] });
      // Replaces a request in flight, whose response could still contain the product.
      void refetch();
    } else if (getSoldItems(operation).length > 0) {
      cacheChanges(operation.id, { items: (response as OrderWriteResponse).changedProducts });
    }
  });

  return null;
}
