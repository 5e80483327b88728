import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Avatar, ListRow, spacing } from "../design";
import { useShop } from "../state";
import { useAccount } from "./useAccount";

interface ProfileRowProps {
  onPress?: () => void;
}

export function ProfileRow({ onPress }: ProfileRowProps) {
  const { t } = useTranslation();
  const shop = useShop();
  const account = useAccount();
  return (
    <ListRow
      aria-label={t("account.title")}
      hasChevron={onPress !== undefined}
      leading={<Avatar name={shop.name} />}
      onPress={onPress}
      style={styles.row}
      subtitle={onPress ? t("settings.accountHint") : account.data?.email}
      title={shop.name}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
