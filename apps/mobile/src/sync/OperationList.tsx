import { FlashList } from "@shopify/flash-list";
import CirclePause from "lucide-react-native/icons/circle-pause";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListPanel, ListRow, spacing } from "../design";
import { formatDateTime } from "../i18n";
import { listBlockedOperations } from "./dependencies";
import type { QueuedOperation } from "./operations";
import { RejectedOperationPanel } from "./RejectedOperationPanel";

interface OperationListProps {
  operations: QueuedOperation[];
}

/** Lists the rejected operations first, then the others in replay order. */
export function OperationList({ operations }: OperationListProps) {
  const { t } = useTranslation();
  const blockedOperations = new Set(listBlockedOperations(operations));

  function renderOperation(operation: QueuedOperation) {
    if (operation.failure) {
      return <RejectedOperationPanel failure={operation.failure} operation={operation} />;
    }
    const isBlocked = blockedOperations.has(operation);
    return (
      <ListPanel>
        <ListRow
          icon={isBlocked ? CirclePause : CloudUpload}
          subtitle={
            isBlocked
              ? t("sync.blocked")
              : t("sync.waitingSince", { time: formatDateTime(t, operation.createdAt) })
          }
          title={operation.title}
        />
      </ListPanel>
    );
  }

  return (
    <FlashList
      contentContainerStyle={styles.content}
      data={[
        ...operations.filter((operation) => operation.failure),
        ...operations.filter((operation) => !operation.failure),
      ]}
      keyExtractor={(operation) => operation.id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => <View style={styles.item}>{renderOperation(item)}</View>}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  item: { paddingBottom: spacing.sm },
});
