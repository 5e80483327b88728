import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { Button, Screen } from "../design";
import type { TabScreenProps } from "../navigation";
import { type Order, OrderList, StatusTabs } from "../orders";
import { SyncBanner } from "../sync";

export function OrdersScreen({ navigation, route }: TabScreenProps<"Orders">) {
  const { t } = useTranslation();
  const status = route.params?.status ?? "pending";
  const openOrder = ({ id }: Order) => navigation.navigate("OrderDetail", { orderId: id });
  const header = (
    <>
      <StatusTabs onChange={(value) => navigation.setParams({ status: value })} value={status} />
      <SyncBanner />
    </>
  );
  const footer = (
    <Button
      icon={Plus}
      label={t("orders.newOrder")}
      onPress={() => navigation.navigate("OrderEditor")}
    />
  );
  return (
    <Screen footer={footer} header={header} layout="list">
      <OrderList key={status} onSelect={openOrder} status={status} />
    </Screen>
  );
}
