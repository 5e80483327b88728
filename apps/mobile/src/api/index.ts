export { type ApiClient, createApiClient, unwrapData } from "./client";
export { ApiError, hasErrorCode, isTransientError, NetworkError, OfflineError } from "./errors";
export { maintainSocket } from "./socket";
