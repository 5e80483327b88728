import type { ErrorCode, paths } from "../protocol";

type Route = `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} ${keyof paths}`;

export interface FakeRequest {
  /** The JSON body, or the fields of a multipart body. */
  body: Record<string, unknown>;
  headers: Headers;
  params: Record<string, string>;
  query: Record<string, string>;
}

/** A JSON body, a `Response`, `null` for 204, or a function that returns or resolves with one. */
type Responder = ((request: FakeRequest) => unknown) | object | null;

export type FakeRoutes = Partial<Record<Route, Responder>>;

export interface FakeApi {
  fetch(request: Request): Promise<Response>;
  getRequests(route: Route): FakeRequest[];
  setRoute(route: Route, responder: Responder): void;
}

export function createErrorResponse(
  status: number,
  code: ErrorCode,
  fields: object = {},
): Response {
  return new Response(JSON.stringify({ code, message: code, ...fields }), { status });
}

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

export function failConnection(): never {
  throw new TypeError("Network request failed");
}

export function neverRespond(): Promise<never> {
  return new Promise(() => {});
}

function matchRoute(route: string, requestLine: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(requestLine);
  return match && { ...match.groups };
}

async function readBody(request: Request): Promise<Record<string, unknown>> {
  if (request.headers.get("Content-Type")?.startsWith("multipart/")) {
    // Node's FormData is iterable, unlike React Native's, whose type applies here.
    return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, unknown]>);
  }
  return JSON.parse((await request.text()) || "{}");
}

function createResponse(result: unknown): Response {
  if (result instanceof Response) {
    return result.clone();
  }
  return result ? new Response(JSON.stringify(result)) : new Response(null, { status: 204 });
}

/** A request that matches no route fails like a lost connection. */
export function createFakeApi(routes: FakeRoutes = {}): FakeApi {
  const responders = new Map(Object.entries(routes));
  const history: { request: Omit<FakeRequest, "params">; requestLine: string }[] = [];
  return {
    async fetch(httpRequest) {
      const url = new URL(httpRequest.url);
      const requestLine = `${httpRequest.method} ${url.pathname}`;
      const request = {
        body: await readBody(httpRequest),
        headers: httpRequest.headers,
        query: Object.fromEntries(url.searchParams),
      };
      history.push({ request, requestLine });
      for (const [route, responder] of responders) {
        const params = matchRoute(route, requestLine);
        if (params) {
          return createResponse(
            typeof responder === "function" ? await responder({ ...request, params }) : responder,
          );
        }
      }
      return failConnection();
    },
    getRequests: (route) =>
      history.flatMap(({ request, requestLine }) => {
        const params = matchRoute(route, requestLine);
        return params ? [{ ...request, params }] : [];
      }),
    setRoute: (route, responder) => responders.set(route, responder),
  };
}
