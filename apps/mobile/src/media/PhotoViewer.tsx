import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Animated, Image, StatusBar, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner, createThemedStyles, IconButton, radii, spacing, useTheme } from "../design";
import type { PhotoSize } from "../native";
import { useZoomGesture } from "./useZoomGesture";

export interface ViewerPhoto extends PhotoSize {
  thumbnailUri: string;
  uri: string;
}

interface PhotoViewerProps {
  onClose: () => void;
  photo: ViewerPhoto;
}

/** The cached thumbnail stays below the original, so it shows during the download and offline. */
export function PhotoViewer({ onClose, photo }: PhotoViewerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { gesture, transform } = useZoomGesture(photo, useSafeAreaFrame());
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");

  return (
    <View style={styles.viewer}>
      <StatusBar barStyle="light-content" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View
            accessible
            aria-label={t("media.photo")}
            role="img"
            style={[StyleSheet.absoluteFill, { transform }]}
          >
            <Image
              resizeMode="contain"
              source={{ uri: photo.thumbnailUri }}
              style={StyleSheet.absoluteFill}
            />
            {status !== "failed" && (
              <Image
                onError={() => setStatus("failed")}
                onLoad={() => setStatus("loaded")}
                resizeMethod="scale"
                resizeMode="contain"
                source={{ uri: photo.uri }}
                style={StyleSheet.absoluteFill}
              />
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.toolbar, { marginTop: insets.top + spacing.sm }]}>
        <IconButton color="onOverlay" icon={X} label={t("common.close")} onPress={onClose} />
        {status === "loading" && (
          <ActivityIndicator
            aria-label={t("common.loading")}
            color={colors.onOverlay}
            style={styles.spinner}
          />
        )}
      </View>
      {status === "failed" && (
        <Banner
          actionLabel={t("common.retry")}
          isRounded
          message={t("media.photoLoadFailed")}
          onAction={() => setStatus("loading")}
          style={{ margin: spacing.lg, marginBottom: insets.bottom + spacing.lg }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    spinner: { marginRight: spacing.lg },
    toolbar: {
      alignSelf: "flex-start",
      backgroundColor: colors.overlay,
      borderRadius: radii.pill,
      flexDirection: "row",
      marginLeft: spacing.sm,
    },
    viewer: {
      backgroundColor: colors.photoBackground,
      flex: 1,
      justifyContent: "space-between",
      overflow: "hidden",
    },
  }),
);
