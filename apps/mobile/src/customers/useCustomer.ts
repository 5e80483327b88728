import { useQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useApi } from "../state";

export function getCustomerQueryKey(customerId: string) {
  return ["customer", customerId];
}

export function useCustomer(customerId: string) {
  const api = useApi();
  const params = { path: { customer_id: customerId } };
  return useQuery({
    meta: { persist: true },
    queryFn: ({ signal }) => unwrapData(api.GET("/customers/{customer_id}", { params, signal })),
    queryKey: getCustomerQueryKey(customerId),
  });
}
