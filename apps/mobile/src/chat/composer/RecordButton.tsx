import Mic from "lucide-react-native/icons/mic";
import Trash from "lucide-react-native/icons/trash";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { createThemedStyles, DISABLED_OPACITY, Icon, radii, TOUCH_TARGET_SIZE } from "../../design";
import type { VoiceRecorder } from "../../media";
import { RecordingBar } from "./RecordingBar";

const CANCEL_DISTANCE = 80;

interface RecordButtonProps {
  recorder: VoiceRecorder;
}

/** Records while it is held, and covers the rest of its parent row with the recording bar. */
export function RecordButton({ recorder }: RecordButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startX = useRef(0);
  const [touchState, setTouchState] = useState<"idle" | "holding" | "cancelling">("idle");
  const { isMicrophoneDenied, isRecording } = recorder;

  function isPastCancelDistance({ nativeEvent }: GestureResponderEvent): boolean {
    return startX.current - nativeEvent.pageX >= CANCEL_DISTANCE;
  }

  function startTouch({ nativeEvent }: GestureResponderEvent) {
    startX.current = nativeEvent.pageX;
    setTouchState("holding");
    recorder.startRecording();
  }

  function endTouch(endRecording: () => void) {
    setTouchState("idle");
    endRecording();
  }

  return (
    <>
      {isRecording && (
        <RecordingBar elapsedSec={recorder.elapsedSec} isCancelling={touchState === "cancelling"} />
      )}
      <View
        // A screen reader cannot hold a button, so its activation starts and then sends.
        accessibilityActions={[{ name: "activate" }]}
        accessible
        aria-disabled={isMicrophoneDenied}
        aria-label={t("chat.record")}
        onAccessibilityAction={isRecording ? recorder.finishRecording : recorder.startRecording}
        onResponderGrant={startTouch}
        onResponderMove={(event) =>
          setTouchState(isPastCancelDistance(event) ? "cancelling" : "holding")
        }
        onResponderRelease={(event) =>
          endTouch(
            isPastCancelDistance(event) ? recorder.cancelRecording : recorder.finishRecording,
          )
        }
        // The system cancels the touch for a call, and also for the permission prompt.
        onResponderTerminate={() =>
          endTouch(isRecording ? recorder.interruptRecording : recorder.cancelRecording)
        }
        onResponderTerminationRequest={() => false}
        onStartShouldSetResponder={() => !isMicrophoneDenied}
        role="button"
        style={[styles.button, styles[touchState], isMicrophoneDenied && styles.disabled]}
      >
        <Icon
          color={touchState === "idle" ? "accent" : "onAccent"}
          icon={touchState === "cancelling" ? Trash : Mic}
          size={22}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: {
      alignItems: "center",
      borderRadius: radii.control,
      height: TOUCH_TARGET_SIZE,
      justifyContent: "center",
      // The icon is replaced during the touch, so it must not be the touch's target.
      pointerEvents: "box-only",
      width: TOUCH_TARGET_SIZE,
    },
    cancelling: { backgroundColor: colors.danger },
    disabled: { opacity: DISABLED_OPACITY },
    holding: { backgroundColor: colors.accent },
    idle: { backgroundColor: colors.accentSoft },
  }),
);
