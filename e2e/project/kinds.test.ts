import assert from "node:assert/strict";
import path from "node:path";
import { test } from "node:test";

import ts from "typescript";

const ENTRY_TYPES = path.resolve("src/diary/entry.ts");

/** The places where a kind or a field that is left out would be lost without a word. */
const MUST_HANDLE = [
  "src/backup/schema.ts",
  "src/backup/backupParts.ts",
  "src/db/entryTables.ts",
  "src/diary/recordSchemas.ts",
  "src/export/csv.ts",
  "test/arbitraries.ts",
];

/** Which of those places fail to compile after a change to the entry types. */
function failingAfter(change: (source: string) => string): string[] {
  const { config } = ts.readConfigFile("tsconfig.json", ts.sys.readFile);
  const { options } = ts.parseJsonConfigFileContent(config, ts.sys, ".");
  const host = ts.createCompilerHost(options);
  host.readFile = (file) => {
    const source = ts.sys.readFile(file);
    return source && path.resolve(file) === ENTRY_TYPES ? change(source) : source;
  };

  const program = ts.createProgram(MUST_HANDLE, options, host);
  return MUST_HANDLE.filter(
    (file) => program.getSemanticDiagnostics(program.getSourceFile(file)).length > 0,
  );
}

test("the entry types as they are compile everywhere", () => {
  assert.deepEqual(
    failingAfter((source) => source),
    [],
  );
});

test("a new kind fails to compile wherever it must be handled", () => {
  const withKind = (source: string) =>
    source.replace("type Entry =", 'type Entry = (EntryBase & { kind: "trial" }) |');

  assert.deepEqual(failingAfter(withKind), MUST_HANDLE);
});

for (const where of ['kind: "leak";', "createdAt: number;"]) {
  test(`a new field beside ${where} fails to compile wherever it must be handled`, () => {
    const withField = (source: string) => source.replace(where, `${where} trial: number | null;`);

    assert.deepEqual(failingAfter(withField), MUST_HANDLE);
  });
}
