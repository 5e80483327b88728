import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Column, IconButton, Row, Text } from "../design";
import { formatDay } from "../i18n";
import { formatAmount } from "../money";
import type { DailySales } from "../protocol";
import { useShop } from "../state";
import { SalesChart } from "./SalesChart";

interface DailySalesViewProps {
  days: DailySales[];
}

export function DailySalesView({ days }: DailySalesViewProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const lastIndex = days.length - 1;
  // Counted from the last day, because earlier days can be prepended after the first render.
  const [selectedOffset, setSelectedOffset] = useState(0);
  const selectedIndex = Math.max(lastIndex - selectedOffset, 0);
  const selectDay = (index: number) => setSelectedOffset(lastIndex - index);
  const selectedDay = days[selectedIndex];

  return (
    <>
      <SalesChart days={days} onSelect={selectDay} selectedIndex={selectedIndex} />
      {/* With 30 days a bar is narrower than a touch target, so the arrows also select a day. */}
      {selectedDay && (
        <Row>
          <IconButton
            disabled={selectedIndex === 0}
            icon={ChevronLeft}
            label={t("dashboard.previousDay")}
            onPress={() => selectDay(selectedIndex - 1)}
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
            onPress={() => selectDay(selectedIndex + 1)}
            variant="secondary"
          />
        </Row>
      )}
    </>
  );
}
