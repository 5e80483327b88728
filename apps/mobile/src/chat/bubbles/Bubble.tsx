import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";

import { createThemedStyles, radii, showToast, spacing } from "../../design";
import { VoicePlayer } from "../../media";
import { useServices } from "../../native";
import { isDisplayablePhoto } from "../chatMessage";
import type { MessageRowData } from "../list/messageRows";
import { AttachmentCard } from "./AttachmentCard";
import { describeAttachment } from "./describeAttachment";
import { MessageMeta } from "./MessageMeta";
import { MessageText } from "./MessageText";
import { ALBUM_GAP, calculateAlbumTileSize, calculatePhotoSize, MEDIA_WIDTH } from "./photoLayout";
import { PhotoTile } from "./PhotoTile";
import { QuotedMessage } from "./QuotedMessage";

interface BubbleProps {
  messages: MessageRowData["messages"];
  onQuotePress: (messageId: string) => void;
}

export function Bubble({ messages, onQuotePress }: BubbleProps) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const styles = useStyles();
  const [message] = messages;
  const { direction, durationSec, id, kind, mediaUrl, quotedMessage, text } = message;

  const isPhoto = isDisplayablePhoto(message);
  const singlePhotoSize = isPhoto && messages.length === 1 ? calculatePhotoSize(message) : null;
  const voiceUri = kind === "voice" ? mediaUrl : null;
  const attachment = isPhoto || voiceUri ? null : describeAttachment(t, message);
  const isPlainText = !isPhoto && !voiceUri && !attachment;
  // An album is sent in order, so its last photo has the state of the whole.
  const meta = <MessageMeta isOverPhoto={isPhoto && !text} message={messages.at(-1) ?? message} />;

  function copyText(copiedText: string) {
    clipboard.copyText(copiedText);
    showToast(t("common.copied"));
  }

  return (
    <Pressable
      accessible={false}
      onLongPress={text ? () => copyText(text) : undefined}
      onPress={Keyboard.dismiss}
      style={[
        styles.bubble,
        styles[direction],
        !isPlainText && { width: singlePhotoSize?.width ?? MEDIA_WIDTH },
      ]}
      tabIndex={-1}
    >
      {quotedMessage && (
        <QuotedMessage onPress={() => onQuotePress(quotedMessage.id)} quote={quotedMessage} />
      )}
      {isPhoto && (
        <View style={styles.photos}>
          {messages.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              message={photo}
              size={singlePhotoSize ?? calculateAlbumTileSize(index, messages.length)}
            />
          ))}
          {!text && meta}
        </View>
      )}
      {!!voiceUri && (
        <View style={styles.voice}>
          <VoicePlayer
            durationSec={durationSec ?? 0}
            id={id}
            isOnAccent={direction === "out"}
            trailing={!text && meta}
            uri={voiceUri}
          />
        </View>
      )}
      {attachment && (
        <AttachmentCard
          attachment={attachment}
          direction={direction}
          onCopy={copyText}
          trailing={!text && meta}
        />
      )}
      {!!text && (
        <View style={styles.footer}>
          <MessageText direction={direction} onCopy={() => copyText(text)} text={text} />
          {meta}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bubble: {
      borderRadius: radii.panel,
      boxSizing: "content-box",
      maxWidth: "86%",
      overflow: "hidden",
    },
    footer: {
      alignItems: "flex-end",
      columnGap: spacing.sm,
      flexDirection: "row",
      flexWrap: "wrap",
      paddingHorizontal: spacing.md,
      paddingVertical: 6,
    },
    in: {
      backgroundColor: colors.surface,
      borderBottomLeftRadius: spacing.xs,
      borderColor: colors.border,
      borderWidth: 1,
    },
    out: { backgroundColor: colors.accent, borderBottomRightRadius: spacing.xs },
    photos: {
      backgroundColor: colors.background,
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "space-between",
      rowGap: ALBUM_GAP,
    },
    voice: { padding: spacing.sm, paddingRight: spacing.md },
  }),
);
