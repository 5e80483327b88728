import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Mic from "lucide-react-native/icons/mic";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ListRow, Thumbnail } from "../design";
import { formatClockDuration } from "../media";
import type { SavedReplyResponse } from "../protocol";

const KIND_ICONS = { image: undefined, text: MessageSquareText, voice: Mic };

interface SavedReplyRowProps {
  hasChevron?: boolean;
  onPress: () => void;
  reply: SavedReplyResponse;
  trailing?: ReactNode;
}

export function SavedReplyRow({ reply, ...rowProps }: SavedReplyRowProps) {
  const { t } = useTranslation();
  const { kind, media, text, title } = reply;
  const duration = formatClockDuration(media?.durationSec ?? 0);
  return (
    <ListRow
      {...rowProps}
      leading={
        <Thumbnail
          icon={KIND_ICONS[kind]}
          size={48}
          uri={kind === "image" ? media?.thumbnailUrl : null}
        />
      }
      subtitle={
        kind === "voice" ? t("savedReplies.voiceSummary", { duration }) : (text ?? t("media.photo"))
      }
      title={title}
    />
  );
}
