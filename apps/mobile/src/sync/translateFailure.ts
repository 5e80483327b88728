import type { TFunction } from "i18next";

import { translateErrorCode } from "../i18n";
import type { OperationFailure } from "./operations";

export function translateFailure(t: TFunction, { code }: OperationFailure): string {
  switch (code) {
    case "missing_file":
      return t("sync.missingFile");
    case "not_found":
      return t("sync.notFound");
    case "upload_failed":
      return t("sync.uploadFailed");
    default:
      return translateErrorCode(t, code);
  }
}
