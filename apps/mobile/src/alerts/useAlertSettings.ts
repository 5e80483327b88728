import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { unwrapData } from "../api";
import { useServices } from "../native";
import { useApi, useOnlineMutation } from "../state";

const ALERT_SETTINGS_QUERY_KEY = ["alertSettings"];
// Pairing finishes in Telegram, and no event reports it.
const POLL_INTERVAL_MS = 3_000;

export function useAlertSettings() {
  const api = useApi();
  return useQuery({
    enabled: useIsFocused(),
    meta: { persist: true },
    queryFn: ({ signal }) => unwrapData(api.GET("/alerts", { signal })),
    queryKey: ALERT_SETTINGS_QUERY_KEY,
    refetchInterval: ({ state }) => state.data?.status !== "paired" && POLL_INTERVAL_MS,
    staleTime: 0,
  });
}

/** Creates a single-use link and opens it in Telegram. */
export function useStartPairing() {
  const api = useApi();
  const { links } = useServices();
  return useOnlineMutation({
    async mutationFn() {
      const { pairingUrl } = await unwrapData(api.POST("/alerts/pairing"));
      await links.openUrl(pairingUrl);
    },
  });
}

export function useUnpairAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: () => api.DELETE("/alerts/pairing"),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ALERT_SETTINGS_QUERY_KEY }),
  });
}
