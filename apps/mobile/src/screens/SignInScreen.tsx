import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { createEmailSchema, Introduction, Logo, useRequestCode } from "../auth";
import { Banner, Button, FormTextField, Row, Screen, spacing } from "../design";
import type { ScreenProps } from "../navigation";
import { LanguageControl } from "../settings";
import { ErrorBanner, useSession } from "../state";

export function SignInScreen({ navigation }: ScreenProps<"SignIn">) {
  const { t } = useTranslation();
  const { endReason, language, pendingEmail, setLanguage } = useSession();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: pendingEmail ?? "" },
    resolver: zodResolver(createEmailSchema(t)),
  });
  const submitForm = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => navigation.navigate("SignInCode", { email }) }),
  );

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={requestCode.error} />
          <Button
            isLoading={requestCode.isPending}
            label={t("common.continue")}
            onPress={submitForm}
          />
        </>
      }
    >
      <Row justify="space-between" style={styles.topBar}>
        <Logo />
        <View style={styles.language}>
          <LanguageControl isLabelHidden onChange={setLanguage} value={language} />
        </View>
      </Row>
      <Introduction message={t("auth.tagline")} title={t("auth.appName")} />
      {endReason === "deleted" && (
        <Banner isRounded message={t("account.deleted")} tone="success" />
      )}
      {endReason === "expired" && (
        <Banner isRounded message={t("auth.sessionExpired")} tone="warning" />
      )}
      <FormTextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        control={control}
        hint={t("auth.emailHint")}
        inputMode="email"
        label={t("auth.email")}
        name="email"
        onSubmitEditing={submitForm}
        returnKeyType="go"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { minWidth: 176 },
  topBar: { marginBottom: spacing.sm },
});
