import CircleAlert from "lucide-react-native/icons/circle-alert";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { Icon, IconButton } from "../design";
import type { DraftResponse } from "../protocol";
import { DraftFrame } from "./DraftFrame";
import { useRejectDraft, useRequestDraft } from "./draftQueries";

interface DraftFailureProps {
  draft: DraftResponse;
}

export function DraftFailure({ draft }: DraftFailureProps) {
  const { t } = useTranslation();
  const requestDraft = useRequestDraft(draft.conversationId);
  const rejectDraft = useRejectDraft();
  return (
    <DraftFrame
      actions={
        <>
          <IconButton
            color="textMuted"
            icon={RefreshCw}
            label={t("drafts.regenerate")}
            onPress={() => requestDraft.mutate(draft.productId)}
          />
          <IconButton
            color="textMuted"
            icon={X}
            isLoading={rejectDraft.isPending}
            label={t("common.close")}
            onPress={() => rejectDraft.mutate(draft.id)}
          />
        </>
      }
      leading={<Icon color="danger" icon={CircleAlert} />}
      title={t("drafts.failed")}
    />
  );
}
