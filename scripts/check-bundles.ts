// Fails when an exported phone bundle holds development code or a test login, or exceeds the size budget.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

const MAX_BYTECODE_BYTES = 5_500_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing)\/|\.test\.tsx?$|node_modules\/(leaflet|react-native-web)\//;
const DEVELOPMENT_STRINGS = ["owner@example.com", "diner@example.com", "/dev/emails", "/dev/pushes"];

const outputDirectory = process.argv[2];
assert(outputDirectory, "Usage: check-bundles.ts <output directory of expo export --source-maps>");
const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, "metadata.json"), "utf8"));

for (const platform of ["ios", "android"]) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const bytecode = readFileSync(bundlePath);
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")).sources;

  assert(
    sources.some((source) => /^\/?src\/App\.tsx$/.test(source)),
    `${platform}: source paths are not relative to the project root`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  assert.deepEqual(
    DEVELOPMENT_STRINGS.filter((text) => bytecode.includes(text)),
    [],
  );
  assert(
    bytecode.length < MAX_BYTECODE_BYTES,
    `${platform}: ${bytecode.length} bytes; expected under ${MAX_BYTECODE_BYTES}`,
  );
  console.log(
    `${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`,
  );
}
