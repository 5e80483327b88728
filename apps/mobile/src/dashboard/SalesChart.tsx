import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { spacing, Text, useTheme } from "../design";
import { formatDay, toCambodiaTime } from "../i18n";
import { formatAmount } from "../money";
import type { DailySales } from "../protocol";
import { useShop } from "../state";

const CHART_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH_PERCENT = 10;
const MAX_LABEL_COUNT = 7;
const LABEL_WIDTH = 40;

interface SalesChartProps {
  days: DailySales[];
  onSelect: (index: number) => void;
  selectedIndex: number;
}

export function SalesChart({ days, onSelect, selectedIndex }: SalesChartProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { currency } = useShop();
  const maxTotal = Math.max(...days.map((day) => Number(day.total)));
  const columnWidthPercent = 100 / days.length;
  const barWidthPercent = Math.min(columnWidthPercent * 0.7, MAX_BAR_WIDTH_PERCENT);
  const labelInterval = Math.ceil(days.length / MAX_LABEL_COUNT);

  return (
    <View>
      <Svg height={CHART_HEIGHT} style={styles.bars} width="100%">
        {days.map((day, index) => {
          const ratio = maxTotal > 0 ? Number(day.total) / maxTotal : 0;
          const height = Math.max(ratio * CHART_HEIGHT, MIN_BAR_HEIGHT);
          return (
            <Rect
              fill={ratio > 0 ? colors.accent : colors.textMuted}
              height={height}
              key={day.date}
              opacity={index === selectedIndex ? 1 : 0.45}
              rx={3}
              width={`${barWidthPercent}%`}
              x={`${(index + 0.5) * columnWidthPercent - barWidthPercent / 2}%`}
              y={CHART_HEIGHT - height}
            />
          );
        })}
      </Svg>
      <View style={styles.columns}>
        {days.map((day, index) => (
          <Pressable
            aria-label={`${formatDay(t, day.date)}: ${formatAmount(day.total, currency)}`}
            key={day.date}
            onPress={() => onSelect(index)}
            role="button"
            style={styles.column}
          >
            {(index + 1) % labelInterval === 0 && (
              <Text align="center" color="textMuted" style={styles.label} variant="caption">
                {toCambodiaTime(day.date).day}
              </Text>
            )}
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { position: "absolute" },
  column: { alignItems: "center", flex: 1, paddingTop: CHART_HEIGHT + spacing.xs },
  columns: { flexDirection: "row" },
  label: { maxWidth: LABEL_WIDTH, width: LABEL_WIDTH },
});
