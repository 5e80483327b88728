import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";

import { createThemedStyles, Icon, Row, spacing, Text, TOUCH_TARGET_SIZE } from "../design";
import { formatAmount } from "../money";
import type { ConversationResponse } from "../protocol";
import { useShop } from "../state";
import { NotSyncedBadge } from "../sync";
import { useCustomerOrders } from "./data/queries";
import { isOpenOrder } from "./order";
import { formatOrderTitle } from "./orderLabels";
import { StatusBadge } from "./StatusBadge";

interface OpenOrderBarProps {
  conversation: ConversationResponse;
}

/** The customer's newest order that is neither paid nor cancelled. */
export function OpenOrderBar({ conversation }: OpenOrderBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { currency } = useShop();
  const { orders } = useCustomerOrders(conversation.customerId);
  const [order, ...otherOrders] = orders.filter(isOpenOrder);
  if (order === undefined) {
    return null;
  }
  const total = formatAmount(order.total, currency);
  return (
    <Pressable
      aria-label={`${formatOrderTitle(t, order)}, ${t(`orders.statuses.${order.status}`)}, ${total}`}
      onPress={() => navigation.navigate("OrderDetail", { orderId: order.id })}
      role="button"
      style={({ pressed }) => [styles.bar, pressed && styles.pressed]}
    >
      <Icon color="textMuted" icon={ReceiptText} />
      <Row flex={1} wrap>
        {order.number !== null && <Text variant="label">#{order.number}</Text>}
        <StatusBadge status={order.status} />
        <NotSyncedBadge entityId={order.id} />
        {otherOrders.length > 0 && (
          <Text color="textMuted" variant="caption">
            {t("orders.moreOpenOrders", { orderCount: otherOrders.length })}
          </Text>
        )}
      </Row>
      <Text variant="label">{total}</Text>
      <Icon color="textMuted" icon={ChevronRight} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    bar: {
      alignItems: "center",
      backgroundColor: colors.surface,
      borderBottomColor: colors.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
      flexDirection: "row",
      gap: spacing.sm,
      minHeight: TOUCH_TARGET_SIZE,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    pressed: { backgroundColor: colors.pressed },
  }),
);
