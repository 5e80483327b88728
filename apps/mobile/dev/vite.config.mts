import react from "@vitejs/plugin-react";
import { defineConfig, type ProxyOptions } from "vite";

import { createAuthSessionProxy } from "./browser/authSessionProxy.mts";

const apiPort = Number(process.env.MOUY_DEV_PORT ?? 8000);
const previewPort = apiPort + 2;

// Only third-party packages have `.web.*` files.
const extensions = [".web.tsx", ".web.ts", ".web.js", ".tsx", ".ts", ".mjs", ".js", ".json"];
const define = { __DEV__: "true", global: "globalThis" };

const apiProxy: ProxyOptions = {
  target: `http://127.0.0.1:${apiPort}`,
  rewrite: (path) => path.replace(/^\/api/, ""),
  ws: true,
  configure(proxy) {
    // A browser socket cannot set a header, so it sends the session token as its subprotocol.
    proxy.on("proxyReqWs", (proxyRequest, request) => {
      const token = request.headers["sec-websocket-protocol"];
      proxyRequest.removeHeader("sec-websocket-protocol");
      proxyRequest.setHeader("authorization", `Bearer ${token}`);
      proxyRequest.prependListener("upgrade", (response) => {
        response.headers["sec-websocket-protocol"] = token;
      });
    });
  },
};

export default defineConfig({
  root: import.meta.dirname,
  // `npm run dev` and the Playwright tests can run at the same time.
  cacheDir: `../node_modules/.vite/${previewPort}`,
  clearScreen: false,
  define,
  // The server prints the address once the demo shop is ready.
  logLevel: "warn",
  plugins: [react()],
  resolve: { alias: { "react-native": "react-native-web" }, extensions },
  optimizeDeps: {
    // With a cached scan, a newly imported icon makes Vite reload the page in the middle of a test.
    force: true,
    rolldownOptions: {
      moduleTypes: { ".js": "jsx" },
      resolve: { extensions },
      transform: { define },
    },
  },
  server: {
    host: "127.0.0.1",
    port: previewPort,
    strictPort: true,
    proxy: { "/api/": apiProxy, ...createAuthSessionProxy(apiPort) },
  },
});
