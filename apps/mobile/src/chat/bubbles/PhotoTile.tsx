import { useNavigation } from "@react-navigation/native";
import ImageIcon from "lucide-react-native/icons/image";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from "react-native";

import { createThemedStyles, Icon, spacing, Text, useTheme } from "../../design";
import type { PhotoSize } from "../../native";
import type { ChatMessage } from "../chatMessage";

const RELOAD_DELAY_MS = 10_000;

interface PhotoTileProps {
  message: ChatMessage;
  size: PhotoSize;
}

export function PhotoTile({ message, size }: PhotoTileProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { height, mediaUrl, thumbnailUrl, width } = message;
  // A sent photo keeps its local image until the server's thumbnail has loaded above it.
  const [initialUri] = useState(thumbnailUrl);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  // An Image loads only once, so a failed one is removed and mounted again later.
  useEffect(() => {
    if (failedUri === null) {
      return undefined;
    }
    const timer = setTimeout(() => setFailedUri(null), RELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [failedUri]);

  if (!mediaUrl) {
    return (
      <View style={[styles.tile, size]}>
        <ActivityIndicator color={colors.textMuted} />
        <Text color="textMuted" variant="caption">
          {t("chat.mediaStatuses.pending")}
        </Text>
      </View>
    );
  }

  const photo = {
    height: height ?? size.height,
    thumbnailUri: thumbnailUrl ?? mediaUrl,
    uri: mediaUrl,
    width: width ?? size.width,
  };
  const layerUris = [...new Set([initialUri ?? photo.thumbnailUri, photo.thumbnailUri])].filter(
    (uri) => uri !== failedUri,
  );
  return (
    <Pressable
      aria-label={t("chat.openPhoto")}
      onPress={() => navigation.navigate("PhotoViewer", photo)}
      role="button"
      style={({ pressed }) => [styles.tile, size, pressed && styles.pressed]}
    >
      {!isLoaded && <Icon color="textMuted" icon={ImageIcon} size={28} />}
      {layerUris.map((uri) => (
        <Image
          key={uri}
          onError={() => setFailedUri(uri)}
          onLoad={() => setIsLoaded(true)}
          resizeMethod="resize"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    pressed: { opacity: 0.8 },
    tile: {
      alignItems: "center",
      backgroundColor: colors.pressed,
      gap: spacing.xs,
      justifyContent: "center",
    },
  }),
);
