import type { TFunction } from "i18next";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { ApiError, NetworkError, OfflineError } from "../api";
import type { ErrorCode } from "../protocol";
import { formatDuration } from "./timeFormat";

/** A code that is newer than this version of the app gets the general message. */
export function translateErrorCode(t: TFunction, code: ErrorCode | null | undefined): string {
  const defaultValue = t("common.unexpectedError");
  return code ? t(`errors.${code}`, { defaultValue }) : defaultValue;
}

function translateApiError(t: TFunction, { body, code }: ApiError): string {
  if (code === "wrong_code" && typeof body.attemptsLeft === "number") {
    return t("auth.attemptsLeft", { count: body.attemptsLeft });
  }
  if (code === "rate_limited" && body.retryAfterSeconds) {
    return t("common.retryAfter", { duration: formatDuration(t, body.retryAfterSeconds * 1_000) });
  }
  return code ? translateErrorCode(t, code) : t("common.serverUnreachable");
}

function translateError(t: TFunction, error: unknown): string {
  if (error instanceof OfflineError) {
    return t("common.offlineWrite");
  }
  if (error instanceof ApiError) {
    return translateApiError(t, error);
  }
  if (error instanceof NetworkError) {
    return t("common.serverUnreachable");
  }
  return t("common.unexpectedError");
}

/** Returns a function that turns any thrown value into a sentence for the seller. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => translateError(t, error), [t]);
}
