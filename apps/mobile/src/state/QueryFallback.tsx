import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { EmptyState, ErrorState, LoadingState, Screen } from "../design";
import { useErrorMessage } from "../i18n";
import { useIsOnline } from "./useDeviceState";

interface QueryFallbackProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
}

/** The offline, error or loading state of a query that has no data. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        message={t("common.notSavedOffline")}
        title={t("common.offline")}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refetch} />;
  }
  return <LoadingState />;
}

export function QueryFallbackScreen({ query }: QueryFallbackProps) {
  return (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
