import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";

import { expo, temporaryFolder } from "./expo";

const project = temporaryFolder();
const read = (file: string) => readFileSync(path.resolve(project, file), "utf8");
const manifestOf = (variant: string) => read(`android/app/src/${variant}/AndroidManifest.xml`);

before(() => {
  for (const source of ["app.config.ts", "package.json", "assets", "plugins", "src"]) {
    cpSync(source, path.join(project, source), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(project, "node_modules"), "junction");
  expo("prebuild", project, "--no-install");
});

/** What Gradle's merge keeps: every permission that is asked for and not marked for removal. */
function permissionsOf(variant: "debug" | "release"): string[] {
  const ofLibraries = readdirSync("node_modules", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(path.join("src", "main", "AndroidManifest.xml")))
    .map((file) => read(path.join("node_modules", file)));
  const tags =
    [manifestOf("main"), manifestOf(variant), ...ofLibraries]
      .join()
      .match(/<uses-permission[^>]+>/g) ?? [];
  const nameOf = (tag: string) => /android:name="([^"]+)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);

  return [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
}

test("an Android release asks for no permission", () => {
  assert.deepEqual(permissionsOf("release"), []);
});

test("an Android debug build asks only to reach Metro", () => {
  assert.deepEqual(permissionsOf("debug"), ["android.permission.INTERNET"]);
});

test("Android's cloud backup is off", () => {
  assert.match(manifestOf("main"), /android:allowBackup="false"/);
});

test("iOS excludes the database's folder from backup at each launch", () => {
  assert.match(
    read("ios/Rill/AppDelegate.swift"),
    /"SQLite".+isExcludedFromBackup = true.+return super.application\(application, didFinishLaunching/s,
  );
});

test("iOS asks for no permission and has no entitlement", () => {
  assert.doesNotMatch(read("ios/Rill/Info.plist"), /UsageDescription|UIFileSharingEnabled/);
  assert.doesNotMatch(read("ios/Rill/Rill.entitlements"), /<key>/);
});

test("Android has a dark splash", () => {
  assert.match(
    read("android/app/src/main/res/values-night/colors.xml"),
    /splashscreen_background">#181512/,
  );
});

test("iOS follows the dark theme, splash included", () => {
  assert.match(read("ios/Rill/Info.plist"), /UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  assert.match(
    read("ios/Rill/Images.xcassets/SplashScreenBackground.colorset/Contents.json"),
    /"dark"/,
  );
});
