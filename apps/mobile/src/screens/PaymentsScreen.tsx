import ImagePlus from "lucide-react-native/icons/image-plus";
import { useTranslation } from "react-i18next";

import { Button, Column, ListPanel, Screen, Text } from "../design";
import { ExchangeRateRow, KhqrCodeList, PayeeSheet, usePreviewKhqrCode } from "../payments";
import { ErrorBanner, OfflineBanner } from "../state";

export function PaymentsScreen() {
  const { t } = useTranslation();
  const previewCode = usePreviewKhqrCode();
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={previewCode.error} />
          <Button
            icon={ImagePlus}
            isLoading={previewCode.isPending}
            label={t("payments.codes.add")}
            onPress={() => previewCode.mutate()}
          />
        </>
      }
      header={<OfflineBanner />}
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t("payments.rate.title")}
        </Text>
        <ListPanel>
          <ExchangeRateRow />
        </ListPanel>
      </Column>
      <Column gap="sm">
        <Column>
          <Text role="heading" variant="title">
            {t("payments.codes.title")}
          </Text>
          <Text color="textMuted" variant="secondary">
            {t("payments.codes.introduction")}
          </Text>
        </Column>
        <KhqrCodeList />
        <Text color="textMuted" variant="caption">
          {t("payments.codes.paymentNotice")}
        </Text>
      </Column>
      {previewCode.data && <PayeeSheet onClose={previewCode.reset} preview={previewCode.data} />}
    </Screen>
  );
}
