import { zodResolver } from "@hookform/resolvers/zod";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { Button, Column, FormTextField, Screen, SegmentedControl, Text } from "../design";
import { CURRENCIES } from "../money";
import { createShopNameSchema, LanguageControl } from "../settings";
import { ErrorBanner, useSession } from "../state";
import { Introduction } from "./Introduction";
import { useCreateShop } from "./mutations";

export function ShopSetupForm() {
  const { t } = useTranslation();
  const { language, setLanguage, signOut } = useSession();
  const createShop = useCreateShop();
  const { control, handleSubmit } = useForm({
    defaultValues: { currency: "USD" as const, name: "" },
    resolver: zodResolver(
      z.object({ currency: z.enum(CURRENCIES), name: createShopNameSchema(t) }),
    ),
  });
  const { field: currency } = useController({ control, name: "currency" });
  const submitForm = handleSubmit((values) => createShop.mutate({ ...values, language }));

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={createShop.error} />
          <Button
            isLoading={createShop.isPending}
            label={t("common.continue")}
            onPress={submitForm}
          />
        </>
      }
    >
      <Column align="flex-end">
        <Button isCompact label={t("account.signOut")} onPress={() => signOut()} variant="ghost" />
      </Column>
      <Introduction message={t("auth.setupMessage")} title={t("auth.setupTitle")} />
      <FormTextField
        autoCapitalize="words"
        control={control}
        label={t("account.shopName")}
        name="name"
        returnKeyType="done"
      />
      <Column gap="xs">
        <SegmentedControl
          label={t("account.currency")}
          onChange={currency.onChange}
          options={CURRENCIES.map((value) => ({ label: t(`account.currencies.${value}`), value }))}
          value={currency.value}
        />
        <Text color="textMuted" variant="caption">
          {t("auth.currencyHint")}
        </Text>
      </Column>
      <LanguageControl onChange={setLanguage} value={language} />
    </Screen>
  );
}
