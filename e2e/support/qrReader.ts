import { readFileSync } from "node:fs";

import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Without wasmBinary, the library downloads its module from a CDN.
const wasmFile = readFileSync(require.resolve("zxing-wasm/reader/zxing_reader.wasm"));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

export async function decodeQrImage(image: Buffer): Promise<string | undefined> {
  const [result] = await readBarcodes(image, { formats: ["QRCode"] });
  return result?.text;
}
