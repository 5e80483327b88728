import { useTranslation } from "react-i18next";

import { ListRow, Text } from "../design";
import { formatAmount } from "../money";
import type { DeliveryZoneResponse } from "../protocol";
import { useShop } from "../state";
import { NotSyncedBadge } from "../sync";

interface ZoneRowProps {
  onPress: () => void;
  zone: DeliveryZoneResponse;
}

export function ZoneRow({ onPress, zone }: ZoneRowProps) {
  const { t } = useTranslation();
  const { currency } = useShop();
  const fee = Number(zone.fee) === 0 ? t("delivery.free") : formatAmount(zone.fee, currency);
  return (
    <ListRow
      hasChevron
      onPress={onPress}
      subtitle={zone.usualTime}
      title={zone.name}
      trailing={<Text variant="title">{fee}</Text>}
    >
      <NotSyncedBadge entityId={zone.id} />
    </ListRow>
  );
}
