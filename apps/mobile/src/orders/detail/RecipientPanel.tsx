import Truck from "lucide-react-native/icons/truck";
import { useTranslation } from "react-i18next";

import { AddressRow, PhoneRow } from "../../delivery";
import { ListPanel, ListRow } from "../../design";
import { useServices } from "../../native";
import { useShop } from "../../state";
import type { Order } from "../order";
import { formatCollectionLine, formatCourierNote } from "./orderTexts";

interface RecipientPanelProps {
  order: Order;
}

export function RecipientPanel({ order }: RecipientPanelProps) {
  const { t } = useTranslation();
  const { share } = useServices();
  const shop = useShop();
  const { recipientAddress, recipientPhone } = order;
  if (recipientAddress === "" && recipientPhone === "") {
    return null;
  }
  return (
    <ListPanel>
      {recipientPhone !== "" && <PhoneRow phone={recipientPhone} />}
      {recipientAddress !== "" && <AddressRow address={recipientAddress} />}
      {order.status !== "cancelled" && (
        <ListRow
          color="accent"
          icon={Truck}
          onPress={() => share.shareText(formatCourierNote(t, order, shop))}
          subtitle={formatCollectionLine(t, order, shop.currency)}
          title={t("orders.detail.shareCourierNote")}
        />
      )}
    </ListPanel>
  );
}
