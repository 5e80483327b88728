import { ApiError, isServerError, isTransientError, NetworkError } from "../api";
import { MissingFileError } from "../native";
import type { OperationFailure, QueuedOperation } from "./operations";

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** With the backoff, about two minutes. */
const MAX_SERVER_ERRORS = 8;
/** Each attempt can last the whole upload timeout. */
const MAX_UPLOAD_ERRORS = 2;

/** Returns the reason if `error` shows that the write is invalid, and null if a retry can succeed. */
export function getRejection(error: unknown): OperationFailure | null {
  if (error instanceof MissingFileError) {
    return { code: "missing_file" };
  }
  // A 401 ends the session, and the queue resumes after the next sign-in.
  if (error instanceof ApiError && error.status !== 401 && !isTransientError(error)) {
    return { code: error.code ?? null };
  }
  return null;
}

/**
 * Returns the attempt limit for an error that can be specific to `operation`, which would then
 * block the queue for ever. Only attempts during which the server answers other requests count.
 */
export function getAttemptLimit(
  error: unknown,
  { request }: QueuedOperation,
): { code: OperationFailure["code"]; maxAttempts: number } | null {
  if (isServerError(error)) {
    return { code: "internal_error", maxAttempts: MAX_SERVER_ERRORS };
  }
  if (error instanceof NetworkError && "file" in request) {
    return { code: "upload_failed", maxAttempts: MAX_UPLOAD_ERRORS };
  }
  return null;
}

/** Exponential backoff with jitter, but no less than the delay that the server asks for. */
export function calculateRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  const requestedSeconds = error instanceof ApiError ? (error.body.retryAfterSeconds ?? 0) : 0;
  return Math.max(backoffMs * (0.75 + Math.random() / 4), requestedSeconds * 1_000);
}
