import { useMemo } from "react";

import { useServices } from "../native";
import { useShop } from "../state";
import { useQueuedOperations } from "../sync";
import { applyOperations } from "./applyOperations";
import { EMPTY_CATALOGUE } from "./catalogue";
import { useCatalogueQuery } from "./useCatalogueQuery";

/** Every product, inactive ones included, newest first, with queued edits and sales applied. */
export function useCatalogue() {
  const { files } = useServices();
  const { id: shopId } = useShop();
  const query = useCatalogueQuery();
  const operations = useQueuedOperations();
  const catalogue = query.data ?? EMPTY_CATALOGUE;
  const products = useMemo(
    () => applyOperations(catalogue, operations, { files, shopId }),
    [catalogue, files, operations, shopId],
  );
  return { isLoaded: catalogue.syncCursor !== null, products, query };
}
