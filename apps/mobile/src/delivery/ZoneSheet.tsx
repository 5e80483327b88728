import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

import { Button, FormTextField, Sheet } from "../design";
import { FormAmountField, formatAmountInput } from "../money";
import type { DeliveryZoneResponse } from "../protocol";
import { useConfirm, useGuardedClose, useShop } from "../state";
import {
  type OperationInput,
  useBlockedOperations,
  useQueueMutation,
  useWriteQueue,
} from "../sync";
import { useDeliveryZones } from "./useDeliveryZones";
import { buildDeleteOperation, buildSaveOperation } from "./zoneOperations";
import { createZoneSchema } from "./zoneSchema";

interface ZoneSheetProps {
  onClose: () => void;
  /** Omitted for a new zone. */
  zone?: DeliveryZoneResponse;
}

export function ZoneSheet({ onClose, zone }: ZoneSheetProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { currency } = useShop();
  const { zones } = useDeliveryZones();
  const queue = useWriteQueue();
  const [zoneId] = useState(() => zone?.id ?? createUuid());
  // Each operation replaces the whole zone, so it supersedes the blocked ones.
  const replacedIds = useBlockedOperations(zoneId).map(({ id }) => id);
  const write = useQueueMutation(async (operation: OperationInput) => {
    await queue.enqueueOperations([operation], replacedIds);
    onClose();
  });
  const otherNames = zones.filter(({ id }) => id !== zoneId).map(({ name }) => name);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      fee: zone ? formatAmountInput(zone.fee, currency) : "",
      name: zone?.name ?? "",
      usualTime: zone?.usualTime ?? "",
    },
    resolver: zodResolver(createZoneSchema(t, currency, otherNames)),
  });
  const requestClose = useGuardedClose(formState.isDirty, onClose);

  const saveZone = handleSubmit((fields) =>
    write.mutate(buildSaveOperation(t, { ...fields, id: zoneId })),
  );

  async function deleteZone(target: DeliveryZoneResponse) {
    const isConfirmed = await confirmAction({
      confirmLabel: t("common.delete"),
      message: t("delivery.deleteMessage"),
      title: t("delivery.deleteTitle", { name: target.name }),
    });
    if (isConfirmed) {
      write.mutate(buildDeleteOperation(t, target));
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
