import { useTranslation } from "react-i18next";

import { Banner, Button, Column, Panel, Row, Sheet, Text } from "../design";
import { type KhqrPreview, useKhqrCodes, useSaveKhqrCode } from "./khqrCodes";

interface PayeeSheetProps {
  onClose: () => void;
  preview: KhqrPreview;
}

export function PayeeSheet({ onClose, preview: { mediaId, payee } }: PayeeSheetProps) {
  const { t } = useTranslation();
  const saveCode = useSaveKhqrCode();
  const replacedCode = useKhqrCodes().data?.find((code) => code.currency === payee.currency);
  return (
    <Sheet
      footer={
        <Button
          isLoading={saveCode.isPending}
          label={t("payments.payee.confirm")}
          onPress={() => saveCode.mutate(mediaId, { onSuccess: onClose })}
        />
      }
      isVisible
      onClose={onClose}
      title={t("payments.payee.title")}
    >
      <Text color="textMuted" variant="secondary">
        {t("payments.payee.message")}
      </Text>
      <Panel>
        <PayeeDetail label={t("payments.payee.name")} value={payee.payeeName} />
        {!!payee.bankName && (
          <PayeeDetail label={t("payments.payee.bank")} value={payee.bankName} />
        )}
        <PayeeDetail label={t("payments.payee.account")} value={payee.accountNumber} />
        <PayeeDetail
          label={t("account.currency")}
          value={t(`account.currencies.${payee.currency}`)}
        />
      </Panel>
      {payee.isMerchant && <Banner isRounded message={t("payments.codes.merchantNotice")} />}
      {replacedCode && (
        <Banner
          isRounded
          message={t("payments.payee.replacementNotice", {
            accountNumber: replacedCode.accountNumber,
          })}
          tone="warning"
        />
      )}
    </Sheet>
  );
}

interface PayeeDetailProps {
  label: string;
  value: string;
}

function PayeeDetail({ label, value }: PayeeDetailProps) {
  return (
    <Row align="flex-start" gap="lg">
      <Text color="textMuted" variant="secondary">
        {label}
      </Text>
      <Column flex={1}>
        <Text align="right" variant="label">
          {value}
        </Text>
      </Column>
    </Row>
  );
}
