import User from "lucide-react-native/icons/user";
import { Image, StyleSheet, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { createThemedStyles } from "./theme";
import { radii } from "./tokens";

// A Latin letter, or a Khmer consonant or independent vowel: each renders without a combining mark.
const INITIAL_PATTERN = /[A-Za-z\u00C0-\u024F\u1780-\u17B3]/;

interface AvatarProps {
  name: string;
  size?: number;
  uri?: string | null;
}

/** The initial stays below the image, so it shows while the image loads and if it fails. */
export function Avatar({ name, size = 48, uri }: AvatarProps) {
  const styles = useStyles();
  const initial = INITIAL_PATTERN.exec(name)?.[0].toUpperCase();
  return (
    <View aria-hidden style={[styles.avatar, { height: size, width: size }]}>
      {initial ? (
        <Text
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.75 }}
          weight="semibold"
        >
          {initial}
        </Text>
      ) : (
        <Icon icon={User} size={size / 2} />
      )}
      {!!uri && <Image source={{ uri }} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    avatar: {
      alignItems: "center",
      backgroundColor: colors.border,
      borderRadius: radii.pill,
      justifyContent: "center",
      overflow: "hidden",
    },
  }),
);
