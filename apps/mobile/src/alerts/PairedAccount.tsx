import { useTranslation } from "react-i18next";

import { Avatar, Badge, Banner, Button, ListPanel, ListRow, Screen, Text } from "../design";
import type { AlertSettingsResponse } from "../protocol";
import { OfflineBanner, useConfirm } from "../state";
import { useStartPairing, useUnpairAccount } from "./useAlertSettings";

interface PairedAccountProps extends AlertSettingsResponse {
  accountName: string;
  onOpenChannels: () => void;
}

export function PairedAccount({
  accountName,
  botUsername,
  onOpenChannels,
  status,
}: PairedAccountProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const startPairing = useStartPairing();
  const unpairAccount = useUnpairAccount();
  const isPaired = status === "paired";

  async function confirmUnpairing() {
    const isConfirmed = await confirmAction({
      confirmLabel: t("alerts.unpair"),
      message: t("alerts.unpairMessage"),
      title: t("alerts.unpairTitle", { name: accountName }),
    });
    if (isConfirmed) {
      unpairAccount.mutate();
    }
  }

  return (
    <Screen header={<OfflineBanner />}>
      <ListPanel>
        <ListRow
          leading={<Avatar name={accountName} />}
          subtitle={t("alerts.sender", { username: botUsername })}
          title={accountName}
          trailing={
            <Badge
              label={t(isPaired ? "alerts.on" : "alerts.stopped")}
              tone={isPaired ? "success" : "danger"}
            />
          }
        />
      </ListPanel>
      {status === "bot_blocked" && (
        <>
          <Banner isRounded message={t("alerts.botBlocked")} tone="danger" />
          <Button
            isLoading={startPairing.isPending}
            label={t("alerts.pair")}
            onPress={() => startPairing.mutate()}
          />
        </>
      )}
      {status === "bot_error" && (
        <>
          <Banner isRounded message={t("alerts.botError")} tone="danger" />
          <Button label={t("alerts.openChannels")} onPress={onOpenChannels} />
        </>
      )}
      {isPaired && (
        <Text color="textMuted" variant="secondary">
          {t("alerts.introduction")} {t("alerts.batching")}
        </Text>
      )}
      <Button
        isLoading={unpairAccount.isPending}
        label={t("alerts.unpair")}
        onPress={confirmUnpairing}
        variant="danger"
      />
    </Screen>
  );
}
