import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Chip } from "../design";
import { useIsOnline } from "../state";
import { useCurrentDraft, useRequestDraft } from "./draftQueries";

interface DraftButtonProps {
  conversationId: string;
}

export function DraftButton({ conversationId }: DraftButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isGenerating } = useCurrentDraft(conversationId);
  const requestDraft = useRequestDraft(conversationId);
  return (
    <Chip
      disabled={!isOnline || isGenerating}
      icon={Sparkles}
      label={t("drafts.request")}
      onPress={() => {
        Keyboard.dismiss();
        requestDraft.mutate(null);
      }}
    />
  );
}
