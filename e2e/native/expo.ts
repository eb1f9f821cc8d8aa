import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after } from "node:test";

export function expo(...args: string[]): void {
  execFileSync("npm", ["run", "expo:offline", "--", ...args], { stdio: "pipe", encoding: "utf8" });
}

/** A folder that is removed when the file's tests are over. */
export function temporaryFolder(): string {
  const folder = mkdtempSync(path.join(tmpdir(), "rill-"));
  after(() => rmSync(folder, { recursive: true }));
  return folder;
}
