import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as createUuid } from "uuid";

import { unwrapData } from "../api";
import { uploadMedia } from "../media";
import { useServices } from "../native";
import type { SavedReplyContent, SavedReplyResponse } from "../protocol";
import { updateQueryData, useApi, useOnlineMutation } from "../state";
import type { SavedReplyValues } from "./savedReplyForm";

const SAVED_REPLIES_KEY = ["savedReplies"];

export function useSavedReplies() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    async queryFn({ signal }) {
      return (await unwrapData(api.GET("/saved-replies", { signal }))).items;
    },
    queryKey: SAVED_REPLIES_KEY,
  });
}

function upsertReply(replies: SavedReplyResponse[], reply: SavedReplyResponse) {
  return replies.some(({ id }) => id === reply.id)
    ? replies.map((current) => (current.id === reply.id ? reply : current))
    : [...replies, reply];
}

/** Updates the reply `replyId`, or creates one if it is undefined. */
export function useSaveReply(replyId: string | undefined) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { files } = useServices();
  const [newReplyId] = useState(() => createUuid());

  async function uploadContent(values: SavedReplyValues): Promise<SavedReplyContent> {
    const { kind, text, title } = values;
    const media = kind === "text" ? null : values[kind];
    if (media?.file) {
      await uploadMedia(api, files, media.file, media.id);
    }
    return { kind, mediaId: media?.id, text: kind === "voice" || text === "" ? null : text, title };
  }

  return useOnlineMutation({
    async mutationFn(values: SavedReplyValues) {
      const body = await uploadContent(values);
      if (replyId === undefined) {
        return unwrapData(api.POST("/saved-replies", { body: { ...body, id: newReplyId } }));
      }
      const params = { path: { saved_reply_id: replyId } };
      return unwrapData(api.PUT("/saved-replies/{saved_reply_id}", { body, params }));
    },
    onSuccess: (reply) =>
      updateQueryData<SavedReplyResponse[]>(queryClient, SAVED_REPLIES_KEY, (replies) =>
        upsertReply(replies, reply),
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
      updateQueryData<SavedReplyResponse[]>(queryClient, SAVED_REPLIES_KEY, (replies) =>
        replies.filter(({ id }) => id !== replyId),
      ),
  });
}
