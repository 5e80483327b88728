import ChevronsLeft from "lucide-react-native/icons/chevrons-left";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { createThemedStyles, Icon, Row, spacing, Text, TOUCH_TARGET_SIZE } from "../../design";
import { RecordingTimer } from "../../media";

interface RecordingBarProps {
  elapsedSec: number;
  isCancelling: boolean;
}

export function RecordingBar({ elapsedSec, isCancelling }: RecordingBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={[StyleSheet.absoluteFill, styles.bar]}>
      <RecordingTimer elapsedSec={elapsedSec} />
      <Row flex={1} gap="xs" justify="flex-end">
        {!isCancelling && <Icon color="textMuted" icon={ChevronsLeft} />}
        <Text
          color={isCancelling ? "danger" : "textMuted"}
          numberOfLines={1}
          style={styles.hint}
          variant="secondary"
        >
          {isCancelling ? t("chat.releaseToCancel") : t("chat.slideToCancel")}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      backgroundColor: colors.surface,
      paddingLeft: spacing.lg,
      paddingRight: TOUCH_TARGET_SIZE + spacing.xxl,
    },
    hint: { flexShrink: 1, userSelect: "none" },
  }),
);
