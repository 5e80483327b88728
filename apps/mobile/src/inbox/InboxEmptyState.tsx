import CheckCheck from "lucide-react-native/icons/check-check";
import Link from "lucide-react-native/icons/link";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";

import { useChannels } from "../channels";
import { Button, EmptyState } from "../design";
import type { InboxFilter } from "./conversationList";

interface InboxEmptyStateProps {
  filter: InboxFilter;
  onLinkChannel: () => void;
}

export function InboxEmptyState({ filter, onLinkChannel }: InboxEmptyStateProps) {
  const { t } = useTranslation();
  const { data: channels } = useChannels();
  if (filter === "unread" || filter === "needs_reply") {
    return <EmptyState icon={CheckCheck} title={t(`inbox.emptyFilters.${filter}`)} />;
  }
  const linkedChannels = channels?.filter(
    ({ status, type }) => status !== "disconnected" && (filter === "all" || filter === type),
  );
  if (linkedChannels?.length === 0) {
    return (
      <EmptyState
        icon={Link}
        message={t(`inbox.linkPrompts.${filter}`)}
        title={t("inbox.emptyTitle")}
      >
        <Button label={t("inbox.linkChannel")} onPress={onLinkChannel} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={MessagesSquare}
      message={t("inbox.emptyMessage")}
      title={t("inbox.emptyTitle")}
    />
  );
}
