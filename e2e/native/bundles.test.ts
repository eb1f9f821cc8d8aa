import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";

import { FONT_FILES } from "../../app.config";

import { expo, temporaryFolder } from "./expo";

const MAX_ANDROID_BYTES = 6_500_000;

const output = temporaryFolder();
const readJson = (file: string) => JSON.parse(readFileSync(path.join(output, file), "utf8"));
const filesOf = (platform: string): { bundle: string; assets: { path: string }[] } =>
  readJson("metadata.json").fileMetadata[platform];

before(() =>
  expo(
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    output,
  ),
);

for (const platform of ["ios", "android"]) {
  test(`the ${platform} bundle has the phone's services and no stand-in`, () => {
    const sources: string[] = readJson(`${filesOf(platform).bundle}.map`).sources;

    assert.ok(sources.includes("/src/phone/phoneServices.ts"));
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|test|e2e|bench)\/|__tests__|\/sql\.js\//.test(source)),
      [],
    );
  });
}

test("Android's bytecode, assets and fonts stay within 6.5 MB", (context) => {
  const { bundle, assets } = filesOf("android");
  const exported = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const files = [
    ...[...exported].map((file) => path.join(output, file)),
    ...Object.values(FONT_FILES).map((file) => require.resolve(file)),
  ];
  const bytes = files.reduce((total, file) => total + statSync(file).size, 0);

  context.diagnostic(`${bytes} bytes`);
  assert.match(bundle, /\.hbc$/);
  assert.ok(bytes <= MAX_ANDROID_BYTES);
});
