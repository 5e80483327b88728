import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Text } from "../../design";
import { useOpenUrl } from "../../state";
import type { ChatMessage } from "../chatMessage";
import { BUBBLE_COLORS } from "./bubbleColors";

// Printable ASCII only, because Khmer text can follow a URL without a space.
const WEB_URL_PATTERN = /(https?:\/\/[!-~]*[\w/=-])/;

interface MessageTextProps {
  direction: ChatMessage["direction"];
  onCopy: () => void;
  text: string;
}

export function MessageText({ direction, onCopy, text }: MessageTextProps) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const colors = BUBBLE_COLORS[direction];
  return (
    <Text
      accessibilityActions={[{ label: t("common.copy"), name: "copy" }]}
      color={colors.text}
      onAccessibilityAction={onCopy}
      style={styles.text}
    >
      {text.split(WEB_URL_PATTERN).map((part, index) =>
        WEB_URL_PATTERN.test(part) ? (
          <Text
            color={colors.accent}
            key={index}
            onLongPress={onCopy}
            onPress={() => openUrl(part)}
            role="link"
            style={styles.link}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
  text: { flexShrink: 1, maxWidth: "100%" },
});
