import { userInfo } from "node:os";

import { defineConfig } from "@playwright/test";

import { API_URL, BASE_PORT, PREVIEW_URL } from "./support/addresses";
import { launchOptions } from "./support/chromium";

function replaceUrlPath(address: string, path: string): string {
  const url = new URL(address);
  url.pathname = path;
  return url.href;
}

const databaseUrl = process.env.DATABASE_URL ?? "postgresql://127.0.0.1:5432";
const redisUrl = process.env.REDIS_URL ?? "redis://127.0.0.1:6379";

export default defineConfig({
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: "list",
  timeout: 90_000,
  use: {
    baseURL: PREVIEW_URL,
    launchOptions,
    locale: "en-US",
    permissions: ["camera", "microphone"],
    screenshot: "only-on-failure",
    viewport: { height: 740, width: 360 },
  },
  webServer: {
    command: "npm run dev -- --empty --no-metro",
    cwd: "..",
    env: {
      // Each run drops the last one's database, which only its owner can do.
      DATABASE_URL: replaceUrlPath(databaseUrl, `/mouy_e2e_${userInfo().uid}_${BASE_PORT}`),
      MOUY_DEV_PORT: String(BASE_PORT),
      REDIS_URL: replaceUrlPath(redisUrl, "/1"),
    },
    gracefulShutdown: { signal: "SIGINT", timeout: 10_000 },
    // Shows the line that names a missing prerequisite.
    stdout: "pipe",
    timeout: 180_000,
    url: `${API_URL}/health/ready`,
  },
  workers: 2,
});
