import { useNavigation } from "@react-navigation/native";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "../../design";
import { SavedReplySheet } from "../../savedReplies";
import { useIsOnline } from "../../state";
import { useSendMessage } from "../outbox/hooks";

interface SavedReplyButtonProps {
  conversationId: string;
}

export function SavedReplyButton({ conversationId }: SavedReplyButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const sendMessage = useSendMessage(conversationId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        aria-label={t("savedReplies.title")}
        disabled={!isOnline}
        icon={MessageSquareText}
        label={t("chat.savedRepliesShort")}
        onPress={() => setIsSheetVisible(true)}
      />
      <SavedReplySheet
        isVisible={isSheetVisible}
        onAdd={() => navigation.navigate("SavedReplyEditor")}
        onClose={() => setIsSheetVisible(false)}
        onSelect={({ kind, media, text }) => sendMessage({ kind, media, text })}
      />
    </>
  );
}
