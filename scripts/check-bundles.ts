import assert from "node:assert";
import { readFileSync, statSync } from "node:fs";
import { sumOf } from "@/lib/collections";

const FOLDER = "dist/release";

interface PlatformFiles {
  bundle: string;
  assets: { path: string }[];
}

const readJson = <Shape>(name: string): Shape => JSON.parse(readFileSync(`${FOLDER}/${name}`, "utf8"));
const megabytes = (names: string[]): string =>
  (sumOf(names, (name) => statSync(`${FOLDER}/${name}`).size) / 1e6).toFixed(1);

const { fileMetadata } = readJson<{ fileMetadata: Record<"android" | "ios", PlatformFiles> }>(
  "metadata.json",
);

for (const platform of ["android", "ios"] as const) {
  const { bundle, assets } = fileMetadata[platform];
  const ours = readJson<{ sources: string[] }>(`${bundle}.map`).sources.filter(
    (source) => !source.includes("node_modules"),
  );
  assert(ours.includes("/src/services/phone/files.ts"), `The ${platform} bundle lacks the phone's services.`);
  assert.deepEqual(
    ours.filter((source) => /^\/(dev|test|bench|scripts)\//.test(source)),
    [],
  );
  const kind = bundle.endsWith(".hbc") ? "bytecode" : "JavaScript";
  console.log(
    `${platform}: ${megabytes([bundle])} MB of ${kind}, ${megabytes(assets.map(({ path }) => path))} MB of assets, nothing from dev/ or test/`,
  );
}
