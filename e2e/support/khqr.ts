import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { Seller } from "./seller";

/** The output of `create_screenshot(STATIC_USD_PAYLOAD)` in apps/server/dev/sample_khqr.py. */
export const KHQR_SCREENSHOT_PATH = join(__dirname, "khqr-screenshot.jpg");

export async function saveKhqrCode({ api }: Seller): Promise<void> {
  const mediaId = crypto.randomUUID();
  const formData = new FormData();
  formData.append("id", mediaId);
  formData.append("file", new Blob([readFileSync(KHQR_SCREENSHOT_PATH)]));
  await api.POST("/media", { body: { file: "" }, bodySerializer: () => formData });
  await api.POST("/shop/khqr-codes", { body: { mediaId } });
}
