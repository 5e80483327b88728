import createClient, { type Client } from "openapi-fetch";

import type { Services } from "../native";
import type { paths } from "../protocol";
import { ApiError, NetworkError } from "./errors";

const READ_TIMEOUT_MS = 15_000;
const WRITE_TIMEOUT_MS = 30_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  fetch: Services["fetch"];
  /** Called when the server rejects `token`. */
  onUnauthorized?: (error: ApiError) => void;
  token: string | null;
}

function getTimeoutMs(request: Request): number {
  if (request.method === "GET") {
    return READ_TIMEOUT_MS;
  }
  return request.url.endsWith("/media") ? UPLOAD_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

async function fetchWithTimeout(fetch: Services["fetch"], request: Request): Promise<Response> {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  const timer = setTimeout(abortRequest, getTimeoutMs(request));
  request.signal?.addEventListener("abort", abortRequest);
  try {
    return await fetch(new Request(request, { signal: controller.signal }));
  } catch (error) {
    throw new NetworkError(`${request.method} request got no response: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

/** Every method of the client rejects with `ApiError` or `NetworkError` unless the status is 2xx. */
export function createApiClient({
  baseUrl,
  fetch,
  onUnauthorized,
  token,
}: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    async fetch(request) {
      const response = await fetchWithTimeout(fetch, request);
      if (response.ok) {
        return response;
      }
      const error = new ApiError(response.status, await response.json().catch(() => ({})));
      if (error.status === 401 && token !== null) {
        onUnauthorized?.(error);
      }
      throw error;
    },
  });
}

/** Returns the body of a client call. `data` is always set, because a failed call rejects. */
export async function unwrapData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
