import { AppState, Platform } from "react-native";

const PROGRESS_CHECK_INTERVAL_MS = 1000;

export interface InterruptionMonitor {
  reportProgress(): void;
  stop(): void;
}

/**
 * react-native-nitro-sound has no interruption event. A recording counts as interrupted when the
 * app stops being active or when progress events cease, which is the only sign of a call on iOS.
 */
export function startInterruptionMonitor(onInterruption: () => void): InterruptionMonitor {
  let hasProgressed = false;

  const progressTimer = setInterval(() => {
    if (Platform.OS === "ios" && !hasProgressed) {
      onInterruption();
    }
    hasProgressed = false;
  }, PROGRESS_CHECK_INTERVAL_MS);

  const subscription = AppState.addEventListener("change", (state) => {
    if (state !== "active") {
      onInterruption();
    }
  });

  return {
    reportProgress() {
      hasProgressed = true;
    },
    stop() {
      clearInterval(progressTimer);
      subscription.remove();
    },
  };
}
