import { useQuery } from "@tanstack/react-query";

import { useApi } from "../state";
import { CATALOGUE_QUERY_KEY } from "./catalogue";
import { syncCatalogue } from "./syncCatalogue";

export function useCatalogueQuery() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: (context) => syncCatalogue(api, context),
    queryKey: CATALOGUE_QUERY_KEY,
    // mergeChanges keeps unchanged products; comparing thousands by index would only copy them.
    structuralSharing: false,
  });
}
