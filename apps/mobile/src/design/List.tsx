import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { StyleSheet } from "react-native";

import { Separator } from "./layout";

interface ListProps<Item> extends Omit<FlashListProps<Item>, "refreshing"> {
  isRefreshing?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list of separated rows. */
export function List<Item extends { id: string }>({ isRefreshing, ...listProps }: ListProps<Item>) {
  return (
    <FlashList
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Separator}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      // Anchoring would hide a new first row, and follow a visible row that moves to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
