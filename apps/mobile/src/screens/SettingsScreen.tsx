import Bell from "lucide-react-native/icons/bell";
import Link from "lucide-react-native/icons/link";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import QrCode from "lucide-react-native/icons/qr-code";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";

import { ListPanel, ListRow, Screen } from "../design";
import type { TabScreenProps } from "../navigation";
import { ProfileRow } from "../settings";

const SETTING_GROUPS = [
  [
    { icon: Link, route: "Channels" },
    { icon: Bell, route: "Alerts" },
    { icon: Sparkles, route: "AiSettings" },
    { icon: MessageSquareText, route: "SavedReplies" },
  ],
  [
    { icon: Truck, route: "DeliveryZones" },
    { icon: QrCode, route: "Payments" },
  ],
  [{ icon: RefreshCw, route: "Sync" }],
] as const;

export function SettingsScreen({ navigation }: TabScreenProps<"Settings">) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ListPanel>
        <ProfileRow onPress={() => navigation.navigate("Account")} />
      </ListPanel>
      {SETTING_GROUPS.map((settings) => (
        <ListPanel key={settings[0].route}>
          {settings.map(({ icon, route }) => (
            <ListRow
              accessibilityHint={t(`settings.hints.${route}`)}
              aria-label={t(`settings.titles.${route}`)}
              hasChevron
              icon={icon}
              key={route}
              onPress={() => navigation.navigate(route)}
              subtitle={t(`settings.hints.${route}`)}
              title={t(`settings.titles.${route}`)}
            />
          ))}
        </ListPanel>
      ))}
    </Screen>
  );
}
