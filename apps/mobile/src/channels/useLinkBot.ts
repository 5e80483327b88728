import type { TFunction } from "i18next";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { hasErrorCode, unwrapData } from "../api";
import type { TelegramLink } from "../protocol";
import { useApi, useConfirm, useOnlineMutation } from "../state";
import { useReportLinkedChannel } from "./useReportLinkedChannel";

/** The server finds the token in the pasted text, so any text is submitted. */
export function createBotTokenSchema(t: TFunction) {
  return z.object({ botToken: z.string().trim().min(1, t("channels.telegram.tokenRequired")) });
}

export function useLinkBot(onLinked: () => void) {
  const { t } = useTranslation();
  const api = useApi();
  const confirmAction = useConfirm();
  const { error, isPending, mutate } = useOnlineMutation({
    hasErrorToast: false,
    mutationFn: (body: TelegramLink) => unwrapData(api.POST("/channels/telegram", { body })),
    onSuccess: useReportLinkedChannel(),
  });

  function confirmWebhookReplacement() {
    return confirmAction({
      confirmLabel: t("channels.telegram.replaceConfirm"),
      isDestructive: false,
      message: t("channels.telegram.replaceMessage"),
      title: t("channels.telegram.replaceTitle"),
    });
  }

  function linkBot(botToken: string, replaceWebhook = false) {
    mutate(
      { botToken, replaceWebhook },
      {
        async onError(linkError) {
          if (hasErrorCode(linkError, "bot_has_webhook") && (await confirmWebhookReplacement())) {
            linkBot(botToken, true);
          }
        },
        onSuccess: () => onLinked(),
      },
    );
  }

  return { error, isPending, linkBot };
}
