import MessageSquareText from "lucide-react-native/icons/message-square-text";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useComposerText, useReplyLock } from "../../chat";
import { Banner, ListRow, Separator } from "../../design";
import { useKhqrCurrencies } from "../../payments";
import type { ConversationResponse } from "../../protocol";
import { useShop } from "../../state";
import { useQueuedOperations } from "../../sync";
import { isOpenOrder, type Order } from "../order";
import { formatSummary } from "./orderTexts";
import { SendQrSheet } from "./SendQrSheet";

interface SummaryActionsProps {
  conversation: ConversationResponse;
  onOpenChat: () => void;
  order: Order;
}

export function SummaryActions({ conversation, onOpenChat, order }: SummaryActionsProps) {
  const { t } = useTranslation();
  const shop = useShop();
  const { appendText } = useComposerText(conversation.id);
  const [defaultQrCurrency] = useKhqrCurrencies(order.exchangeRate);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isLocked = useReplyLock(conversation) !== null;
  // The summary needs the order's number, and the server builds the QR from its own total.
  const isQueued = useQueuedOperations().some(({ entityId }) => entityId === order.id);
  const isPayable = isOpenOrder(order) && Number(order.total) > 0;

  function composeSummary() {
    appendText(formatSummary(t, order, shop));
    onOpenChat();
  }

  function finishSending() {
    setIsSheetVisible(false);
    onOpenChat();
  }

  return (
    <>
      {isPayable && defaultQrCurrency && (
        <>
          <ListRow
            color="accent"
            disabled={isLocked || isQueued}
            icon={QrCode}
            onPress={() => setIsSheetVisible(true)}
            title={t("orders.detail.sendSummaryAndQr")}
          />
          <Separator />
        </>
      )}
      <ListRow
        color="accent"
        disabled={isLocked || isQueued}
        icon={MessageSquareText}
        onPress={composeSummary}
        title={t("orders.detail.sendSummary")}
      />
      {isLocked && <Banner message={t("orders.detail.chatLocked")} />}
      {!isLocked && isQueued && <Banner message={t("orders.detail.waitingForSync")} />}
      {isSheetVisible && defaultQrCurrency && (
        <SendQrSheet
          conversation={conversation}
          defaultCurrency={defaultQrCurrency}
          onClose={() => setIsSheetVisible(false)}
          onSent={finishSending}
          order={order}
        />
      )}
    </>
  );
}
