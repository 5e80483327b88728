import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { spacing, Text } from "../../design";
import { formatDay } from "../../i18n";
import { useNow } from "../../state";

interface DaySeparatorProps {
  time: string;
}

export function DaySeparator({ time }: DaySeparatorProps) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <Text
      align="center"
      color="textMuted"
      role="heading"
      style={styles.separator}
      variant="caption"
      weight="semibold"
    >
      {formatDay(t, time, now)}
    </Text>
  );
}

const styles = StyleSheet.create({
  separator: { paddingBottom: spacing.xs, paddingTop: spacing.sm },
});
