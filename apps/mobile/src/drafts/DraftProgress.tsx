import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { IconButton, useTheme } from "../design";
import { DraftFrame } from "./DraftFrame";
import { useRejectDraft } from "./draftQueries";

interface DraftProgressProps {
  /** Null until the server has accepted the request. */
  draftId: string | null;
}

export function DraftProgress({ draftId }: DraftProgressProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const rejectDraft = useRejectDraft();
  return (
    <DraftFrame
      actions={
        <IconButton
          color="textMuted"
          disabled={draftId === null}
          icon={X}
          label={t("common.cancel")}
          onPress={() => draftId && rejectDraft.mutate(draftId)}
        />
      }
      leading={<ActivityIndicator color={colors.accent} />}
      title={t("drafts.generating")}
    />
  );
}
