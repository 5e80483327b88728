import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner, Button, Sheet, TextField } from "../design";
import { useErrorMessage } from "../i18n";
import { useOnlineMutation, useSession, useShop } from "../state";

interface DeleteDataSheetProps {
  onClose: () => void;
}

export function DeleteDataSheet({ onClose }: DeleteDataSheetProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { api, signOut } = useSession();
  const shop = useShop();
  const [typedName, setTypedName] = useState("");
  const deletion = useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (shopName: string) => api.POST("/account/deletion", { body: { shopName } }),
  });

  function deleteAccount() {
    // If the response is lost, the next request's `account_deleted` error clears the phone.
    deletion.mutate(typedName, { onSuccess: () => signOut("deleted") });
  }

  return (
    <Sheet
      footer={
        <Button
          disabled={typedName.trim() === ""}
          isLoading={deletion.isPending}
          label={t("account.deleteConfirm")}
          onPress={deleteAccount}
          variant="danger"
        />
      }
      isVisible
      onClose={onClose}
      title={t("account.deleteData")}
    >
      <Banner isRounded message={t("account.deleteWarning")} tone="danger" />
      <TextField
        autoCorrect={false}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        label={t("account.deletePrompt", { name: shop.name })}
        onChangeText={setTypedName}
        value={typedName}
      />
    </Sheet>
  );
}
