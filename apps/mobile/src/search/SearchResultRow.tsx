import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";

import { formatPhone } from "../delivery";
import { ListRow, Text, Thumbnail } from "../design";
import { formatListTime } from "../i18n";
import { CustomerAvatar, formatSnippet } from "../inbox";
import { formatAmount } from "../money";
import type { SearchResult } from "../protocol";
import { useShop } from "../state";

export interface SearchResultActions {
  onOpenConversation: (conversationId: string, messageId?: string) => void;
  onOpenOrder: (orderId: string) => void;
}

interface SearchResultRowProps extends SearchResultActions {
  result: SearchResult;
}

export function SearchResultRow({
  onOpenConversation,
  onOpenOrder,
  result: { conversation, message, order },
}: SearchResultRowProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  if (order) {
    return (
      <ListRow
        leading={<Thumbnail icon={ReceiptText} size={48} />}
        onPress={() => onOpenOrder(order.id)}
        subtitle={conversation?.customer.name}
        title={t("orders.numberedOrder", { number: order.number })}
        trailing={<Text variant="title">{formatAmount(order.total, currency)}</Text>}
      />
    );
  }
  const phone = conversation?.customer.phone;
  const customerSubtitle = phone ? formatPhone(phone) : t("search.customer");
  return (
    conversation && (
      <ListRow
        leading={<CustomerAvatar conversation={conversation} />}
        onPress={() => onOpenConversation(conversation.id, message?.id)}
        subtitle={message ? formatSnippet(t, message) : customerSubtitle}
        title={conversation.customer.name}
        trailing={
          <Text color="textMuted" variant="caption">
            {formatListTime(t, message?.createdAt ?? conversation.lastMessageAt)}
          </Text>
        }
      />
    )
  );
}
