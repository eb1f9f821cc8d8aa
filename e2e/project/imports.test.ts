import assert from "node:assert/strict";
import { test } from "node:test";

import { ESLint } from "eslint";

const eslint = new ESLint();

async function mayImport(folder: string, module: string): Promise<boolean> {
  const [result] = await eslint.lintText(`import "${module}";`, { filePath: `${folder}/trial.ts` });
  return !result?.messages.some(({ ruleId }) => ruleId?.includes("no-restricted"));
}

const CASES = [
  ["src/export", "../report/readRange", true],
  ["src/export", "../chart/ChartScreen", false],
  ["src/chart", "../export/ExportScreen", false],
  ["src/report", "../chart/ChartScreen", false],
  ["src/phone", "expo-sqlite", true],
  ["src/db", "expo-sqlite", false],
  ["src/export", "expo-file-system/legacy", false],
] as const;

for (const [folder, module, isAllowed] of CASES) {
  test(`${folder} ${isAllowed ? "may" : "may not"} import ${module}`, async () => {
    assert.equal(await mayImport(folder, module), isAllowed);
  });
}
