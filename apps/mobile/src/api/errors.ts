import type { ErrorCode, ErrorResponse } from "../protocol";

/** Empty when a proxy, not the API, produced the response. */
type ErrorBody = Partial<ErrorResponse>;

/** The server answered with a status outside 200-299. */
export class ApiError extends Error {
  readonly body: ErrorBody;
  readonly code: ErrorCode | undefined;
  readonly status: number;

  constructor(status: number, body: ErrorBody) {
    super(body.message ?? `request failed with status ${status}`);
    this.name = "ApiError";
    this.body = body;
    this.code = body.code;
    this.status = status;
  }
}

/** The connection failed or timed out. The server may still have processed the request. */
export class NetworkError extends Error {
  name = "NetworkError";
}

/** The request was not sent, because the device has no network. */
export class OfflineError extends Error {
  name = "OfflineError";
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

export function isServerError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status >= 500;
}

/** Whether the same request can succeed later: a network failure, 408, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status >= 500 || error.status === 408 || error.status === 429;
  }
  return error instanceof NetworkError;
}
