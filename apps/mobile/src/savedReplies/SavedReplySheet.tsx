import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import SendHorizontal from "lucide-react-native/icons/send-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, EmptyState, Icon, List, SearchField, Sheet, spacing } from "../design";
import type { SavedReplyResponse } from "../protocol";
import { QueryFallback } from "../state";
import { buildSearchKey, filterByQuery } from "../text";
import { NoSavedReplies } from "./NoSavedReplies";
import { useSavedReplies } from "./queries";
import { SavedReplyRow } from "./SavedReplyRow";

/** Up to this many replies fit a short sheet within reach of the thumb. */
const MAX_COMPACT_REPLY_COUNT = 6;

interface SavedReplySheetProps {
  isVisible: boolean;
  onAdd: () => void;
  onClose: () => void;
  onSelect: (reply: SavedReplyResponse) => void;
}

function buildReplySearchKey({ text, title }: SavedReplyResponse): string {
  return buildSearchKey(`${title} ${text ?? ""}`);
}

export function SavedReplySheet({ isVisible, onAdd, onClose, onSelect }: SavedReplySheetProps) {
  const { t } = useTranslation();
  const query = useSavedReplies();
  const [searchText, setSearchText] = useState("");
  const replies = query.data ?? [];
  const isCompact = replies.length <= MAX_COMPACT_REPLY_COUNT;

  function closeSheet() {
    setSearchText("");
    onClose();
  }

  function renderReply(reply: SavedReplyResponse) {
    return (
      <SavedReplyRow
        key={reply.id}
        onPress={() => {
          closeSheet();
          onSelect(reply);
        }}
        reply={reply}
        trailing={<Icon color="accent" icon={SendHorizontal} />}
      />
    );
  }

  return (
    <Sheet
      footer={
        <Button
          icon={Plus}
          label={t("savedReplies.add")}
          onPress={() => {
            closeSheet();
            onAdd();
          }}
          variant="secondary"
        />
      }
      isVisible={isVisible}
      layout={isCompact ? "rows" : "list"}
      onClose={closeSheet}
      title={t("savedReplies.title")}
    >
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && <NoSavedReplies />}
      {isCompact ? (
        replies.map(renderReply)
      ) : (
        <>
          <SearchField
            containerStyle={styles.search}
            label={t("common.search")}
            onChangeText={setSearchText}
            value={searchText}
          />
          <List
            data={filterByQuery(replies, searchText, buildReplySearchKey)}
            ListEmptyComponent={<EmptyState icon={SearchX} title={t("savedReplies.noMatch")} />}
            renderItem={({ item }) => renderReply(item)}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
