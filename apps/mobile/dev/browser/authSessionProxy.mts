import type { ProxyOptions } from "vite";

/** Keeps a redirect on the preview's origin. A page cannot observe a redirect to `mouy://`. */
function rewriteLocation(location: string): string {
  return location.startsWith("mouy://")
    ? `/browser/deepLink.html?deepLink=${encodeURIComponent(location)}`
    : location.replace(/^http:\/\/[^/]+/, "");
}

function createProxy(port: number): ProxyOptions {
  return {
    target: `http://127.0.0.1:${port}`,
    configure(proxy) {
      proxy.on("proxyRes", ({ headers }) => {
        if (headers.location !== undefined) {
          headers.location = rewriteLocation(headers.location);
        }
      });
    },
  };
}

/** Vite proxy entries for the fake Facebook login and the server's OAuth callback. */
export function createAuthSessionProxy(apiPort: number): Record<string, ProxyOptions> {
  return { "/graph/": createProxy(apiPort + 1), "/oauth/": createProxy(apiPort) };
}
