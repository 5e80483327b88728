import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ChannelErrorBanner } from "../channels";
import {
  Composer,
  MessageList,
  ReplyNotice,
  SavedReplyButton,
  SendProductButton,
  useConversationHeader,
  useIsKeyboardVisible,
  useReplyLock,
} from "../chat";
import { CustomerSheet } from "../customers";
import { Screen, Separator } from "../design";
import { DraftButton, DraftCard } from "../drafts";
import { useConversation } from "../inbox";
import type { ScreenProps } from "../navigation";
import { OpenOrderBar } from "../orders";
import type { ConversationResponse } from "../protocol";
import { OfflineBanner, QueryFallbackScreen } from "../state";

interface LoadedConversationProps {
  conversation: ConversationResponse;
  initialMessageId?: string;
}

function LoadedConversation({ conversation, initialMessageId }: LoadedConversationProps) {
  const { t } = useTranslation();
  const lock = useReplyLock(conversation);
  const isKeyboardVisible = useIsKeyboardVisible();
  const [isEditingDraft, setIsEditingDraft] = useState(false);
  const [isCustomerVisible, setIsCustomerVisible] = useState(false);
  const showCustomer = useCallback(() => setIsCustomerVisible(true), []);
  useConversationHeader(conversation, showCustomer);

  // Above the keyboard, a small phone has room only for the messages and the text being typed.
  const isDraftCollapsed = isKeyboardVisible && !isEditingDraft;

  return (
    <Screen layout="list">
      <Separator />
      <OfflineBanner message={t("common.offlineMessages")} />
      {!isKeyboardVisible && <ChannelErrorBanner channelId={conversation.channelId} />}
      {!isKeyboardVisible && <OpenOrderBar conversation={conversation} />}
      <MessageList conversation={conversation} initialMessageId={initialMessageId} />
      <View
        aria-hidden={isDraftCollapsed}
        style={isDraftCollapsed ? styles.collapsed : styles.draft}
      >
        <DraftCard
          conversation={conversation}
          isLocked={lock !== null}
          onEditingChange={setIsEditingDraft}
        />
      </View>
      <ReplyNotice conversation={conversation} lock={lock} />
      {lock === null && !isEditingDraft && (
        <Composer conversation={conversation}>
          <DraftButton conversationId={conversation.id} />
          <SavedReplyButton conversationId={conversation.id} />
          <SendProductButton conversationId={conversation.id} />
        </Composer>
      )}
      <CustomerSheet
        conversation={conversation}
        isVisible={isCustomerVisible}
        onClose={() => setIsCustomerVisible(false)}
      />
    </Screen>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<"Conversation">) {
  const query = useConversation(params.conversationId);
  if (!query.data) {
    return <QueryFallbackScreen query={query} />;
  }
  return <LoadedConversation conversation={query.data} initialMessageId={params.messageId} />;
}

const styles = StyleSheet.create({
  // `display: "none"` would also hide a sheet that the draft card has opened.
  collapsed: { height: 0, overflow: "hidden" },
  draft: { flexShrink: 1 },
});
