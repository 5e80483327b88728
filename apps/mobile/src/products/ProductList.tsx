import { FlashList, type FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { EmptyState, SearchField, Separator, spacing } from "../design";
import type { ProductResponse } from "../protocol";
import { filterByQuery } from "../text";
import { ProductRow } from "./ProductRow";

interface ProductListProps {
  onRefresh?: () => void;
  onSelect: (product: ProductResponse) => void;
  products: ProductResponse[];
  refreshing?: boolean;
}

/** A virtualised list of `products` under a search field. Searching needs no network. */
export function ProductList({ onRefresh, onSelect, products, refreshing }: ProductListProps) {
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
      <FlashList
        data={matches}
        ItemSeparatorComponent={Separator}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(product) => product.id}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            message={t("products.noMatchMessage")}
            title={t("products.noMatchTitle")}
          />
        }
        // A new product is inserted at the top, where the default would keep it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        onRefresh={onRefresh}
        ref={listRef}
        refreshing={refreshing}
        renderItem={({ item }) => <ProductRow onPress={onSelect} product={item} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
