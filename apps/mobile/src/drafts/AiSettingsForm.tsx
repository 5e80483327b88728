import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { z } from "zod";

import {
  Banner,
  Button,
  Column,
  FormTextField,
  Panel,
  Screen,
  SegmentedControl,
  showToast,
  SwitchRow,
  Text,
} from "../design";
import type { AiSettingsResponse } from "../protocol";
import { OfflineBanner, useDiscardGuard } from "../state";
import { countCodePoints, createTextSchema } from "../text";
import { useSaveAiSettings } from "./useAiSettings";

const TONES = ["friendly", "formal", "brief"] as const;
const REPLY_LANGUAGES = ["auto", "km", "en"] as const;
const MAX_INSTRUCTIONS_LENGTH = 500;

interface AiSettingsFormProps {
  onSaved: () => void;
  settings: AiSettingsResponse;
}

function createAiSettingsSchema(t: TFunction) {
  return z.object({
    automaticDrafts: z.boolean(),
    instructions: createTextSchema(t, MAX_INSTRUCTIONS_LENGTH),
    replyLanguage: z.enum(REPLY_LANGUAGES),
    tone: z.enum(TONES),
  });
}

export function AiSettingsForm({ onSaved, settings }: AiSettingsFormProps) {
  const { t } = useTranslation();
  const saveSettings = useSaveAiSettings();
  const { maxAutomaticDraftsPerDay, ...savedValues } = settings;
  const { control, formState, handleSubmit, watch } = useForm({
    resetOptions: { keepDirty: true, keepDirtyValues: true },
    resolver: zodResolver(createAiSettingsSchema(t)),
    values: savedValues,
  });
  const { field: tone } = useController({ control, name: "tone" });
  const { field: replyLanguage } = useController({ control, name: "replyLanguage" });
  const { field: automaticDrafts } = useController({ control, name: "automaticDrafts" });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit((values) =>
    saveSettings.mutate(values, {
      onSuccess() {
        showToast(t("common.saved"), "success");
        disableDiscardGuard();
        onSaved();
      },
    }),
  );

  return (
    <Screen
      footer={
        <Button isLoading={saveSettings.isPending} label={t("common.save")} onPress={submitForm} />
      }
      header={<OfflineBanner />}
    >
      <Banner isRounded message={t("drafts.settings.privacy")} />
      <Panel>
        <SwitchRow
          description={t("drafts.settings.automaticHint", { max: maxAutomaticDraftsPerDay })}
          label={t("drafts.settings.automatic")}
          onValueChange={automaticDrafts.onChange}
          value={automaticDrafts.value}
        />
      </Panel>
      <Panel>
        <SegmentedControl
          label={t("drafts.settings.tone")}
          onChange={tone.onChange}
          options={TONES.map((value) => ({ label: t(`drafts.settings.tones.${value}`), value }))}
          value={tone.value}
        />
        <Column gap="xs">
          <SegmentedControl
            label={t("drafts.settings.replyLanguage")}
            onChange={replyLanguage.onChange}
            options={REPLY_LANGUAGES.map((value) => ({
              label: t(`drafts.settings.replyLanguages.${value}`),
              value,
            }))}
            value={replyLanguage.value}
          />
          <Text color="textMuted" variant="caption">
            {t("drafts.settings.replyLanguageHint")}
          </Text>
        </Column>
        <FormTextField
          control={control}
          hint={`${countCodePoints(watch("instructions"))} / ${MAX_INSTRUCTIONS_LENGTH}`}
          label={t("drafts.settings.instructions")}
          multiline
          name="instructions"
          placeholder={t("drafts.settings.instructionsPlaceholder")}
          style={styles.instructions}
        />
      </Panel>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A taller field pushes its counter and error off a small screen.
  instructions: { maxHeight: 180 },
});
