import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  ActivityPanel,
  DASHBOARD_PERIODS,
  type DashboardPeriod,
  OrderCountsPanel,
  SalesPanel,
  TopProductsPanel,
  useDashboard,
} from "../dashboard";
import { Column, Screen, SegmentedControl, Text } from "../design";
import { formatDateTime } from "../i18n";
import type { TabScreenProps } from "../navigation";
import { ErrorBanner, QueryFallback, usePullToRefresh } from "../state";
import { SyncBanner } from "../sync";

export function DashboardScreen({ navigation }: TabScreenProps<"Dashboard">) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<DashboardPeriod>("7d");
  const { chartDays, query } = useDashboard(period);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const dashboard = query.data;

  return (
    <Screen {...pullToRefresh} header={<SyncBanner />}>
      <SegmentedControl
        isLabelHidden
        label={t("dashboard.period")}
        onChange={setPeriod}
        options={DASHBOARD_PERIODS.map((value) => ({
          label: t(`dashboard.periods.${value}`),
          value,
        }))}
        value={period}
      />
      {dashboard === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <>
          <ErrorBanner error={query.error} />
          <Column gap="xs">
            <SalesPanel chartDays={chartDays} dashboard={dashboard} />
            <Text align="right" color="textMuted" variant="caption">
              {t("dashboard.updatedAt", { time: formatDateTime(t, dashboard.generatedAt) })}
            </Text>
          </Column>
          <OrderCountsPanel
            counts={dashboard.orderCounts}
            onSelect={(status) =>
              navigation.navigate("Tabs", { params: { status }, screen: "Orders" })
            }
          />
          {dashboard.topProducts.length > 0 && (
            <TopProductsPanel products={dashboard.topProducts} />
          )}
          <ActivityPanel dashboard={dashboard} />
        </>
      )}
    </Screen>
  );
}
