import { Pressable, type StyleProp, StyleSheet, Switch, type ViewStyle } from "react-native";

import { Row } from "./layout";
import { Text } from "./Text";
import { useTheme } from "./theme";
import { TOUCH_TARGET_SIZE } from "./tokens";

interface SwitchRowProps {
  description?: string;
  disabled?: boolean;
  label: string;
  onValueChange: (value: boolean) => void;
  style?: StyleProp<ViewStyle>;
  value: boolean;
}

export function SwitchRow({ description, label, style, ...switchProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={style}>
      {/* Enlarges the switch's touch target. A screen reader operates the switch itself. */}
      <Pressable
        accessible={false}
        disabled={switchProps.disabled}
        onPress={() => switchProps.onValueChange(!switchProps.value)}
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
        {...switchProps}
        aria-label={label}
        thumbColor={colors.onOverlay}
        trackColor={{ false: colors.textMuted, true: colors.accent }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, justifyContent: "center", minHeight: TOUCH_TARGET_SIZE },
});
