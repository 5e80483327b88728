import { useOnlineMutation } from "./useOnlineMutation";

/** `List` or `Screen` props. The spinner shows for a pull only, not for a background refetch. */
export function usePullToRefresh(refetch: (options: { throwOnError: true }) => Promise<unknown>) {
  const { isPending, mutate } = useOnlineMutation({
    mutationFn: () => refetch({ throwOnError: true }),
  });
  return { isRefreshing: isPending, onRefresh: () => mutate() };
}
