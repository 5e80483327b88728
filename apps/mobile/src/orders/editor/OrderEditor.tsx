import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { type FieldErrors, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, Screen, showToast } from "../../design";
import type { ConversationResponse } from "../../protocol";
import { useDiscardGuard, useShop } from "../../state";
import type { Order } from "../order";
import { CustomerPanel } from "./CustomerPanel";
import { DeliveryPanel } from "./DeliveryPanel";
import { buildFormValues, createBlankOrder } from "./formValues";
import { LinesPanel } from "./LinesPanel";
import { LiveTotal } from "./LiveTotal";
import { createOrderSchema, type OrderFormValues } from "./orderSchema";
import { PaymentPanel } from "./PaymentPanel";
import { usePrefill } from "./usePrefill";
import { useSaveOrder } from "./useSaveOrder";

interface OrderEditorProps {
  /** The chat that a new order comes from. */
  conversation?: ConversationResponse;
  onSaved: (order: Order) => void;
  /** Omitted for a new order. */
  order?: Order;
}

export function OrderEditor({ conversation, onSaved, order }: OrderEditorProps) {
  const { t } = useTranslation();
  const shop = useShop();
  const isNew = order === undefined;
  // Kept from the first render, so that a refetch cannot make another phone's edit look like ours.
  const [initialOrder] = useState(() => order ?? createBlankOrder(shop, conversation));
  const form = useForm({
    defaultValues: buildFormValues(initialOrder, shop.currency),
    resolver: zodResolver(createOrderSchema(t, shop.currency)),
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);
  const { isSaving, saveOrder } = useSaveOrder(initialOrder, isNew, (savedOrder) => {
    disableDiscardGuard();
    onSaved(savedOrder);
  });
  usePrefill(form, isNew);

  // The field with the error can be outside the visible part of the form.
  function reportErrors({ lines }: FieldErrors<OrderFormValues>) {
    const message = lines?.message ?? lines?.root?.message ?? t("common.checkFields");
    showToast(message, "danger");
  }

  const footer = (
    <>
      <LiveTotal exchangeRate={initialOrder.exchangeRate} />
      <Button
        isLoading={isSaving}
        label={t("common.save")}
        onPress={form.handleSubmit(saveOrder, reportErrors)}
      />
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen footer={footer}>
        <CustomerPanel isNew={isNew} />
        <LinesPanel />
        <DeliveryPanel />
        <PaymentPanel />
      </Screen>
    </FormProvider>
  );
}
