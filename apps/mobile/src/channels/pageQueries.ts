import { useQuery } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useApi, useOnlineMutation } from "../state";
import { useReportLinkedChannel } from "./useReportLinkedChannel";

export function useManagedPages(linkToken: string) {
  const api = useApi();
  return useQuery({
    gcTime: 0,
    queryFn: ({ signal }) =>
      unwrapData(api.POST("/channels/messenger/pages", { body: { linkToken }, signal })),
    queryKey: ["managedPages", linkToken],
    select: (page) => page.items,
  });
}

export function useLinkPage(linkToken: string) {
  const api = useApi();
  return useOnlineMutation({
    mutationFn: (pageId: string) =>
      unwrapData(api.POST("/channels/messenger", { body: { linkToken, pageId } })),
    onSuccess: useReportLinkedChannel(),
  });
}
