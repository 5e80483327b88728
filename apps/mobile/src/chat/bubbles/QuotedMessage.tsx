import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

import { createThemedStyles, radii, spacing, Text, Thumbnail } from "../../design";
import type { MessageSummary } from "../../protocol";

interface QuotedMessageProps {
  onPress: () => void;
  quote: MessageSummary;
}

export function QuotedMessage({ onPress, quote }: QuotedMessageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Pressable
      onPress={onPress}
      role="button"
      style={({ pressed }) => [styles.quote, pressed && styles.pressed]}
    >
      {!!quote.thumbnailUrl && <Thumbnail size={40} uri={quote.thumbnailUrl} />}
      <View style={styles.body}>
        <Text color="accent" variant="caption" weight="semibold">
          {quote.direction === "out" ? t("chat.you") : t("chat.customer")}
        </Text>
        <Text numberOfLines={1} variant="caption">
          {quote.snippet || t(`chat.kinds.${quote.kind}`)}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    body: { flexShrink: 1 },
    pressed: { opacity: 0.7 },
    quote: {
      alignItems: "center",
      backgroundColor: colors.accentSoft,
      borderRadius: radii.control,
      flexDirection: "row",
      gap: spacing.sm,
      margin: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
    },
  }),
);
