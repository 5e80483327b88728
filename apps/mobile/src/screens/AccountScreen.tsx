import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUnsentMessageCount } from "../chat";
import { Button, FormTextField, ListPanel, ListRow, Panel, Row, Screen, Text } from "../design";
import type { ScreenProps } from "../navigation";
import {
  createShopNameSchema,
  DeleteDataSheet,
  LanguageControl,
  ProfileRow,
  SignOutRow,
} from "../settings";
import { useDiscardGuard, useShop, useUpdateShop } from "../state";
import { useQueuedOperations } from "../sync";

export function AccountScreen({ navigation }: ScreenProps<"Account">) {
  const { t } = useTranslation();
  const shop = useShop();
  const updateShop = useUpdateShop();
  const unsyncedCount = useQueuedOperations().length + useUnsentMessageCount();
  const [isDeleteSheetVisible, setIsDeleteSheetVisible] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { language: shop.language, name: shop.name },
    resolver: zodResolver(
      z.object({ language: z.enum(["en", "km"]), name: createShopNameSchema(t) }),
    ),
  });
  const { field: language } = useController({ control, name: "language" });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) =>
    updateShop.mutate(values, {
      onSuccess() {
        disableDiscardGuard();
        navigation.goBack();
      },
    }),
  );

  return (
    <Screen
      footer={
        <Button
          disabled={!formState.isDirty}
          isLoading={updateShop.isPending}
          label={t("common.save")}
          onPress={submitForm}
        />
      }
    >
      <ListPanel>
        <ProfileRow />
      </ListPanel>
      <Panel>
        <FormTextField control={control} label={t("account.shopName")} name="name" />
        <LanguageControl onChange={language.onChange} value={language.value} />
        <Row justify="space-between">
          <Text variant="label">{t("account.currency")}</Text>
          <Text color="textMuted" variant="secondary">
            {t(`account.currencies.${shop.currency}`)}
          </Text>
        </Row>
      </Panel>
      <ListPanel>
        <SignOutRow unsyncedCount={unsyncedCount} />
        <ListRow
          color="danger"
          icon={Trash}
          onPress={() => setIsDeleteSheetVisible(true)}
          subtitle={t("account.deleteHint")}
          title={t("account.deleteData")}
        />
      </ListPanel>
      {isDeleteSheetVisible && <DeleteDataSheet onClose={() => setIsDeleteSheetVisible(false)} />}
    </Screen>
  );
}
