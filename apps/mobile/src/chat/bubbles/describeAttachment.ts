import type { TFunction } from "i18next";
import Ban from "lucide-react-native/icons/ban";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import FileText from "lucide-react-native/icons/file-text";
import ImageIcon from "lucide-react-native/icons/image";
import Link from "lucide-react-native/icons/link";
import MapPin from "lucide-react-native/icons/map-pin";
import Mic from "lucide-react-native/icons/mic";
import Phone from "lucide-react-native/icons/phone";
import Video from "lucide-react-native/icons/video";

import type { IconComponent } from "../../design";
import { formatClockDuration } from "../../media";
import type { ChatMessage } from "../chatMessage";

const KIND_ICONS = {
  contact: Phone,
  file: FileText,
  image: ImageIcon,
  link: Link,
  location: MapPin,
  unsupported: CircleQuestionMark,
  video: Video,
  voice: Mic,
};

export interface Attachment {
  /** What a long press copies. */
  copyText?: string | null;
  icon: IconComponent;
  subtitle?: string | null;
  title: string;
  /** What a press opens. */
  url?: string | null;
}

function formatByteSize(byteSize: number): string {
  const kilobytes = Math.ceil(byteSize / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1000).toFixed(1)} MB`;
}

function describeFile(t: TFunction, { byteSize, durationSec, mediaStatus }: ChatMessage): string {
  if (mediaStatus !== "ready") {
    return t(`chat.mediaStatuses.${mediaStatus ?? "unavailable"}`);
  }
  return [durationSec && formatClockDuration(durationSec), byteSize && formatByteSize(byteSize)]
    .filter(Boolean)
    .join(", ");
}

/** The card for a message that is not shown as a photo or a voice player. Null for plain text. */
export function describeAttachment(t: TFunction, message: ChatMessage): Attachment | null {
  const { contact, fileName, isDeleted, kind, link, location, mediaUrl } = message;
  if (isDeleted) {
    return { icon: Ban, title: t("chat.deleted") };
  }
  if (kind === "text") {
    return null;
  }

  const icon = KIND_ICONS[kind];
  const title = t(`chat.kinds.${kind}`);
  if (location) {
    const url = `https://www.google.com/maps/search/?api=1&query=${location.latitude},${location.longitude}`;
    return { copyText: url, icon, subtitle: t("chat.openMaps"), title, url };
  }
  if (contact) {
    const { name, phone } = contact;
    const url = `tel:${phone.replace(/[^\d+]/g, "")}`;
    return { copyText: phone, icon, subtitle: phone, title: name || title, url };
  }
  if (link) {
    // A customer's URL with another scheme could start any app on the phone.
    const url = /^https?:\/\//.test(link.url ?? "") ? link.url : null;
    return { copyText: link.url, icon, subtitle: link.url, title: link.title ?? title, url };
  }
  if (kind === "unsupported") {
    return { icon, subtitle: t("chat.unsupportedHint"), title };
  }
  return { icon, subtitle: describeFile(t, message), title: fileName ?? title, url: mediaUrl };
}
