import { useTranslation } from "react-i18next";

import { Column, Panel, Row, Text } from "../design";
import { formatAmount } from "../money";
import type { DashboardResponse } from "../protocol";
import { useShop } from "../state";
import { DailySalesView } from "./DailySalesView";

interface SalesPanelProps {
  dashboard: DashboardResponse;
}

export function SalesPanel({ dashboard }: SalesPanelProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const { dailySales, paidOrderCount, paidSalesTotal, period } = dashboard;
  const hasSales = paidOrderCount > 0;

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
        {!hasSales && (
          <Text color="textMuted" variant="secondary">
            {t("dashboard.noSales")}
          </Text>
        )}
      </Column>
      {hasSales && dailySales.length > 1 && <DailySalesView days={dailySales} key={period} />}
    </Panel>
  );
}
