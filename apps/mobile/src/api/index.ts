export { type ApiClient, createApiClient, unwrapData } from "./client";
export {
  ApiError,
  hasErrorCode,
  isServerError,
  isTransientError,
  NetworkError,
  OfflineError,
} from "./errors";
export { maintainSocket } from "./socket";
