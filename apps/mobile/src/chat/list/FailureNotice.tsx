import type { TFunction } from "i18next";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { unwrapData } from "../../api";
import { Button, Column, IconButton, Row, spacing, Text } from "../../design";
import { translateErrorCode } from "../../i18n";
import { useApi, useConfirm, useOnlineMutation } from "../../state";
import type { ChatMessage } from "../chatMessage";
import { useChatStores } from "../ChatProvider";
import { useCacheMessage } from "../history/useCacheMessage";
import type { MessageRowData } from "./messageRows";

function translateFailure(t: TFunction, { failureReason, outboxFailure }: ChatMessage): string {
  if (failureReason) {
    return t(`chat.failureReasons.${failureReason}`, t("common.unexpectedError"));
  }
  switch (outboxFailure) {
    case "missing_file":
      return t("chat.fileMissing");
    case "server_unreachable":
      return t("chat.serverUnreachable");
    default:
      return translateErrorCode(t, outboxFailure);
  }
}

export function FailureNotice({ messages }: Pick<MessageRowData, "messages">) {
  const { t } = useTranslation();
  const api = useApi();
  const confirmAction = useConfirm();
  const { outbox } = useChatStores();
  const cacheMessage = useCacheMessage();

  const retry = useOnlineMutation({
    async mutationFn() {
      for (const message of messages) {
        if (message.outboxFailure) {
          outbox.retryEntry(message);
        } else {
          const params = { path: { message_id: message.id } };
          cacheMessage(await unwrapData(api.POST("/messages/{message_id}/retry", { params })));
        }
      }
    },
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      confirmLabel: t("common.delete"),
      title: t("chat.deleteTitle"),
    });
    if (isConfirmed) {
      messages.forEach(({ id }) => outbox.removeEntry(id));
    }
  }

  return (
    <Column align="flex-end" style={styles.notice}>
      <Text align="right" color="danger" role="alert" variant="caption">
        {translateFailure(t, messages[0])}
      </Text>
      <Row gap="xs">
        {!!messages[0].outboxFailure && (
          <IconButton
            color="textMuted"
            icon={Trash}
            label={t("chat.deleteMessage")}
            onPress={confirmDeletion}
          />
        )}
        <Button
          icon={RotateCw}
          isCompact
          isLoading={retry.isPending}
          label={t("common.retry")}
          onPress={() => retry.mutate()}
          variant="ghost"
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { maxWidth: "84%", paddingTop: spacing.xs },
});
