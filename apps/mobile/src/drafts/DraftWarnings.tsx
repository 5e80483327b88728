import { useTranslation } from "react-i18next";

import { Banner } from "../design";
import { formatAmount } from "../money";
import type { DraftResponse } from "../protocol";

interface DraftWarningsProps {
  draft: DraftResponse;
}

export function DraftWarnings({ draft }: DraftWarningsProps) {
  const { t } = useTranslation();
  const amounts = draft.unverifiedAmounts.map(({ amount, currency }) =>
    formatAmount(amount, currency),
  );
  return (
    <>
      {amounts.length > 0 && (
        <Banner
          isRounded
          message={t("drafts.unverifiedAmounts", { amounts: amounts.join(" · ") })}
          tone="warning"
        />
      )}
      {draft.isOutdated && <Banner isRounded message={t("drafts.outdated")} tone="accent" />}
    </>
  );
}
