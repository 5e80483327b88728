import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";

const GRADLE_FILES = ["android/settings.gradle", "android/app/build.gradle"];
const PATH_ARGUMENT_PATTERN = /(?<=\b(?:file|includeBuild)\(["'])[^"']+/g;

function listReferencedPaths(gradleFile: string): string[] {
  const relativePaths = readFileSync(gradleFile, "utf8").match(PATH_ARGUMENT_PATTERN);
  assert.ok(relativePaths, `${gradleFile} has no path that PATH_ARGUMENT_PATTERN matches`);
  return relativePaths.map((relativePath) => path.resolve(path.dirname(gradleFile), relativePath));
}

for (const gradleFile of GRADLE_FILES) {
  test(`every path in ${gradleFile} exists`, () => {
    const missingPaths = listReferencedPaths(gradleFile).filter((target) => !existsSync(target));

    assert.deepEqual(missingPaths, []);
  });
}
