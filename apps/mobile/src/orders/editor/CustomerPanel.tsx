import Store from "lucide-react-native/icons/store";
import User from "lucide-react-native/icons/user";
import { useState } from "react";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ListPanel, ListRow, Sheet, spacing, SwitchRow } from "../../design";
import { CustomerPicker } from "./CustomerPicker";
import type { OrderCustomer, OrderFormValues } from "./orderSchema";

interface CustomerPanelProps {
  isNew: boolean;
}

export function CustomerPanel({ isNew }: CustomerPanelProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<OrderFormValues>();
  const { field: customerField } = useController({ control, name: "customer" });
  const { field: isPaidField } = useController({ control, name: "isPaid" });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const customer = customerField.value;

  function selectCustomer(selectedCustomer: OrderCustomer | null) {
    customerField.onChange(selectedCustomer);
    setIsPickerVisible(false);
  }

  return (
    <>
      <ListPanel>
        <ListRow
          hasChevron
          icon={customer ? User : Store}
          onPress={() => setIsPickerVisible(true)}
          subtitle={customer ? null : t("orders.editor.chooseCustomerHint")}
          title={customer?.name ?? t("orders.walkInCustomer")}
        />
        {isNew && !customer && (
          <SwitchRow
            description={isPaidField.value ? t("orders.editor.isPaidHint") : undefined}
            label={t("orders.editor.isPaid")}
            onValueChange={isPaidField.onChange}
            style={styles.switchRow}
            value={isPaidField.value}
          />
        )}
      </ListPanel>
      <Sheet
        isVisible={isPickerVisible}
        layout="list"
        onClose={() => setIsPickerVisible(false)}
        title={t("orders.editor.customer")}
      >
        <CustomerPicker onSelect={selectCustomer} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
