import { type ApiClient, unwrapData } from "../api";
import type { FileStore, LocalFile } from "../native";
import type { MediaResponse } from "../protocol";

/** Uploads `file` as the media `id`. Repeating the call returns the first upload. */
export async function uploadMedia(
  api: ApiClient,
  files: FileStore,
  file: LocalFile,
  id: string,
): Promise<MediaResponse> {
  const formData = new FormData();
  formData.append("id", id);
  await files.appendToFormData(formData, "file", file);
  return unwrapData(
    api.POST("/media", { body: { file: file.uri, id }, bodySerializer: () => formData }),
  );
}
