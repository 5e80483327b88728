import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button, FormTextField, Sheet } from "../design";
import { useShop, useUpdateShop } from "../state";
import { createExchangeRateSchema } from "./exchangeRateSchema";

interface ExchangeRateSheetProps {
  onClose: () => void;
}

export function ExchangeRateSheet({ onClose }: ExchangeRateSheetProps) {
  const { t } = useTranslation();
  const shop = useShop();
  const updateShop = useUpdateShop();
  const { control, handleSubmit } = useForm({
    defaultValues: { exchangeRate: shop.exchangeRate ?? "" },
    resolver: zodResolver(createExchangeRateSchema(t)),
  });

  function saveRate(exchangeRate: string | null) {
    updateShop.mutate({ exchangeRate }, { onSuccess: onClose });
  }

  const submitForm = handleSubmit(({ exchangeRate }) => saveRate(exchangeRate));

  return (
    <Sheet
      footer={
        <>
          <Button isLoading={updateShop.isPending} label={t("common.save")} onPress={submitForm} />
          {shop.exchangeRate !== null && (
            <Button
              disabled={updateShop.isPending}
              label={t("payments.rate.remove")}
              onPress={() => saveRate(null)}
              variant="secondary"
            />
          )}
        </>
      }
      isVisible
      onClose={onClose}
      title={t("payments.rate.title")}
    >
      <FormTextField
        autoFocus
        control={control}
        hint={t("payments.rate.hint")}
        inputMode="numeric"
        label={t("payments.rate.label")}
        name="exchangeRate"
        onSubmitEditing={submitForm}
        placeholder="4100"
      />
    </Sheet>
  );
}
