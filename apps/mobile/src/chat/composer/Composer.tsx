import ImagePlus from "lucide-react-native/icons/image-plus";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, View } from "react-native";

import {
  Banner,
  ChipBar,
  createThemedStyles,
  IconButton,
  radii,
  Row,
  showToast,
  spacing,
  TOUCH_TARGET_SIZE,
  typography,
  useTheme,
} from "../../design";
import { PermissionBanner, PhotoSourceSheet, useVoiceRecorder } from "../../media";
import type { ConversationResponse } from "../../protocol";
import { useIsOnline } from "../../state";
import { normalizeInput } from "../../text";
import { useSendMessage } from "../outbox/hooks";
import { RecordButton } from "./RecordButton";
import { useComposerText } from "./useComposerText";

const MAX_PHOTO_COUNT = 10;
const MAX_VISIBLE_LINE_COUNT = 4;
const INPUT_PADDING = 10;

interface ComposerProps {
  /** The chips above the input. */
  children: ReactNode;
  conversation: ConversationResponse;
}

export function Composer({ children, conversation: { id, maxTextLength } }: ComposerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage(id);
  const { setText, text } = useComposerText(id);
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false);
  const recorder = useVoiceRecorder({
    onRecorded: (voiceNote) => sendMessage({ ...voiceNote, kind: "voice" }),
    onTooShort: () => showToast(t("chat.holdToRecord"), "neutral"),
  });

  const trimmedText = text.trim();
  // A Khmer keyboard's space bar types U+200B, which String.trim keeps.
  const hasText = normalizeInput(text) !== "";
  const isTooLong = trimmedText.length > maxTextLength;
  const hasRecordButton = recorder.isRecording || (isOnline && !hasText);

  function sendText() {
    void sendMessage({ kind: "text", text: trimmedText });
    setText("");
  }

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <Banner
          message={t("chat.textTooLong", { length: trimmedText.length, limit: maxTextLength })}
          tone="danger"
        />
      )}
      {hasRecordButton && recorder.isMicrophoneDenied && (
        <PermissionBanner permission="microphone" />
      )}
      <ChipBar>{children}</ChipBar>
      <Row align="flex-end" gap="xs" style={styles.row}>
        <IconButton
          color="accent"
          disabled={!isOnline}
          icon={ImagePlus}
          label={t("chat.attachPhoto")}
          onPress={() => setIsPhotoSheetVisible(true)}
        />
        <TextInput
          aria-label={t("chat.message")}
          cursorColor={colors.accent}
          multiline
          onChangeText={setText}
          placeholder={t("chat.message")}
          placeholderTextColor={colors.textMuted}
          style={styles.input}
          value={text}
        />
        {hasRecordButton ? (
          <RecordButton recorder={recorder} />
        ) : (
          <IconButton
            disabled={!isOnline || isTooLong}
            icon={SendHorizontal}
            label={t("common.send")}
            onPress={sendText}
            variant="primary"
          />
        )}
      </Row>
      <PhotoSourceSheet
        isVisible={isPhotoSheetVisible}
        onClose={() => setIsPhotoSheetVisible(false)}
        onPick={(photos) =>
          sendMessage(...photos.map((file) => ({ file, kind: "image" as const })))
        }
        selectionLimit={MAX_PHOTO_COUNT}
        title={t("chat.sendPhotos")}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    composer: {
      backgroundColor: colors.surface,
      borderTopColor: colors.border,
      borderTopWidth: StyleSheet.hairlineWidth,
    },
    input: {
      ...typography.body,
      backgroundColor: colors.background,
      borderColor: colors.border,
      borderRadius: radii.control,
      borderWidth: 1,
      color: colors.text,
      flex: 1,
      marginRight: spacing.xs,
      maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight + 2 * INPUT_PADDING,
      minHeight: TOUCH_TARGET_SIZE,
      paddingBottom: INPUT_PADDING,
      paddingHorizontal: spacing.md,
      paddingTop: INPUT_PADDING,
    },
    row: { marginBottom: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.md },
  }),
);
