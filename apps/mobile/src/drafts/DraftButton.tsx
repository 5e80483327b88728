import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Chip } from "../design";
import type { ConversationResponse } from "../protocol";
import { useIsOnline } from "../state";
import { useCurrentDraft, useRequestDraft } from "./useDraft";

interface DraftButtonProps {
  conversation: ConversationResponse;
  isLocked?: boolean;
}

export function DraftButton({ conversation, isLocked = false }: DraftButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isGenerating } = useCurrentDraft(conversation.id);
  const requestDraft = useRequestDraft(conversation.id);
  return (
    <Chip
      disabled={isLocked || !isOnline || isGenerating}
      icon={Sparkles}
      label={t("drafts.request")}
      onPress={() => {
        Keyboard.dismiss();
        requestDraft.mutate(null);
      }}
    />
  );
}
