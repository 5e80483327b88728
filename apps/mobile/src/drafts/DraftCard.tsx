import { useState } from "react";

import type { ConversationResponse, DraftResponse } from "../protocol";
import { useIsOnline } from "../state";
import { DraftEditor } from "./DraftEditor";
import { DraftFailure } from "./DraftFailure";
import { DraftProgress } from "./DraftProgress";
import { DraftProposal } from "./DraftProposal";
import { useCurrentDraft } from "./draftQueries";

interface DraftCardProps {
  conversation: ConversationResponse;
  isLocked: boolean;
  onEditingChange?: (isEditing: boolean) => void;
}

function hasRepliedSince(conversation: ConversationResponse, time: string): boolean {
  return !conversation.needsReply && Date.parse(conversation.lastMessageAt) > Date.parse(time);
}

export function DraftCard({ conversation, isLocked, onEditingChange }: DraftCardProps) {
  const { draft, isGenerating } = useCurrentDraft(conversation.id);
  const [editedDraft, setEditedDraft] = useState<DraftResponse | null>(null);
  const canReply = useIsOnline() && !isLocked;

  function changeEditedDraft(nextDraft: DraftResponse | null) {
    setEditedDraft(nextDraft);
    onEditingChange?.(nextDraft !== null);
  }

  if (editedDraft) {
    const isCurrent = draft?.id === editedDraft.id;
    return (
      <DraftEditor
        canReply={canReply}
        conversation={conversation}
        draft={isCurrent ? draft : { ...editedDraft, isOutdated: !!draft }}
        isReplaced={!!draft && !isCurrent}
        onClose={() => changeEditedDraft(null)}
      />
    );
  }
  if (isGenerating) {
    return <DraftProgress draftId={draft?.status === "generating" ? draft.id : null} />;
  }
  if (!draft || hasRepliedSince(conversation, draft.createdAt)) {
    return null;
  }
  if (draft.status === "proposed") {
    return (
      <DraftProposal
        canReply={canReply}
        draft={draft}
        key={draft.id}
        onEdit={() => changeEditedDraft(draft)}
      />
    );
  }
  if (draft.status === "failed" && !isLocked) {
    return <DraftFailure draft={draft} />;
  }
  return null;
}
