import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

// Run after `npm run build`. Source paths start at the repository root.
const PRODUCTION_ENTRY = "/apps/mobile/index.ts";
const DEVELOPMENT_SOURCE = /^\/(dev|e2e|bench)\/|^\/(apps|packages)\/.*(\/testing\/|\.test\.)/;

function readSourcePaths(platform: string): string[] {
  const directory = path.join(__dirname, "../dist/_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) => JSON.parse(readFileSync(path.join(directory, fileName), "utf8")).sources,
    );
}

for (const platform of ["ios", "android"]) {
  const sourcePaths = readSourcePaths(platform);
  const developmentPaths = sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath));

  assert(sourcePaths.includes(PRODUCTION_ENTRY), `The ${platform} map lacks ${PRODUCTION_ENTRY}`);
  assert(developmentPaths.length === 0, `The ${platform} bundle contains ${developmentPaths}`);
  console.log(`${platform}: ${sourcePaths.length} sources, none of them development code`);
}
