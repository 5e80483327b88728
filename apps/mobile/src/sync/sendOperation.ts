import { type ApiClient, hasErrorCode, unwrapData } from "../api";
import { uploadMedia } from "../media";
import type { FileStore } from "../native";
import type { QueuedOperation } from "./operations";

/** A stored request was type-checked by the feature that enqueued it. */
type SendStoredRequest = (
  method: string,
  path: string,
  options: { body?: object; headers: Record<string, string> },
) => Promise<{ data?: unknown }>;

/** Resolves with the response body. Sending an operation again has no further effect. */
export async function sendOperation(
  api: ApiClient,
  files: FileStore,
  { entityId, id, request }: QueuedOperation,
): Promise<unknown> {
  if ("file" in request) {
    return uploadMedia(api, files, request.file, entityId);
  }
  const { body, method, path } = request;
  const sendRequest = api.request as SendStoredRequest;
  try {
    return await unwrapData(
      sendRequest(method, path, { body, headers: { "Idempotency-Key": id } }),
    );
  } catch (error) {
    // Another phone has already deleted the entity.
    if (method === "DELETE" && hasErrorCode(error, "not_found")) {
      return undefined;
    }
    throw error;
  }
}
