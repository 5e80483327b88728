import { useQuery, useQueryClient } from "@tanstack/react-query";
import { v4 as createUuid } from "uuid";

import { unwrapData } from "../api";
import { uploadMedia, usePhotoPicker } from "../media";
import { useServices } from "../native";
import type { KhqrPayee } from "../protocol";
import { useApi, useOnlineMutation } from "../state";

const KHQR_CODES_QUERY_KEY = ["khqrCodes"];

export interface KhqrPreview {
  mediaId: string;
  payee: KhqrPayee;
}

export function useKhqrCodes() {
  const api = useApi();
  return useQuery({
    meta: { persist: true },
    queryFn: async ({ signal }) =>
      (await unwrapData(api.GET("/shop/khqr-codes", { signal }))).items,
    queryKey: KHQR_CODES_QUERY_KEY,
  });
}

/** Lets the seller pick a screenshot and reads its payee. Its data is `null` if they cancel. */
export function usePreviewKhqrCode() {
  const api = useApi();
  const { files } = useServices();
  const { pickPhotos } = usePhotoPicker();
  return useOnlineMutation({
    hasErrorToast: false,
    async mutationFn(): Promise<KhqrPreview | null> {
      const [screenshot] = await pickPhotos("library");
      if (screenshot === undefined) {
        return null;
      }
      const mediaId = createUuid();
      await uploadMedia(api, files, screenshot, mediaId).finally(() =>
        files.deleteFile(screenshot),
      );
      const payee = await unwrapData(api.POST("/shop/khqr-previews", { body: { mediaId } }));
      return { mediaId, payee };
    },
  });
}

export function useSaveKhqrCode() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (mediaId: string) =>
      unwrapData(api.POST("/shop/khqr-codes", { body: { mediaId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: KHQR_CODES_QUERY_KEY }),
  });
}

export function useDeleteKhqrCode() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useOnlineMutation({
    mutationFn: (codeId: string) =>
      api.DELETE("/shop/khqr-codes/{code_id}", { params: { path: { code_id: codeId } } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: KHQR_CODES_QUERY_KEY }),
  });
}
