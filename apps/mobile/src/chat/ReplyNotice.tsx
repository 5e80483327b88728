import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { formatDuration } from "../i18n";
import { CLOSING_WINDOW_MS } from "../inbox";
import type { ConversationResponse } from "../protocol";
import { useNow } from "../state";
import type { ReplyLock } from "./useReplyLock";

interface ReplyNoticeProps {
  conversation: ConversationResponse;
  lock: ReplyLock | null;
}

/** Says why the seller cannot reply, or soon will not be able to. */
export function ReplyNotice({ conversation, lock }: ReplyNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(10_000);
  const { isBlocked, replyWindowEndsAt } = conversation;
  const remainingMs = replyWindowEndsAt === null ? Infinity : Date.parse(replyWindowEndsAt) - now;

  if (lock === "disconnected") {
    return (
      <Banner
        actionLabel={t("channels.relink")}
        icon={Unlink}
        message={t("chat.disconnected")}
        onAction={() => navigation.navigate("Channels")}
      />
    );
  }
  if (lock === "windowClosed") {
    return <Banner icon={Lock} message={t("chat.windowClosed")} />;
  }
  if (isBlocked) {
    return <Banner icon={Ban} message={t("chat.blocked")} tone="warning" />;
  }
  if (remainingMs <= CLOSING_WINDOW_MS) {
    const message = t("chat.windowClosing", { duration: formatDuration(t, remainingMs) });
    return <Banner icon={Hourglass} message={message} tone="warning" />;
  }
  return null;
}
