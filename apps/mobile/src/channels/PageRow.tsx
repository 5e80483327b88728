import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Avatar, ListRow, Text, useTheme } from "../design";
import type { ManagedPageResponse } from "../protocol";

interface PageRowProps {
  isDisabled: boolean;
  isLinking: boolean;
  onLink: () => void;
  page: ManagedPageResponse;
}

export function PageRow({ isDisabled, isLinking, onLink, page }: PageRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const avatar = <Avatar name={page.name} size={40} />;

  if (page.availability !== "available") {
    const reason = t(`channels.messenger.availability.${page.availability}`);
    return <ListRow leading={avatar} subtitle={reason} title={page.name} />;
  }
  const action = isLinking ? (
    <ActivityIndicator color={colors.accent} />
  ) : (
    <Text color="accent" variant="label">
      {t("channels.messenger.link")}
    </Text>
  );
  return (
    <ListRow
      aria-busy={isLinking}
      disabled={isDisabled}
      leading={avatar}
      onPress={onLink}
      title={page.name}
      trailing={action}
    />
  );
}
