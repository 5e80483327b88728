import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Button, FormTextField, Sheet } from "../design";
import { formatAmountInput, FormAmountField } from "../money";
import { useServices } from "../native";
import type { DeliveryZoneResponse } from "../protocol";
import { useConfirmDiscard, useShop } from "../state";
import { useDeliveryZones } from "./useDeliveryZones";
import { useZoneWrite } from "./useZoneWrite";
import { buildDeleteOperation, buildSaveOperation } from "./zoneOperations";
import { createZoneSchema, MAX_ZONE_TEXT_LENGTH } from "./zoneSchema";

interface ZoneSheetProps {
  onClose: () => void;
  /** Omitted for a new zone. */
  zone?: DeliveryZoneResponse;
}

export function ZoneSheet({ onClose, zone }: ZoneSheetProps) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { currency } = useShop();
  const { zones } = useDeliveryZones();
  const confirmDiscard = useConfirmDiscard();
  const write = useZoneWrite(onClose);
  const [zoneId] = useState(() => zone?.id ?? createUuid());
  const otherNames = zones.filter(({ id }) => id !== zoneId).map(({ name }) => name);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      fee: zone ? formatAmountInput(zone.fee, currency) : "",
      name: zone?.name ?? "",
      usualTime: zone?.usualTime ?? "",
    },
    resolver: zodResolver(createZoneSchema(t, currency, otherNames)),
  });
  const { isDirty } = formState;

  const saveZone = handleSubmit((fields) =>
    write.mutate(buildSaveOperation(t, { ...fields, id: zoneId })),
  );

  async function deleteZone(target: DeliveryZoneResponse) {
    const isConfirmed = await dialogs.confirm({
      cancelLabel: t("common.cancel"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
      message: t("delivery.deleteMessage"),
      title: t("delivery.deleteTitle", { name: target.name }),
    });
    if (isConfirmed) {
      write.mutate(buildDeleteOperation(t, target));
    }
  }

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      footer={<Button isLoading={write.isPending} label={t("common.save")} onPress={saveZone} />}
      isVisible
      onClose={requestClose}
      title={zone ? t("delivery.editZone") : t("delivery.addZone")}
    >
      <FormTextField
        control={control}
        label={t("delivery.name")}
        maxLength={MAX_ZONE_TEXT_LENGTH}
        name="name"
        placeholder={t("delivery.namePlaceholder")}
      />
      <FormAmountField
        control={control}
        hint={t("delivery.feeHint")}
        label={t("delivery.fee")}
        name="fee"
      />
      <FormTextField
        control={control}
        label={t("delivery.usualTime")}
        maxLength={MAX_ZONE_TEXT_LENGTH}
        name="usualTime"
        placeholder={t("delivery.usualTimePlaceholder")}
      />
      {zone && (
        <Button
          label={t("delivery.deleteZone")}
          onPress={() => deleteZone(zone)}
          variant="danger"
        />
      )}
    </Sheet>
  );
}
