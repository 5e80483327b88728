import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { dependencies } from "../../package.json";
import { createOutputDirectory, getPackagePath, PLATFORMS, runReactNativeScript } from "./support";

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(getPackagePath(packageName)).some((name) => name.endsWith(".podspec"));
}

function listCodegenNames(packageName: string): string[] {
  const manifest = readFileSync(getPackagePath(packageName, "package.json"), "utf8");
  const { codegenConfig }: { codegenConfig?: { name: string } } = JSON.parse(manifest);
  return codegenConfig === undefined ? [] : [codegenConfig.name];
}

const nativePackages = Object.keys(dependencies)
  .filter((name) => name !== "react-native" && name.includes("react-native"))
  .filter(hasNativeCode);
const config: AutolinkingConfig = JSON.parse(runReactNativeScript("cli.js", ["config"]));

for (const platform of PLATFORMS) {
  describe(`${platform} native modules`, () => {
    const outputDirectory = createOutputDirectory();

    test("are exactly the autolinked packages", () => {
      const linkedPackages = Object.entries(config.dependencies)
        .filter(([, dependency]) => dependency.platforms[platform])
        .map(([name]) => name);

      assert.deepEqual(new Set(linkedPackages), new Set(nativePackages));
    });

    test("pass codegen", () => {
      runReactNativeScript("scripts/generate-codegen-artifacts.js", [
        `--path=${path.resolve(".")}`,
        `--targetPlatform=${platform}`,
        `--outputPath=${outputDirectory}`,
      ]);

      const outputPaths = readdirSync(outputDirectory, { encoding: "utf8", recursive: true });
      const missingNames = nativePackages
        .flatMap(listCodegenNames)
        .filter((name) => !outputPaths.some((outputPath) => outputPath.includes(name)));
      assert.deepEqual(missingNames, []);
    });
  });
}
