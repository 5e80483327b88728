import { useTranslation } from "react-i18next";

import { PagePicker, StepList, useFacebookLogin } from "../channels";
import { Banner, Button, Panel, Screen, Text } from "../design";
import type { ScreenProps } from "../navigation";
import { ErrorBanner } from "../state";

export function LinkMessengerScreen({ navigation, route }: ScreenProps<"LinkMessenger">) {
  const { t } = useTranslation();
  const { error, failure, isPending, linkToken, startLogin } = useFacebookLogin(route.params);

  if (linkToken) {
    return (
      <Screen
        footer={
          <Button
            label={t("channels.messenger.logInAgain")}
            onPress={startLogin}
            variant="secondary"
          />
        }
        layout="list"
      >
        <PagePicker linkToken={linkToken} onLinked={navigation.goBack} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={error} />
          {failure && (
            <Banner
              isRounded
              message={t(`channels.messenger.loginFailures.${failure}`)}
              tone="warning"
            />
          )}
          <Button
            isLoading={isPending}
            label={t("channels.messenger.logIn")}
            onPress={startLogin}
          />
        </>
      }
    >
      <Panel title={t("channels.messenger.loginTitle")}>
        <StepList
          steps={[
            t("channels.messenger.accountStep"),
            t("channels.messenger.selectStep"),
            t("channels.messenger.permissionStep"),
          ]}
        />
      </Panel>
      <Text color="textMuted" variant="caption">
        {t("channels.messenger.privacyHint")}
      </Text>
    </Screen>
  );
}
