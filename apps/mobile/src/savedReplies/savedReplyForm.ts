import type { TFunction } from "i18next";
import { z } from "zod";

import type { LocalFile } from "../native";
import type { SavedReplyResponse } from "../protocol";
import { createTextSchema, normalizeInput } from "../text";

const MAX_TITLE_LENGTH = 60;
const MAX_TEXT_LENGTH = 2000;

export interface FormMedia {
  durationSec?: number | null;
  /** Set until the media is uploaded. */
  file?: LocalFile;
  id: string;
  uri: string;
}

export function createSavedReplySchema(t: TFunction) {
  return z
    .object({
      image: z.custom<FormMedia>().nullable(),
      kind: z.enum(["text", "image", "voice"]),
      text: z.string().trim(),
      title: createTextSchema(t, MAX_TITLE_LENGTH, t("savedReplies.titleRequired")),
      voice: z.custom<FormMedia>().nullable(),
    })
    .refine(({ kind, text }) => kind !== "text" || normalizeInput(text) !== "", {
      error: t("savedReplies.textRequired"),
      path: ["text"],
    })
    .refine(({ kind, text }) => kind === "voice" || text.length <= MAX_TEXT_LENGTH, {
      error: t("common.tooLong", { max: MAX_TEXT_LENGTH }),
      path: ["text"],
    })
    .refine(({ image, kind }) => kind !== "image" || image !== null, {
      error: t("savedReplies.photoRequired"),
      path: ["image"],
    })
    .refine(({ kind, voice }) => kind !== "voice" || voice !== null, {
      error: t("savedReplies.voiceRequired"),
      path: ["voice"],
    });
}

export type SavedReplyFormValues = z.infer<ReturnType<typeof createSavedReplySchema>>;

export function buildFormValues(reply: SavedReplyResponse | undefined): SavedReplyFormValues {
  const media = reply?.media
    ? { durationSec: reply.media.durationSec, id: reply.media.id, uri: reply.media.thumbnailUrl }
    : null;
  return {
    image: reply?.kind === "image" ? media : null,
    kind: reply?.kind ?? "text",
    text: reply?.text ?? "",
    title: reply?.title ?? "",
    voice: reply?.kind === "voice" ? media : null,
  };
}
