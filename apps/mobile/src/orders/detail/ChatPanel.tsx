import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Avatar, ListPanel, ListRow } from "../../design";
import { useConversation } from "../../inbox";
import type { Order } from "../order";
import { formatCustomerName } from "../orderLabels";
import { SummaryActions } from "./SummaryActions";

interface ChatPanelProps {
  conversationId: string;
  order: Order;
}

export function ChatPanel({ conversationId, order }: ChatPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: conversation } = useConversation(conversationId);
  const name = formatCustomerName(t, order);
  const openChat = () => navigation.navigate("Conversation", { conversationId }, { pop: true });
  return (
    <ListPanel>
      <ListRow
        hasChevron
        leading={<Avatar name={name} size={40} uri={conversation?.customer.avatarUrl} />}
        onPress={openChat}
        subtitle={t("orders.detail.openChat")}
        title={name}
      />
      {conversation && (
        <SummaryActions conversation={conversation} onOpenChat={openChat} order={order} />
      )}
    </ListPanel>
  );
}
