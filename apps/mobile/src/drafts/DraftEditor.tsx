import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useSendMessage } from "../chat";
import { Button, Column, Icon, Row, TextField } from "../design";
import type { ConversationResponse, DraftResponse } from "../protocol";
import { useDiscardGuard, useGuardedClose } from "../state";
import { DraftFrame } from "./DraftFrame";
import { useSendDraft } from "./draftQueries";
import { DraftWarnings } from "./DraftWarnings";

interface DraftEditorProps {
  canReply: boolean;
  conversation: ConversationResponse;
  draft: DraftResponse;
  /** An automatic draft can replace `draft` while the seller is typing. */
  isReplaced: boolean;
  onClose: () => void;
}

export function DraftEditor({
  canReply,
  conversation,
  draft,
  isReplaced,
  onClose,
}: DraftEditorProps) {
  const { t } = useTranslation();
  const [input, setInput] = useState(draft.text);
  const sendDraft = useSendDraft(conversation.id, onClose);
  const sendMessage = useSendMessage(conversation.id);
  const text = input.trim();
  const isDirty = text !== draft.text;
  const isTooLong = text.length > conversation.maxTextLength;
  const cancelEditing = useGuardedClose(isDirty, onClose);
  useDiscardGuard(isDirty);

  async function sendText() {
    if (isReplaced) {
      await sendMessage({ kind: "text", text });
      onClose();
    } else {
      sendDraft.mutate({ id: draft.id, text });
    }
  }

  return (
    <DraftFrame leading={<Icon color="accent" icon={Pencil} />} title={t("drafts.editing")}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.content}>
        <Column gap="sm">
          <TextField
            autoFocus
            error={isTooLong ? t("common.tooLong", { max: conversation.maxTextLength }) : undefined}
            isLabelHidden
            label={t("drafts.text")}
            multiline
            onChangeText={setInput}
            style={styles.input}
            value={input}
          />
          <DraftWarnings draft={draft} />
        </Column>
      </ScrollView>
      <Row align="stretch">
        <Button label={t("common.cancel")} onPress={cancelEditing} variant="secondary" />
        <Button
          disabled={!canReply || text === "" || isTooLong}
          isLoading={sendDraft.isPending}
          label={t("common.send")}
          onPress={sendText}
          style={styles.sendButton}
        />
      </Row>
    </DraftFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 0 },
  input: { maxHeight: 150 },
  sendButton: { flex: 1 },
});
