import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ContactFields, useDeliveryZones } from "../../delivery";
import { Chip, Panel } from "../../design";
import { formatAmountInput, FormAmountField } from "../../money";
import type { DeliveryZoneResponse } from "../../protocol";
import { useShop } from "../../state";
import { ChipGroup } from "./ChipGroup";
import type { OrderFormValues } from "./orderSchema";

export function DeliveryPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useShop();
  const { zones } = useDeliveryZones();
  const { control, setValue } = useFormContext<OrderFormValues>();
  const { field: zoneField } = useController({ control, name: "deliveryZoneName" });

  /** Pressing the selected zone clears it. */
  function toggleZone(zone: DeliveryZoneResponse) {
    const isCleared = zone.name === zoneField.value;
    const fee = isCleared ? "" : formatAmountInput(zone.fee, currency);
    zoneField.onChange(isCleared ? "" : zone.name);
    setValue("deliveryFee", fee, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <Panel title={t("orders.delivery")}>
      <ChipGroup label={t("delivery.title")}>
        {zones.map((zone) => (
          <Chip
            isSelected={zone.name === zoneField.value}
            key={zone.id}
            label={zone.name}
            onPress={() => toggleZone(zone)}
          />
        ))}
        {zones.length === 0 && (
          <Chip
            icon={Plus}
            label={t("orders.editor.addZones")}
            onPress={() => navigation.navigate("DeliveryZones")}
          />
        )}
      </ChipGroup>
      <FormAmountField
        control={control}
        label={t("orders.deliveryFee")}
        name="deliveryFee"
        placeholder="0"
        selectTextOnFocus
      />
      <ContactFields />
    </Panel>
  );
}
