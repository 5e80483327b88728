import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, showToast } from "../design";
import { ErrorBanner, useNow } from "../state";
import { useRequestCode } from "./mutations";

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  email: string;
  onResent: () => void;
}

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps) {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const now = useNow(1_000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.floor(Math.max(0, now - sentAt) / 1_000);

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        setSentAt(Date.now());
        showToast(t("auth.codeResent"));
        onResent();
      },
    });
  }

  return (
    <>
      <ErrorBanner error={requestCode.error} />
      <Button
        disabled={remainingSeconds > 0}
        isLoading={requestCode.isPending}
        label={
          remainingSeconds > 0
            ? t("auth.resendIn", { seconds: remainingSeconds })
            : t("auth.resend")
        }
        onPress={resendCode}
        variant="secondary"
      />
    </>
  );
}
