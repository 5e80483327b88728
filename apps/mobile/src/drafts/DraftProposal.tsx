import PackageSearch from "lucide-react-native/icons/package-search";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Banner, Button, Icon, IconButton, Row, Text, typography } from "../design";
import { ProductPickerSheet } from "../products";
import type { DraftResponse } from "../protocol";
import { DraftFrame } from "./DraftFrame";
import { useRejectDraft, useRequestDraft, useSendDraft } from "./draftQueries";
import { DraftWarnings } from "./DraftWarnings";

// The half line shows that the text scrolls.
const MAX_VISIBLE_LINE_COUNT = 5.5;

interface DraftProposalProps {
  canReply: boolean;
  draft: DraftResponse;
  onEdit: () => void;
}

export function DraftProposal({ canReply, draft, onEdit }: DraftProposalProps) {
  const { t } = useTranslation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const requestDraft = useRequestDraft(draft.conversationId);
  const sendDraft = useSendDraft(draft.conversationId);
  const rejectDraft = useRejectDraft();
  const canChange = canReply && !sendDraft.isPending;

  return (
    <DraftFrame
      actions={
        <>
          <IconButton
            color="textMuted"
            disabled={!canChange}
            icon={PackageSearch}
            label={t("drafts.changeProduct")}
            onPress={() => setIsPickerVisible(true)}
          />
          <IconButton
            color={draft.isOutdated ? "accent" : "textMuted"}
            disabled={!canChange}
            icon={RefreshCw}
            label={t("drafts.regenerate")}
            // A newer message can be about another product than the one that was picked.
            onPress={() => requestDraft.mutate(draft.isOutdated ? null : draft.productId)}
          />
        </>
      }
      borderColor={draft.unverifiedAmounts.length > 0 ? "warning" : "accent"}
      leading={<Icon color="accent" icon={Sparkles} />}
      title={t("drafts.title")}
    >
      <ScrollView persistentScrollbar style={styles.text}>
        <Text>{draft.text}</Text>
      </ScrollView>
      <DraftWarnings draft={draft} />
      {draft.needsProduct && !draft.isOutdated && canChange && (
        <Banner
          actionLabel={t("drafts.pickProduct")}
          isRounded
          message={t("drafts.needsProduct")}
          onAction={() => setIsPickerVisible(true)}
        />
      )}
      <Row align="stretch">
        <Button
          disabled={sendDraft.isPending}
          isCompact
          isLoading={rejectDraft.isPending}
          label={t("drafts.reject")}
          onPress={() => rejectDraft.mutate(draft.id)}
          style={styles.button}
          variant="secondary"
        />
        <Button
          disabled={!canChange}
          isCompact
          label={t("common.edit")}
          onPress={onEdit}
          style={styles.button}
          variant="secondary"
        />
        <Button
          disabled={!canReply || rejectDraft.isPending}
          isCompact
          isLoading={sendDraft.isPending}
          label={t("common.send")}
          onPress={() => sendDraft.mutate(draft)}
          style={styles.sendButton}
        />
      </Row>
      <ProductPickerSheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(product) => {
          setIsPickerVisible(false);
          requestDraft.mutate(product.id);
        }}
        title={t("drafts.pickerTitle")}
      />
    </DraftFrame>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: 64 },
  sendButton: { flexGrow: 3, minWidth: 64 },
  text: { flexGrow: 0, maxHeight: MAX_VISIBLE_LINE_COUNT * typography.body.lineHeight },
});
