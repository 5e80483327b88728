import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { type IconComponent, ListRow } from "../design";

interface SettingRowProps {
  badge?: ReactNode;
  icon: IconComponent;
  route:
    "AiSettings" | "Alerts" | "Channels" | "DeliveryZones" | "Payments" | "SavedReplies" | "Sync";
  title: string;
}

export function SettingRow({ badge, icon, route, title }: SettingRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hint = t(`settings.hints.${route}`);
  return (
    <ListRow
      accessibilityHint={hint}
      aria-label={title}
      hasChevron
      icon={icon}
      onPress={() => navigation.navigate(route)}
      subtitle={hint}
      title={title}
      trailing={badge}
    />
  );
}
