import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { before, describe, test } from "node:test";

import { createOutputDirectory, getPackagePath, PLATFORMS, runReactNativeScript } from "./support";

const MAX_BYTECODE_BYTES = 5_000_000;
const HERMESC_DIRECTORY = process.platform === "darwin" ? "osx-bin" : "linux64-bin";
const HERMESC_PATH = getPackagePath("hermes-compiler/hermesc", HERMESC_DIRECTORY, "hermesc");
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|src\/testing)\/|node_modules\/react-(dom|native-web)\//;

function listSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, "utf8"));
  return sources.map((source) => path.relative(".", source));
}

for (const platform of PLATFORMS) {
  describe(`${platform} release bundle`, () => {
    const bundlePath = path.join(createOutputDirectory(), "index.bundle");
    const sourceMapPath = `${bundlePath}.map`;

    // Gradle and Xcode pass the same options when Hermes is enabled.
    before(() => {
      runReactNativeScript("cli.js", [
        "bundle",
        `--platform=${platform}`,
        "--entry-file=index.js",
        "--dev=false",
        "--minify=false",
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      ]);
    });

    test("compiles to at most 5 MB of Hermes bytecode", (context) => {
      const bytecodePath = `${bundlePath}.hbc`;
      const options = ["-emit-binary", "-O", "-output-source-map", "-w"];

      execFileSync(HERMESC_PATH, [...options, "-out", bytecodePath, bundlePath]);

      const { size } = statSync(bytecodePath);
      context.diagnostic(`${size} bytes`);
      assert.ok(size <= MAX_BYTECODE_BYTES, `bytecode size ${size} exceeds ${MAX_BYTECODE_BYTES}`);
    });

    test("contains the native adapters", () => {
      assert.ok(listSources(sourceMapPath).includes("src/native/adapters/index.ts"));
    });

    test("contains no development code", () => {
      const sources = listSources(sourceMapPath);

      assert.deepEqual(
        sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
        [],
      );
    });
  });
}
