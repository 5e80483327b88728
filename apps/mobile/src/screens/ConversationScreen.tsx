import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import {
  Composer,
  ConversationTitle,
  MessageList,
  ReplyNotice,
  SavedReplyButton,
  useReplyLock,
} from "../chat";
import { Button, ChipBar, Screen, Separator } from "../design";
import { useConversation } from "../inbox";
import type { ScreenProps } from "../navigation";
import type { ConversationResponse } from "../protocol";
import { OfflineBanner, QueryFallback } from "../state";

interface LoadedConversationProps {
  conversation: ConversationResponse;
  initialMessageId?: string;
}

function LoadedConversation({ conversation, initialMessageId }: LoadedConversationProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lock = useReplyLock(conversation);

  useLayoutEffect(() => {
    const orderParams = { conversationId: conversation.id, customerId: conversation.customerId };
    navigation.setOptions({
      headerRight: () => (
        <Button
          accessibilityLabel={t("chat.createOrder")}
          icon={Plus}
          isCompact
          label={t("chat.createOrderShort")}
          onPress={() => navigation.navigate("OrderEditor", orderParams)}
          variant="ghost"
        />
      ),
      headerTitle: () => <ConversationTitle conversation={conversation} onPress={() => {}} />,
    });
  }, [conversation, navigation, t]);

  return (
    <Screen layout="list">
      <Separator />
      <OfflineBanner message={t("common.offlineMessages")} />
      <MessageList conversation={conversation} initialMessageId={initialMessageId} />
      <ReplyNotice conversation={conversation} lock={lock} />
      {lock === null && (
        <>
          <ChipBar>
            <SavedReplyButton conversationId={conversation.id} />
          </ChipBar>
          <Composer conversation={conversation} />
        </>
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }: ScreenProps<"Conversation">) {
  const { conversationId, messageId } = route.params;
  const query = useConversation(conversationId);
  if (!query.data) {
    return (
      <Screen layout="list">
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <LoadedConversation
      conversation={query.data}
      initialMessageId={messageId}
      key={conversationId}
    />
  );
}
