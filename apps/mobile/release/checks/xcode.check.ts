import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

const project = readFileSync("ios/Mouy.xcodeproj/project.pbxproj", "utf8");
const infoPlist = readFileSync("ios/Mouy/Info.plist", "utf8");
const swiftFiles = readdirSync("ios/Mouy").filter((name) => name.endsWith(".swift"));
const fontFiles = readdirSync("assets/fonts").filter((name) => name.endsWith(".ttf"));

test("the Xcode project compiles every Swift file", () => {
  const missingFiles = swiftFiles.filter((name) => !project.includes(`${name} in Sources`));

  assert.deepEqual(missingFiles, []);
});

test("the Xcode project bundles every font", () => {
  const missingFiles = fontFiles.filter((name) => !project.includes(`${name} in Resources`));

  assert.deepEqual(missingFiles, []);
});

test("Info.plist registers every font", () => {
  const missingFiles = fontFiles.filter((name) => !infoPlist.includes(name));

  assert.deepEqual(missingFiles, []);
});
