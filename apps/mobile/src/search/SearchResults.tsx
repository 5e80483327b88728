import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";

import { EmptyState, List } from "../design";
import { getPaginationProps, QueryFallback } from "../state";
import { type SearchResultActions, SearchResultRow } from "./SearchResultRow";
import { useSearchResults } from "./useSearchResults";

interface SearchResultsProps extends SearchResultActions {
  text: string;
}

export function SearchResults({ text, ...actions }: SearchResultsProps) {
  const { t } = useTranslation();
  const results = useSearchResults(text);
  if (results.isPaused) {
    return <EmptyState icon={WifiOff} message={t("search.offline")} title={t("common.offline")} />;
  }
  if (results.data?.length === 0 && !results.isPlaceholderData) {
    return (
      <EmptyState
        icon={SearchX}
        message={t("search.noResultsHint")}
        title={t("search.noResults")}
      />
    );
  }
  if (!results.data?.length) {
    return <QueryFallback query={results} />;
  }
  return (
    <List
      {...getPaginationProps(results)}
      data={results.data}
      renderItem={({ item }) => <SearchResultRow {...actions} result={item} />}
    />
  );
}
