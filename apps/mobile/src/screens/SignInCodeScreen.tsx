import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { CODE_LENGTH, Introduction, normalizeCode, ResendCodeButton, useVerifyCode } from "../auth";
import { Button, fontFamilies, Screen, TextField } from "../design";
import { useErrorMessage } from "../i18n";
import type { ScreenProps } from "../navigation";

export function SignInCodeScreen({ route }: ScreenProps<"SignInCode">) {
  const { email } = route.params;
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const verifyCode = useVerifyCode(email);
  const [code, setCode] = useState("");

  function changeCode(text: string) {
    const nextCode = normalizeCode(text);
    if (nextCode === code || verifyCode.isPending) {
      return;
    }
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      verifyCode.mutate(nextCode);
    }
  }

  function resetForm() {
    setCode("");
    verifyCode.reset();
  }

  return (
    <Screen
      footer={
        <Button
          disabled={code.length < CODE_LENGTH}
          isLoading={verifyCode.isPending}
          label={t("auth.signIn")}
          onPress={() => verifyCode.mutate(code)}
        />
      }
    >
      <Introduction message={t("auth.codeSent", { email })} title={t("auth.codeTitle")} />
      <TextField
        autoComplete="one-time-code"
        autoFocus
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
        hint={t("auth.codeHint")}
        inputMode="numeric"
        label={t("auth.code")}
        onChangeText={changeCode}
        style={styles.code}
        value={code}
      />
      <ResendCodeButton email={email} onResent={resetForm} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fontFamilies.semibold, fontSize: 24, letterSpacing: 8, minHeight: 56 },
});
