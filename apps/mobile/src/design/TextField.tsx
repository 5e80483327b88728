import { type ReactNode, type Ref, useState } from "react";
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from "react-native";

import { FieldError } from "./FieldError";
import { Text } from "./Text";
import { createThemedStyles, useTheme } from "./theme";
import { radii, spacing, TOUCH_TARGET_SIZE, typography } from "./tokens";

export interface TextFieldProps extends TextInputProps {
  containerStyle?: StyleProp<ViewStyle>;
  error?: string;
  hint?: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  label: string;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
}

export function TextField({
  containerStyle,
  error,
  hint,
  isLabelHidden,
  label,
  leading,
  onBlur,
  onFocus,
  style,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          cursorColor={colors.accent}
          placeholderTextColor={colors.textMuted}
          {...inputProps}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && !!hint && (
        <Text color="textMuted" variant="caption">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    container: { gap: spacing.xs },
    focused: { borderColor: colors.accent },
    frame: {
      alignItems: "center",
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.control,
      borderWidth: 1,
      flexDirection: "row",
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
    },
    // lineHeight misaligns a single-line input on iOS, so only `multiline` sets it.
    input: {
      color: colors.text,
      flex: 1,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      minHeight: TOUCH_TARGET_SIZE,
      minWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.sm,
    },
    invalid: { borderColor: colors.danger },
    multiline: { lineHeight: typography.body.lineHeight, minHeight: 96, textAlignVertical: "top" },
  }),
);
