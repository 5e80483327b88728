import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { unwrapData } from "../api";
import { uploadMedia } from "../media";
import { useServices } from "../native";
import type { SavedReplyContent, SavedReplyResponse } from "../protocol";
import { updateQueryData, upsertItem, useApi, useOnlineMutation } from "../state";
import type { SavedReplyFormValues } from "./savedReplyForm";

const SAVED_REPLIES_QUERY_KEY = ["savedReplies"];

export function useSavedReplies() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: async ({ signal }) => (await unwrapData(api.GET("/saved-replies", { signal }))).items,
    queryKey: SAVED_REPLIES_QUERY_KEY,
  });
}

/** Updates the reply `replyId`, or creates one if it is undefined. */
export function useSaveReply(replyId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files } = useServices();
  const [newReplyId] = useState(() => createUuid());

  async function uploadContent(values: SavedReplyFormValues): Promise<SavedReplyContent> {
    const { kind, text, title } = values;
    const media = kind === "text" ? null : values[kind];
    if (media?.file) {
      await uploadMedia(api, files, media.file, media.id);
    }
    return { kind, mediaId: media?.id, text: kind === "voice" || text === "" ? null : text, title };
  }

  return useOnlineMutation({
    async mutationFn(values: SavedReplyFormValues) {
      const body = await uploadContent(values);
      if (replyId === undefined) {
        return unwrapData(api.POST("/saved-replies", { body: { ...body, id: newReplyId } }));
      }
      const params = { path: { saved_reply_id: replyId } };
      return unwrapData(api.PUT("/saved-replies/{saved_reply_id}", { body, params }));
    },
    onSuccess: (reply) =>
      updateQueryData<SavedReplyResponse[]>(queryClient, SAVED_REPLIES_QUERY_KEY, (replies) =>
        upsertItem(replies, reply),
      ),
  });
}

export function useDeleteReply() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (replyId: string) =>
      api.DELETE("/saved-replies/{saved_reply_id}", {
        params: { path: { saved_reply_id: replyId } },
      }),
    onSuccess: (_response, replyId) =>
      updateQueryData<SavedReplyResponse[]>(queryClient, SAVED_REPLIES_QUERY_KEY, (replies) =>
        replies.filter(({ id }) => id !== replyId),
      ),
  });
}
