import { Pressable, StyleSheet, View } from "react-native";

import { Column } from "./layout";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii, spacing, TOUCH_TARGET_SIZE } from "./tokens";

interface SegmentedControlProps<Value extends string> {
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  label: string;
  onChange: (value: Value) => void;
  options: readonly { label: string; value: Value }[];
  value: Value;
}

export function SegmentedControl<Value extends string>({
  isLabelHidden,
  label,
  onChange,
  options,
  value,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <Column gap="xs">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View aria-label={label} role="radiogroup" style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              aria-checked={isSelected}
              key={option.value}
              onPress={() => onChange(option.value)}
              role="radio"
              style={({ pressed }) => [
                styles.segment,
                pressed && styles.pressed,
                isSelected && styles.selected,
              ]}
            >
              <Text
                align="center"
                color={isSelected ? "accent" : "text"}
                variant={isSelected ? "label" : "secondary"}
              >
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    pressed: { backgroundColor: colors.pressed },
    // The negative margin draws the selected segment's border over the track's.
    segment: {
      borderRadius: radii.control,
      flex: 1,
      justifyContent: "center",
      margin: -1,
      minHeight: TOUCH_TARGET_SIZE,
      padding: spacing.xs,
    },
    selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent, borderWidth: 1 },
    track: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.control,
      borderWidth: 1,
      flexDirection: "row",
    },
  }),
);
