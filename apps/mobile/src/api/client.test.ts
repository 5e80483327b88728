import { createErrorResponse, createFakeApi, failConnection, type FakeRoutes } from "../testing";
import { createApiClient } from "./client";
import { ApiError, isTransientError, NetworkError } from "./errors";

const baseUrl = "https://api.mouy.test";

function createClient(routes: FakeRoutes, token: string | null = "token-1") {
  const server = createFakeApi(routes);
  const onUnauthorized = jest.fn();
  const client = createApiClient({ baseUrl, fetch: server.fetch, onUnauthorized, token });
  return { client, onUnauthorized, server };
}

function createUnresponsiveClient() {
  const fetch = (request: Request) =>
    new Promise<Response>((_resolve, reject) =>
      request.signal?.addEventListener("abort", () => reject(new Error("aborted"))),
    );
  return createApiClient({ baseUrl, fetch, token: null });
}

test("sends the token as a bearer header", async () => {
  const { client, server } = createClient({ "GET /shop": {} });

  await client.GET("/shop");

  expect(server.getRequests("GET /shop")[0]?.headers.get("Authorization")).toBe("Bearer token-1");
});

test("rejects with the status and code of an error response", async () => {
  const { client } = createClient({ "GET /shop": createErrorResponse(404, "shop_not_found") });

  await expect(client.GET("/shop")).rejects.toMatchObject({ code: "shop_not_found", status: 404 });
});

test("rejects without a code when a proxy answers with HTML", async () => {
  const { client } = createClient({
    "GET /shop": new Response("<h1>Bad Gateway</h1>", { status: 502 }),
  });

  await expect(client.GET("/shop")).rejects.toMatchObject({ code: undefined, status: 502 });
});

test("rejects with NetworkError when the connection fails", async () => {
  const { client } = createClient({ "GET /shop": failConnection });

  await expect(client.GET("/shop")).rejects.toBeInstanceOf(NetworkError);
});

test("reports a rejected token", async () => {
  const { client, onUnauthorized } = createClient({
    "GET /shop": createErrorResponse(401, "unauthorized"),
  });

  await Promise.allSettled([client.GET("/shop")]);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("does not report a wrong sign-in code as a rejected token", async () => {
  const { client, onUnauthorized } = createClient(
    { "POST /auth/verify": createErrorResponse(401, "wrong_code") },
    null,
  );

  await Promise.allSettled([
    client.POST("/auth/verify", { body: { code: "000000", email: "dara@example.com" } }),
  ]);

  expect(onUnauthorized).not.toHaveBeenCalled();
});

test("a read times out after 15 seconds", async () => {
  const onError = jest.fn();
  createUnresponsiveClient().GET("/shop").catch(onError);

  await jest.advanceTimersByTimeAsync(15_000);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test("a write times out after 30 seconds", async () => {
  const onError = jest.fn();
  createUnresponsiveClient().POST("/auth/sign-out").catch(onError);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(onError).toHaveBeenCalledWith(expect.any(NetworkError));
});

test("the caller's signal aborts the request", async () => {
  const controller = new AbortController();
  const call = createUnresponsiveClient().GET("/shop", { signal: controller.signal });

  controller.abort();

  await expect(call).rejects.toThrow("aborted");
});

test.each([
  [400, false],
  [401, false],
  [408, true],
  [409, false],
  [429, true],
  [503, true],
])("status %i is transient: %s", (status, expected) => {
  expect(isTransientError(new ApiError(status, {}))).toBe(expected);
});
