import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../design";
import type { ConversationResponse } from "../protocol";
import { ConversationTitle } from "./ConversationTitle";

/** Puts the customer and the Create order button in the navigator's header. */
export function useConversationHeader(
  conversation: ConversationResponse,
  onTitlePress: () => void,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button
          accessibilityLabel={t("chat.createOrder")}
          icon={Plus}
          isCompact
          label={t("chat.createOrderShort")}
          onPress={() => navigation.navigate("OrderEditor", { conversationId: conversation.id })}
          variant="ghost"
        />
      ),
      headerTitle: () => <ConversationTitle conversation={conversation} onPress={onTitlePress} />,
    });
  }, [conversation, navigation, onTitlePress, t]);
}
