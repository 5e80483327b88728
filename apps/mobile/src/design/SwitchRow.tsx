import { Pressable, type StyleProp, StyleSheet, Switch, type ViewStyle } from "react-native";

import { Row } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { TOUCH_TARGET_SIZE } from "./tokens";

interface SwitchRowProps {
  description?: string;
  label: string;
  onValueChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
  value: boolean;
}

export function SwitchRow({ description, label, onValueChange, style, value }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={style}>
      {/* Enlarges the switch's touch target. A screen reader operates the switch itself. */}
      <Pressable
        accessible={false}
        onPress={() => onValueChange(!value)}
        style={styles.label}
        tabIndex={-1}
      >
        <Text variant="label">{label}</Text>
        {!!description && (
          <Text color="textMuted" variant="caption">
            {description}
          </Text>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        onValueChange={onValueChange}
        thumbColor={colors.onOverlay}
        trackColor={{ false: colors.textMuted, true: colors.accent }}
        value={value}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: "center", minHeight: TOUCH_TARGET_SIZE },
});
