import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Pressable, StyleSheet, View } from "react-native";

import { type ColorName, createThemedStyles, Icon, radii, Row, spacing, Text } from "../design";

interface CountTileProps {
  color?: ColorName;
  count: number;
  label: string;
  onPress?: () => void;
}

export function CountTile({ color, count, label, onPress }: CountTileProps) {
  const styles = useStyles();
  const accessibleName = `${label}: ${count}`;
  const content = (
    <>
      <Row justify="space-between">
        <Text color={count > 0 ? color : "textMuted"} variant="heading">
          {count.toLocaleString("en-US")}
        </Text>
        {onPress && <Icon color="textMuted" icon={ChevronRight} size={16} />}
      </Row>
      <Text color="textMuted" variant="caption">
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibleName} style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      aria-label={accessibleName}
      onPress={onPress}
      role="button"
      style={({ pressed }) => [styles.tile, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    pressed: { backgroundColor: colors.pressed },
    tile: {
      backgroundColor: colors.background,
      borderRadius: radii.row,
      flexBasis: "40%",
      flexGrow: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.sm,
    },
  }),
);
