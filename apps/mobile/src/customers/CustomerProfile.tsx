import Pencil from "lucide-react-native/icons/pencil";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AddressRow, formatPhone, PhoneRow } from "../delivery";
import { Column, EmptyState, List, ListPanel, ListRow, spacing, Text } from "../design";
import { type Order, PastOrderRow, useCustomerOrders, useRecipient } from "../orders";
import type { CustomerSummary } from "../protocol";
import { getPaginationProps, QueryFallback } from "../state";
import { useCustomer } from "./useCustomer";
import type { CustomerDetails } from "./useCustomerForm";

interface CustomerProfileProps {
  customer: CustomerSummary;
  onEdit: (details: CustomerDetails) => void;
  onOpenOrder: (order: Order) => void;
}

export function CustomerProfile({ customer, onEdit, onOpenOrder }: CustomerProfileProps) {
  const { t } = useTranslation();
  const { data: savedDetails } = useCustomer(customer.id);
  const recipient = useRecipient(customer.id);
  const { orders, query } = useCustomerOrders(customer.id);
  const phone = savedDetails?.phone ?? recipient.phone;
  const address = savedDetails?.address ?? recipient.address;

  const header = (
    <Column gap="lg" style={styles.header}>
      <ListPanel>
        {phone !== "" && <PhoneRow phone={phone} />}
        {address !== "" && <AddressRow address={address} />}
        <ListRow
          color="accent"
          icon={Pencil}
          onPress={() => onEdit({ address, name: customer.name, phone: formatPhone(phone) })}
          title={t("customers.editDetails")}
        />
      </ListPanel>
      <Text color="textMuted" role="heading" variant="label">
        {t("customers.orders")}
      </Text>
    </Column>
  );
  const emptyState = (
    <EmptyState
      icon={ReceiptText}
      message={t("customers.noOrdersMessage")}
      title={t("customers.noOrdersTitle")}
    />
  );
  return (
    <List
      {...getPaginationProps(query)}
      data={orders}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListHeaderComponent={header}
      renderItem={({ item }) => <PastOrderRow onPress={onOpenOrder} order={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
