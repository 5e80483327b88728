import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { shallow } from "zustand/shallow";

import { createThemedStyles, spacing } from "../../design";
import { Bubble } from "../bubbles/Bubble";
import { DaySeparator } from "./DaySeparator";
import { FailureNotice } from "./FailureNotice";
import type { MessageRowData } from "./messageRows";

interface MessageRowProps extends MessageRowData {
  isHighlighted: boolean;
  onQuotePress: (messageId: string) => void;
}

function MessageRowView({
  isFirstOfDay,
  isFirstOfTurn,
  isHighlighted,
  messages,
  onQuotePress,
}: MessageRowProps) {
  const styles = useStyles();
  const [{ createdAt, direction, status }] = messages;
  return (
    <View style={(isFirstOfDay || isFirstOfTurn) && styles.firstOfTurn}>
      {isFirstOfDay && <DaySeparator time={createdAt} />}
      <View style={[styles.row, styles[direction], isHighlighted && styles.highlighted]}>
        <Bubble messages={messages} onQuotePress={onQuotePress} />
        {status === "failed" && <FailureNotice messages={messages} />}
      </View>
    </View>
  );
}

function arePropsEqual(
  { messages: previousMessages, ...previousProps }: MessageRowProps,
  { messages, ...props }: MessageRowProps,
): boolean {
  return shallow(previousMessages, messages) && shallow(previousProps, props);
}

export const MessageRow = memo(MessageRowView, arePropsEqual);

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    firstOfTurn: { paddingTop: spacing.sm },
    highlighted: { backgroundColor: colors.accentSoft },
    in: { alignItems: "flex-start" },
    out: { alignItems: "flex-end" },
    row: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs / 2 },
  }),
);
