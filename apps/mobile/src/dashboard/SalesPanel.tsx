import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Panel, Row, Text } from "../design";
import { formatDay } from "../i18n";
import { formatAmount } from "../money";
import type { DashboardResponse } from "../protocol";
import { useShop } from "../state";
import { SalesChart } from "./SalesChart";

interface SalesPanelProps {
  dashboard: DashboardResponse;
}

export function SalesPanel({ dashboard }: SalesPanelProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const days = dashboard.dailySales;
  const lastIndex = days.length - 1;
  const [selectedIndex, setSelectedIndex] = useState(lastIndex);
  const selectedDay = days[selectedIndex];
  const total = formatAmount(dashboard.paidSalesTotal, currency);

  return (
    <Panel>
      <Column accessible>
        <Row justify="space-between" wrap>
          <Text variant="title">{t("dashboard.paidSales")}</Text>
          <Text color="textMuted" variant="caption">
            {t("dashboard.orderCount", { count: dashboard.paidOrderCount })}
          </Text>
        </Row>
        <Text variant="display">{total}</Text>
      </Column>
      <SalesChart days={days} onSelect={setSelectedIndex} selectedIndex={selectedIndex} />
      {/* Thirty bars are each narrower than a thumb, so the arrows correct a near miss. */}
      {selectedDay && days.length > 1 && (
        <Row>
          <IconButton
            disabled={selectedIndex === 0}
            icon={ChevronLeft}
            label={t("dashboard.previousDay")}
            onPress={() => setSelectedIndex(selectedIndex - 1)}
            variant="secondary"
          />
          <Column accessible aria-live="polite" flex={1}>
            <Text align="center" color="accent" variant="title">
              {formatAmount(selectedDay.total, currency)}
            </Text>
            <Text align="center" color="textMuted" variant="caption">
              {`${formatDay(t, selectedDay.date)} · ${t("dashboard.orderCount", { count: selectedDay.orderCount })}`}
            </Text>
          </Column>
          <IconButton
            disabled={selectedIndex === lastIndex}
            icon={ChevronRight}
            label={t("dashboard.nextDay")}
            onPress={() => setSelectedIndex(selectedIndex + 1)}
            variant="secondary"
          />
        </Row>
      )}
    </Panel>
  );
}
