import QrCode from "lucide-react-native/icons/qr-code";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { Icon, IconButton, ListRow, Text } from "../design";
import type { Currency } from "../money";
import type { KhqrCodeResponse } from "../protocol";
import { useConfirm } from "../state";
import { useDeleteKhqrCode } from "./khqrCodes";

interface KhqrCodeRowProps {
  code: KhqrCodeResponse | undefined;
  currency: Currency;
}

export function KhqrCodeRow({ code, currency }: KhqrCodeRowProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const deleteCode = useDeleteKhqrCode();
  const title = t(`payments.codes.accounts.${currency}`);

  async function confirmRemoval(codeId: string) {
    const isConfirmed = await confirmAction({
      confirmLabel: t("common.remove"),
      message: t("payments.codes.removeMessage"),
      title: t("payments.codes.removeTitle"),
    });
    if (isConfirmed) {
      deleteCode.mutate(codeId);
    }
  }

  if (code === undefined) {
    return <ListRow icon={QrCode} subtitle={t("payments.codes.notAdded")} title={title} />;
  }
  return (
    <ListRow
      leading={<Icon color="success" icon={QrCode} size={22} />}
      title={title}
      trailing={
        <IconButton
          color="textMuted"
          icon={Trash}
          isLoading={deleteCode.isPending}
          label={t("payments.codes.remove", { account: title })}
          onPress={() => confirmRemoval(code.id)}
        />
      }
    >
      <Text variant="secondary">{code.payeeName}</Text>
      <Text color="textMuted" variant="caption">
        {[code.bankName, code.accountNumber].filter(Boolean).join(" · ")}
      </Text>
      {code.isMerchant && (
        <Text color="textMuted" variant="caption">
          {t("payments.codes.merchantNotice")}
        </Text>
      )}
    </ListRow>
  );
}
