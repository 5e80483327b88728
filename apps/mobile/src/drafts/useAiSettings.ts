import { useQuery, useQueryClient } from "@tanstack/react-query";

import { unwrapData } from "../api";
import type { AiSettingsBody } from "../protocol";
import { useApi, useOnlineMutation } from "../state";

const AI_SETTINGS_QUERY_KEY = ["aiSettings"];

export function useAiSettings() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: ({ signal }) => unwrapData(api.GET("/ai-settings", { signal })),
    queryKey: AI_SETTINGS_QUERY_KEY,
  });
}

export function useSaveAiSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (body: AiSettingsBody) => unwrapData(api.PUT("/ai-settings", { body })),
    onSuccess: (settings) => queryClient.setQueryData(AI_SETTINGS_QUERY_KEY, settings),
  });
}
