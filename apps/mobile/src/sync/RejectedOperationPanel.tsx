import { CommonActions, useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Banner, Button, Column, Panel, Row, Text } from "../design";
import { formatDateTime } from "../i18n";
import { useConfirm } from "../state";
import { listDiscardedOperations } from "./dependencies";
import { useQueuedOperations, useQueueMutation, useWriteQueue } from "./hooks";
import type { OperationFailure, QueuedOperation } from "./operations";
import { translateFailure } from "./translateFailure";

interface RejectedOperationPanelProps {
  failure: OperationFailure;
  operation: QueuedOperation;
}

export function RejectedOperationPanel({ failure, operation }: RejectedOperationPanelProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const queue = useWriteQueue();
  const dependantCount = listDiscardedOperations(useQueuedOperations(), operation).length - 1;
  const retry = useQueueMutation(() => queue.setFailure(operation.id, undefined));
  const discard = useQueueMutation(() => queue.discardOperation(operation));
  const { dependsOn = [], editorRoute, isCreation } = operation;
  const isEntityDeleted = failure.code === "not_found" && !isCreation && dependsOn.length === 0;

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      confirmLabel: t("common.discard"),
      message:
        dependantCount > 0
          ? t("sync.discardDependants", { count: dependantCount })
          : t("sync.discardMessage"),
      title: t("sync.discardTitle"),
    });
    if (isConfirmed) {
      discard.mutate();
    }
  }

  return (
    <Panel>
      <Column>
        <Text variant="title">{operation.title}</Text>
        <Text color="textMuted" variant="caption">
          {formatDateTime(t, operation.createdAt)}
        </Text>
      </Column>
      <Banner isRounded message={translateFailure(t, failure)} tone="danger" />
      {editorRoute && !isEntityDeleted && (
        <Button
          icon={Pencil}
          label={t("sync.correct")}
          onPress={() =>
            navigation.dispatch(CommonActions.navigate(editorRoute.name, editorRoute.params))
          }
          variant="secondary"
        />
      )}
      <Row align="stretch" gap="md">
        <Button
          isCompact
          label={t("common.retry")}
          onPress={() => retry.mutate()}
          style={styles.button}
          variant="secondary"
        />
        <Button
          isCompact
          label={t("common.discard")}
          onPress={confirmDiscard}
          style={styles.button}
          variant="danger"
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
