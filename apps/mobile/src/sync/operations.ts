import type { LocalFile } from "../native";
import type { RootParamList } from "../navigation";
import type { ErrorCode } from "../protocol";

interface JsonRequest {
  body?: object;
  method: "DELETE" | "PATCH" | "POST" | "PUT";
  /** With its parameters filled in, such as `/products/${id}`. */
  path: string;
}

/** Uploads `file` as the media whose id is the operation's `entityId`. */
interface UploadRequest {
  file: LocalFile;
}

type EditorRoute = {
  [Name in keyof RootParamList]: { name: Name; params: RootParamList[Name] };
}[keyof RootParamList];

/** One write. It is stored as JSON. */
export interface OperationInput {
  /** Whether operations that depend on the entity wait for this edit, as they do for a creation. */
  blocksDependants?: boolean;
  /** The entities that must exist on the server before `request` is sent. */
  dependsOn?: string[];
  /** The screen on which the seller corrects the operation if it is rejected. */
  editorRoute?: EditorRoute;
  /** The product, order or media that `request` changes. */
  entityId: string;
  /** Whether `request` creates the entity. */
  isCreation?: boolean;
  /** Tells a feature its own operations, such as "product.update". */
  kind: string;
  /** Persisted files by media id. A file is deleted when no operation lists it any more. */
  localFiles?: Record<string, LocalFile>;
  /** Whatever the feature needs to show the operation before it has synced. */
  metadata?: object;
  request: JsonRequest | UploadRequest;
  /** Translated text for the Sync screen, such as "Add Silk scarf". */
  title: string;
}

export interface OperationFailure {
  /** Null when a proxy, not the API, refused the request. */
  code: ErrorCode | "missing_file" | "upload_failed" | null;
  /** The operation kept failing, although it may be valid. The next start retries it. */
  isTransient?: boolean;
}

export interface QueuedOperation extends OperationInput {
  createdAt: string;
  failure?: OperationFailure;
  /** Sent as the Idempotency-Key. */
  id: string;
}
