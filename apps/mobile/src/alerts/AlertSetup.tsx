import BellRing from "lucide-react-native/icons/bell-ring";
import Bot from "lucide-react-native/icons/bot";
import CircleCheck from "lucide-react-native/icons/circle-check";
import UserRound from "lucide-react-native/icons/user-round";
import { useTranslation } from "react-i18next";

import { Banner, Button, EmptyState, Icon, ListPanel, ListRow, Screen } from "../design";
import { OfflineBanner } from "../state";
import { useStartPairing } from "./useAlertSettings";

interface AlertSetupProps {
  /** Null if the shop has no connected Telegram bot. */
  botUsername: string | null;
  onLinkBot: () => void;
}

export function AlertSetup({ botUsername, onLinkBot }: AlertSetupProps) {
  const { t } = useTranslation();
  const startPairing = useStartPairing();
  const footer = botUsername ? (
    <>
      {startPairing.isSuccess && <Banner isRounded message={t("alerts.waiting")} tone="accent" />}
      <Button
        isLoading={startPairing.isPending}
        label={t("alerts.pair")}
        onPress={() => startPairing.mutate()}
      />
    </>
  ) : (
    <Button label={t("alerts.linkBot")} onPress={onLinkBot} />
  );

  return (
    <Screen footer={footer} header={<OfflineBanner />}>
      <EmptyState icon={BellRing} message={t("alerts.introduction")} title={t("alerts.headline")} />
      <ListPanel>
        <ListRow
          leading={
            <Icon
              color={botUsername ? "success" : "textMuted"}
              icon={botUsername ? CircleCheck : Bot}
            />
          }
          numberOfLines={0}
          subtitle={botUsername ? `@${botUsername}` : t("alerts.botStepHint")}
          title={t("channels.linkBot")}
        />
        <ListRow
          leading={<Icon color="textMuted" icon={UserRound} />}
          numberOfLines={0}
          subtitle={t("alerts.pairStepHint")}
          title={t("alerts.pairStep")}
        />
      </ListPanel>
    </Screen>
  );
}
