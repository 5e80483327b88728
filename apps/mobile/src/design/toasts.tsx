import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from "react-native-toast-message";

import { Banner } from "./Banner";
import { useTheme } from "./theme";
import { spacing, type Tone, toneColors } from "./tokens";

const MIN_VISIBILITY_MS = 1_000;

let lastToast: ToastShowParams = {};
let lastShownAt = 0;

export function showToast(message: string, tone: Tone = "success"): void {
  lastToast = { text1: message, type: tone, visibilityTime: tone === "success" ? 2_500 : 5_000 };
  lastShownAt = Date.now();
  Toast.show(lastToast);
}

/** For a change of screen. A toast that was just shown stays: it reports why the screen changed. */
export function hideStaleToast(): void {
  if (Date.now() - lastShownAt >= MIN_VISIBILITY_MS) {
    Toast.hide();
  }
}

interface ToastBannerProps extends ToastConfigParams<unknown> {
  tone: Tone;
}

function ToastBanner({ isVisible, text1 = "", tone }: ToastBannerProps) {
  const { colors } = useTheme();
  const borderColor = colors[toneColors[tone].foreground];
  // A hidden toast stays mounted off screen, where a screen reader would still find it.
  return (
    <View aria-hidden={!isVisible} style={styles.frame}>
      <Banner isRounded message={text1} style={[styles.banner, { borderColor }]} tone={tone} />
    </View>
  );
}

const toastConfig: Record<Tone, ToastConfig[string]> = {
  accent: (params) => <ToastBanner {...params} tone="accent" />,
  danger: (params) => <ToastBanner {...params} tone="danger" />,
  neutral: (params) => <ToastBanner {...params} tone="neutral" />,
  success: (params) => <ToastBanner {...params} tone="success" />,
  warning: (params) => <ToastBanner {...params} tone="warning" />,
};

/** Toasts appear in the host that was mounted last, so a modal mounts its own. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  const isShowing = useRef(false);

  // A sheet often closes just after it reports success, so its toast moves to the host below.
  useEffect(
    () => () => {
      if (isShowing.current) {
        Toast.show(lastToast);
      }
    },
    [],
  );

  return (
    <Toast
      config={toastConfig}
      onHide={() => (isShowing.current = false)}
      onShow={() => (isShowing.current = true)}
      topOffset={insets.top + spacing.xs}
    />
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1, paddingVertical: spacing.xs },
  // A toast covers the header instead of the content, and lets touches through to its buttons.
  frame: { alignSelf: "stretch", marginHorizontal: spacing.sm, pointerEvents: "none" },
});
