import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastShowParams,
} from "react-native-toast-message";

import { Banner } from "./Banner";
import { useTheme } from "./theme";
import { spacing, type Tone, toneColors } from "./tokens";

// Keeps the header's buttons reachable while a toast is visible.
const HEADER_HEIGHT = 64;

let lastToast: ToastShowParams = {};

export function showToast(message: string, tone: Tone = "success"): void {
  lastToast = {
    props: { tone },
    text1: message,
    type: "banner",
    visibilityTime: tone === "success" ? 2_500 : 5_000,
  };
  Toast.show(lastToast);
}

function ToastBanner({ props, text1 = "" }: ToastConfigParams<{ tone: Tone }>) {
  const { colors } = useTheme();
  const borderColor = colors[toneColors[props.tone].foreground];
  return (
    <Banner isRounded message={text1} style={[styles.toast, { borderColor }]} tone={props.tone} />
  );
}

const toastConfig: ToastConfig = { banner: (params) => <ToastBanner {...params} /> };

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
      topOffset={insets.top + HEADER_HEIGHT}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: "stretch",
    borderWidth: 1,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
