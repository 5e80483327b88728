import Store from "lucide-react-native/icons/store";
import Users from "lucide-react-native/icons/users";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { formatPhone } from "../../delivery";
import {
  Avatar,
  EmptyState,
  List,
  ListRow,
  SearchField,
  Separator,
  spacing,
  Thumbnail,
} from "../../design";
import { getPaginationProps, QueryFallback } from "../../state";
import type { OrderCustomer } from "./orderSchema";
import { useCustomerSearch } from "./useCustomerSearch";

const AVATAR_SIZE = 40;
const MAX_SEARCH_LENGTH = 100;

interface CustomerPickerProps {
  /** Receives null for a walk-in. */
  onSelect: (customer: OrderCustomer | null) => void;
}

export function CustomerPicker({ onSelect }: CustomerPickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState("");
  const { customers, isTyping, query } = useCustomerSearch(search.trim());
  const emptyState = (
    <EmptyState
      icon={Users}
      message={t("customers.emptyMessage")}
      title={t("customers.emptyTitle")}
    />
  );
  return (
    <>
      <SearchField
        containerStyle={styles.search}
        label={t("customers.search")}
        maxLength={MAX_SEARCH_LENGTH}
        onChangeText={setSearch}
        value={search}
      />
      <ListRow
        leading={<Thumbnail icon={Store} size={AVATAR_SIZE} />}
        onPress={() => onSelect(null)}
        title={t("orders.walkInCustomer")}
      />
      <Separator />
      <List
        {...getPaginationProps(query)}
        data={customers}
        ListEmptyComponent={query.data && !isTyping ? emptyState : <QueryFallback query={query} />}
        renderItem={({ item: { avatarUrl, conversationId, id, name, phone } }) => (
          <ListRow
            leading={<Avatar name={name} size={AVATAR_SIZE} uri={avatarUrl} />}
            numberOfLines={1}
            onPress={() => onSelect({ conversationId, id, name })}
            subtitle={phone && formatPhone(phone)}
            title={name}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
