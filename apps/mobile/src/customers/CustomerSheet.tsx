import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContactFields } from "../delivery";
import { Button, FormTextField, Sheet } from "../design";
import type { Order } from "../orders";
import type { ConversationResponse } from "../protocol";
import { useGuardedClose } from "../state";
import { CustomerProfile } from "./CustomerProfile";
import { type CustomerDetails, useCustomerForm } from "./useCustomerForm";

interface CustomerSheetProps {
  conversation: ConversationResponse;
  isVisible: boolean;
  onClose: () => void;
}

export function CustomerSheet({ conversation, isVisible, onClose }: CustomerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const { customer } = conversation;
  const { form, isSaving, submitForm } = useCustomerForm(customer.id, () => setIsEditing(false));
  const cancelEditing = useGuardedClose(form.formState.isDirty, () => setIsEditing(false));

  function startEditing(details: CustomerDetails) {
    form.reset(details);
    setIsEditing(true);
  }

  function openOrder({ id }: Order) {
    onClose();
    navigation.navigate("OrderDetail", { orderId: id });
  }

  if (!isEditing) {
    return (
      <Sheet isVisible={isVisible} layout="list" onClose={onClose} title={customer.name}>
        <CustomerProfile customer={customer} onEdit={startEditing} onOpenOrder={openOrder} />
      </Sheet>
    );
  }
  return (
    <Sheet
      footer={<Button isLoading={isSaving} label={t("common.save")} onPress={submitForm} />}
      isVisible={isVisible}
      onClose={cancelEditing}
      title={t("customers.editDetails")}
    >
      <FormProvider {...form}>
        <FormTextField control={form.control} label={t("customers.name")} name="name" />
        <ContactFields />
      </FormProvider>
    </Sheet>
  );
}
