import CheckCheck from "lucide-react-native/icons/check-check";
import MessageSquareDot from "lucide-react-native/icons/message-square-dot";
import { useTranslation } from "react-i18next";

import { ListRow, Sheet } from "../design";
import type { ConversationResponse } from "../protocol";
import { useMarkReadAction, useMarkUnread } from "./readState";

interface ConversationActionsSheetProps {
  conversation: ConversationResponse;
  onClose: () => void;
}

export function ConversationActionsSheet({ conversation, onClose }: ConversationActionsSheetProps) {
  const { t } = useTranslation();
  const { customer, id, lastMessageId, unreadCount } = conversation;
  const markRead = useMarkReadAction(id);
  const markUnread = useMarkUnread(id);
  return (
    <Sheet isVisible layout="rows" onClose={onClose} title={customer.name}>
      {unreadCount > 0 && lastMessageId !== null ? (
        <ListRow
          disabled={markRead.isPending}
          icon={CheckCheck}
          onPress={() => markRead.mutate(lastMessageId, { onSuccess: onClose })}
          title={t("inbox.markRead")}
        />
      ) : (
        <ListRow
          disabled={markUnread.isPending}
          icon={MessageSquareDot}
          onPress={() => markUnread.mutate(undefined, { onSuccess: onClose })}
          title={t("inbox.markUnread")}
        />
      )}
    </Sheet>
  );
}
