import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import {
  Column,
  radii,
  Row,
  showToast,
  spacing,
  Text,
  TOUCH_TARGET_SIZE,
  useTheme,
} from "../design";
import { formatClockDuration } from "./formatClockDuration";
import { usePlaybackStore } from "./PlaybackProvider";

interface VoicePlayerProps {
  durationSec: number;
  /** Distinguishes two messages that share one file. */
  id: string;
  isOnAccent?: boolean;
  /** Rendered opposite the duration. */
  trailing?: ReactNode;
  uri: string;
}

export function VoicePlayer({ durationSec, id, isOnAccent, trailing, uri }: VoicePlayerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = usePlaybackStore();
  const playback = useStore(store, (state) => (state.playback?.id === id ? state.playback : null));

  const isActive = playback !== null && playback.status !== "paused";
  const positionSec = Math.min(durationSec, (playback?.positionMs ?? 0) / 1000);
  const percent = Math.round((100 * positionSec) / Math.max(1, durationSec));
  const tint = { backgroundColor: isOnAccent ? colors.onAccent : colors.accent };
  const iconColor = isOnAccent ? colors.accent : colors.onAccent;
  const ButtonIcon = isActive ? Pause : Play;

  function togglePlayback() {
    store
      .getState()
      .togglePlayback(id, uri)
      .catch(() => showToast(t("media.playbackFailed"), "danger"));
  }

  return (
    <Row gap="md">
      <Pressable
        aria-label={isActive ? t("media.pause") : t("media.play")}
        onPress={togglePlayback}
        role="button"
        style={({ pressed }) => [styles.button, tint, pressed && styles.pressed]}
      >
        {playback?.status === "loading" ? (
          <ActivityIndicator color={iconColor} />
        ) : (
          <ButtonIcon color={iconColor} fill={iconColor} size={18} />
        )}
      </Pressable>
      <Column flex={1} gap="sm" style={styles.details}>
        <View
          accessible
          aria-label={t("media.playbackProgress")}
          aria-valuemax={100}
          aria-valuemin={0}
          aria-valuenow={percent}
          role="progressbar"
        >
          <View style={[StyleSheet.absoluteFill, styles.bar, styles.track, tint]} />
          <View style={[styles.bar, tint, { width: `${percent}%` }]} />
        </View>
        <Row justify="space-between" wrap>
          <Text color={isOnAccent ? "onAccent" : "textMuted"} variant="caption">
            {playback && `${formatClockDuration(positionSec)} / `}
            {formatClockDuration(durationSec)}
          </Text>
          {trailing}
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.pill, height: 4 },
  button: {
    alignItems: "center",
    borderRadius: radii.pill,
    height: TOUCH_TARGET_SIZE,
    justifyContent: "center",
    width: TOUCH_TARGET_SIZE,
  },
  details: { paddingTop: spacing.md },
  pressed: { opacity: 0.7 },
  track: { opacity: 0.3 },
});
