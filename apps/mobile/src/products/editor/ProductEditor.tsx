import { zodResolver } from "@hookform/resolvers/zod";
import Copy from "lucide-react-native/icons/copy";
import Trash from "lucide-react-native/icons/trash";
import { useMemo } from "react";
import { Controller, FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import {
  Banner,
  Button,
  FormTextField,
  Panel,
  Row,
  Screen,
  showToast,
  SwitchRow,
} from "../../design";
import { useConfirm, useDiscardGuard, useShop } from "../../state";
import { translateFailure, useQueueMutation } from "../../sync";
import { OptionsSection } from "./OptionsSection";
import { PhotosPanel } from "./PhotosPanel";
import { PricePanel } from "./PricePanel";
import { createProductSchema } from "./productSchema";
import { StockPanel } from "./StockPanel";
import type { EditorSnapshot } from "./useEditorSnapshot";
import { useProductWrites } from "./useProductWrites";

interface ProductEditorProps {
  onClose: () => void;
  onDuplicate: () => void;
  snapshot: EditorSnapshot;
}

function EditorBanner({ blockedOperations, isDuplicate, productId }: EditorSnapshot) {
  const { t } = useTranslation();
  const rejected = blockedOperations.find((operation) => operation.failure);
  if (rejected?.failure) {
    const isPhoto = rejected.entityId !== productId;
    const message = isPhoto
      ? t("products.editor.photoRejected")
      : translateFailure(t, rejected.failure);
    return <Banner message={message} tone="danger" />;
  }
  return isDuplicate ? <Banner message={t("products.editor.duplicateHint")} tone="accent" /> : null;
}

export function ProductEditor({ onClose, onDuplicate, snapshot }: ProductEditorProps) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const { currency } = useShop();
  const resolver = useMemo(() => zodResolver(createProductSchema(t, currency)), [currency, t]);
  const form = useForm({ defaultValues: snapshot.initialValues, resolver });
  const { control, formState, handleSubmit } = form;
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const { deleteProduct, saveProduct } = useProductWrites(snapshot);
  const save = useQueueMutation(saveProduct);
  const deletion = useQueueMutation(deleteProduct);

  function closeEditor(successMessage: string) {
    showToast(successMessage, "success");
    disableDiscardGuard();
    onClose();
  }

  const submitForm = handleSubmit(
    (submission) =>
      save.mutate(submission, { onSuccess: () => closeEditor(t("products.editor.saved")) }),
    () => showToast(t("common.checkFields"), "danger"),
  );

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      confirmLabel: t("common.delete"),
      message: t("products.editor.deleteMessage"),
      title: t("products.editor.deleteTitle", { name: snapshot.initialValues.name }),
    });
    if (isConfirmed) {
      deletion.mutate(undefined, { onSuccess: () => closeEditor(t("products.editor.deleted")) });
    }
  }

  return (
    <FormProvider {...form}>
      <Screen
        footer={
          <Button
            isLoading={save.isPending || save.isSuccess}
            label={t("common.save")}
            onPress={() => submitForm()}
          />
        }
        header={<EditorBanner {...snapshot} />}
      >
        <PhotosPanel />
        <Panel>
          <FormTextField control={control} label={t("products.editor.name")} name="name" />
        </Panel>
        <PricePanel />
        <OptionsSection />
        <StockPanel />
        <Panel>
          <FormTextField
            control={control}
            label={t("products.editor.description")}
            multiline
            name="description"
            placeholder={t("products.editor.descriptionPlaceholder")}
          />
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <SwitchRow
                description={t("products.editor.activeHint")}
                label={t("products.editor.active")}
                onValueChange={field.onChange}
                value={field.value}
              />
            )}
          />
        </Panel>
        {snapshot.original && (
          <Row align="stretch" gap="md">
            <Button
              icon={Copy}
              label={t("products.editor.duplicate")}
              onPress={onDuplicate}
              style={styles.button}
              variant="secondary"
            />
            <Button
              icon={Trash}
              label={t("common.delete")}
              onPress={confirmDeletion}
              style={styles.button}
              variant="danger"
            />
          </Row>
        )}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
