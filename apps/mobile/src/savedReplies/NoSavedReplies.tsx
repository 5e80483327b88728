import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../design";

export function NoSavedReplies() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={MessageSquareText}
      message={t("savedReplies.emptyMessage")}
      title={t("savedReplies.emptyTitle")}
    />
  );
}
