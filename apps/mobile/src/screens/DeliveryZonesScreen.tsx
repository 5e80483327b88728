import Plus from "lucide-react-native/icons/plus";
import Truck from "lucide-react-native/icons/truck";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MAX_ZONE_COUNT, useDeliveryZones, ZoneRow, ZoneSheet } from "../delivery";
import { Button, EmptyState, ListPanel, Screen, showToast, Text } from "../design";
import type { DeliveryZoneResponse } from "../protocol";
import { QueryFallback } from "../state";
import { SyncBanner } from "../sync";

export function DeliveryZonesScreen() {
  const { t } = useTranslation();
  const { query, zones } = useDeliveryZones();
  const [sheet, setSheet] = useState<{ zone?: DeliveryZoneResponse } | null>(null);

  function addZone() {
    if (zones.length < MAX_ZONE_COUNT) {
      setSheet({});
    } else {
      showToast(t("errors.too_many_delivery_zones"), "warning");
    }
  }

  const emptyState = (
    <EmptyState icon={Truck} message={t("delivery.explanation")} title={t("delivery.emptyTitle")} />
  );
  return (
    <Screen
      footer={<Button icon={Plus} label={t("delivery.addZone")} onPress={addZone} />}
      header={<SyncBanner />}
    >
      {zones.length === 0 && (query.data ? emptyState : <QueryFallback query={query} />)}
      {zones.length > 0 && (
        <>
          <Text color="textMuted" variant="secondary">
            {t("delivery.explanation")}
          </Text>
          <ListPanel>
            {zones.map((zone) => (
              <ZoneRow key={zone.id} onPress={() => setSheet({ zone })} zone={zone} />
            ))}
          </ListPanel>
        </>
      )}
      {sheet && <ZoneSheet onClose={() => setSheet(null)} zone={sheet.zone} />}
    </Screen>
  );
}
