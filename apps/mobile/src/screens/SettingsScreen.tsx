import Bell from "lucide-react-native/icons/bell";
import Link from "lucide-react-native/icons/link";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import QrCode from "lucide-react-native/icons/qr-code";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";

import { useChannels } from "../channels";
import { Badge, ListPanel, Screen } from "../design";
import type { TabScreenProps } from "../navigation";
import { ProfileRow, SettingRow } from "../settings";
import { useQueuedOperations } from "../sync";

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">) {
  const { t } = useTranslation();
  const hasChannelError = useChannels().data?.some(({ status }) => status === "error");
  const unsyncedCount = useQueuedOperations().length;
  return (
    <Screen>
      <ListPanel>
        <ProfileRow onPress={() => navigation.navigate("Account")} />
      </ListPanel>
      <ListPanel>
        <SettingRow
          badge={hasChannelError && <Badge label={t("channels.statuses.error")} tone="danger" />}
          icon={Link}
          route="Channels"
          title={t("channels.title")}
        />
        <SettingRow icon={Bell} route="Alerts" title={t("settings.titles.Alerts")} />
        <SettingRow icon={Sparkles} route="AiSettings" title={t("settings.titles.AiSettings")} />
        <SettingRow icon={MessageSquareText} route="SavedReplies" title={t("savedReplies.title")} />
      </ListPanel>
      <ListPanel>
        <SettingRow icon={Truck} route="DeliveryZones" title={t("delivery.title")} />
        <SettingRow icon={QrCode} route="Payments" title={t("payments.title")} />
        <SettingRow
          badge={unsyncedCount > 0 && <Badge label={String(unsyncedCount)} tone="warning" />}
          icon={RefreshCw}
          route="Sync"
          title={t("sync.title")}
        />
      </ListPanel>
    </Screen>
  );
}
