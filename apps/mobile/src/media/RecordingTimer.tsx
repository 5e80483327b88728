import { StyleSheet, View } from "react-native";

import { createThemedStyles, radii, Row, Text } from "../design";
import { formatClockDuration } from "./formatClockDuration";
import { MAX_RECORDING_SEC } from "./useVoiceRecorder";

const LIMIT_WARNING_SEC = 15;

interface RecordingTimerProps {
  elapsedSec: number;
}

export function RecordingTimer({ elapsedSec }: RecordingTimerProps) {
  const styles = useStyles();
  const isNearLimit = MAX_RECORDING_SEC - elapsedSec <= LIMIT_WARNING_SEC;
  return (
    <Row>
      <View style={styles.indicator} />
      <Text color={isNearLimit ? "danger" : "text"} role="timer" variant="title">
        {formatClockDuration(elapsedSec)}
        {isNearLimit && ` / ${formatClockDuration(MAX_RECORDING_SEC)}`}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    indicator: { backgroundColor: colors.danger, borderRadius: radii.pill, height: 10, width: 10 },
  }),
);
