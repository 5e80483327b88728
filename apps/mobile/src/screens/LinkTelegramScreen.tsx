import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { hasErrorCode } from "../api";
import { BotFatherSteps, createBotTokenSchema, useLinkBot } from "../channels";
import { Button, Column, FormTextField, Screen, Text } from "../design";
import { translateErrorCode } from "../i18n";
import type { ScreenProps } from "../navigation";
import { ErrorBanner } from "../state";

const MAX_PASTED_LENGTH = 4096;

export function LinkTelegramScreen({ navigation, route }: ScreenProps<"LinkTelegram">) {
  const { t } = useTranslation();
  const { error, isPending, linkBot } = useLinkBot(navigation.goBack);
  const { control, handleSubmit } = useForm({
    defaultValues: { botToken: "" },
    resolver: zodResolver(createBotTokenSchema(t)),
  });
  const isTokenRejected = hasErrorCode(error, "token_rejected");

  return (
    <Screen
      footer={
        <>
          {!isTokenRejected && <ErrorBanner error={error} />}
          <Button
            isLoading={isPending}
            label={t("channels.telegram.submit")}
            onPress={handleSubmit(({ botToken }) => linkBot(botToken))}
          />
        </>
      }
    >
      <BotFatherSteps botUsername={route.params?.botUsername} />
      <Column>
        <FormTextField
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          control={control}
          error={isTokenRejected ? translateErrorCode(t, "token_rejected") : undefined}
          hint={t("channels.telegram.tokenHint")}
          importantForAutofill="no"
          label={t("channels.telegram.token")}
          maxLength={MAX_PASTED_LENGTH}
          multiline
          name="botToken"
          placeholder="1234567890:AAE…"
          spellCheck={false}
        />
        {isTokenRejected && (
          <Text color="textMuted" variant="caption">
            {t("channels.telegram.tokenRejectedHint")}
          </Text>
        )}
      </Column>
    </Screen>
  );
}
