import ImageIcon from "lucide-react-native/icons/image";
import { Image, StyleSheet, View } from "react-native";

import { Icon, type IconComponent } from "./Icon";
import { createThemedStyles } from "./theme";
import { radii } from "./tokens";

interface ThumbnailProps {
  /** Shown without an image, while it loads and if it fails. */
  icon?: IconComponent;
  size?: number;
  uri?: string | null;
}

export function Thumbnail({ icon = ImageIcon, size = 56, uri }: ThumbnailProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.thumbnail, { height: size, width: size }]}>
      <Icon color="textMuted" icon={icon} size={size * 0.4} />
      {!!uri && <Image resizeMethod="resize" source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    thumbnail: {
      alignItems: "center",
      backgroundColor: colors.pressed,
      borderRadius: radii.control,
      justifyContent: "center",
      overflow: "hidden",
    },
  }),
);
