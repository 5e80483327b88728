import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

export const PLATFORMS = ["android", "ios"] as const;

export function getPackagePath(...segments: string[]): string {
  return path.resolve("../../node_modules", ...segments);
}

/** Runs a script of the react-native package and returns its standard output. */
export function runReactNativeScript(script: string, args: string[]): string {
  return execFileSync(process.execPath, [getPackagePath("react-native", script), ...args], {
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** The directory is removed after the enclosing suite. */
export function createOutputDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "mouy-native-"));
  after(() => rmSync(directory, { recursive: true }));
  return directory;
}
