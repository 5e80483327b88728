import { ApiError, isTransientError } from "../api";
import { MissingFileError } from "../native";
import type { OperationFailure } from "./operations";

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** After this many 5xx responses from a healthy server, about two minutes, an operation fails. */
export const MAX_SERVER_ERRORS = 8;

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

/** Exponential backoff with jitter, but no less than the delay that the server asks for. */
export function calculateRetryDelayMs(error: unknown, failureCount: number): number {
  const backoffMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  const requestedSeconds = error instanceof ApiError ? (error.body.retryAfterSeconds ?? 0) : 0;
  return Math.max(backoffMs * (0.75 + Math.random() / 4), requestedSeconds * 1_000);
}
