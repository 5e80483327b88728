import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState, List, SearchField, spacing } from "../design";
import type { ProductResponse } from "../protocol";
import { filterByQuery } from "../text";
import { ProductRow } from "./ProductRow";

interface ProductListProps {
  isRefreshing?: boolean;
  onRefresh?: () => void;
  onSelect: (product: ProductResponse) => void;
  products: ProductResponse[];
}

/** A virtualised list of `products` under a search field. Searching needs no network. */
export function ProductList({ isRefreshing, onRefresh, onSelect, products }: ProductListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ProductResponse>>(null);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterByQuery(products, deferredQuery, ({ searchKey }) => searchKey),
    [deferredQuery, products],
  );

  function changeQuery(text: string) {
    setQuery(text);
    listRef.current?.scrollToTop();
  }

  return (
    <>
      <SearchField
        containerStyle={styles.search}
        label={t("products.search")}
        onChangeText={changeQuery}
        value={query}
      />
      <List
        data={matches}
        isRefreshing={isRefreshing}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message={t("products.noMatchMessage")}
            title={t("products.noMatchTitle")}
          />
        }
        onRefresh={onRefresh}
        ref={listRef}
        renderItem={({ item }) => <ProductRow onPress={onSelect} product={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
