import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "../../design";
import { useChatStores } from "../ChatProvider";

/** Leads to the oldest failed outbox entry, which the server's inbox knows nothing about. */
export function UnsentMessageBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const conversationId = useStore(
    useChatStores().outbox.store,
    ({ entries }) => entries.find((entry) => entry.failure)?.conversationId,
  );
  if (conversationId === undefined) {
    return null;
  }
  return (
    <Banner
      actionLabel={t("common.view")}
      message={t("chat.unsentBanner")}
      onAction={() => navigation.navigate("Conversation", { conversationId })}
      tone="danger"
    />
  );
}
