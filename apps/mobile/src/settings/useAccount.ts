import { useQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useApi } from "../state";

export function useAccount() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: ({ signal }) => unwrapData(api.GET("/account", { signal })),
    queryKey: ["account"],
  });
}
