import { useTranslation } from "react-i18next";

import { Column, Panel, Row, Text } from "../design";
import { formatAmount } from "../money";
import type { DailySales, DashboardResponse } from "../protocol";
import { useShop } from "../state";
import { DailySalesView } from "./DailySalesView";

interface SalesPanelProps {
  chartDays: DailySales[];
  dashboard: DashboardResponse;
}

export function SalesPanel({ chartDays, dashboard }: SalesPanelProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { paidOrderCount, paidSalesTotal, period } = dashboard;

  return (
    <Panel>
      <Column accessible>
        <Row justify="space-between" wrap>
          <Text variant="title">{t("dashboard.paidSales")}</Text>
          <Text color="textMuted" variant="caption">
            {t("dashboard.orderCount", { count: paidOrderCount })}
          </Text>
        </Row>
        <Text variant="display">{formatAmount(paidSalesTotal, currency)}</Text>
        {paidOrderCount === 0 && (
          <Text color="textMuted" variant="secondary">
            {t("dashboard.noSales")}
          </Text>
        )}
      </Column>
      {period === "today" && chartDays.length > 1 && (
        <Text color="textMuted" variant="caption">
          {t("dashboard.comparison")}
        </Text>
      )}
      <DailySalesView days={chartDays} key={period} />
    </Panel>
  );
}
