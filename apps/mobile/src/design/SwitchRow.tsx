import { type StyleProp, StyleSheet, Switch, type ViewStyle } from "react-native";

import { Column, Row } from "./layout";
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
    <Row gap="md" style={[styles.row, style]}>
      <Column flex={1}>
        <Text variant="label">{label}</Text>
        {!!description && (
          <Text color="textMuted" variant="caption">
            {description}
          </Text>
        )}
      </Column>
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
  row: { minHeight: TOUCH_TARGET_SIZE },
});
