import assert from "node:assert/strict";
import { cpSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { before, test } from "node:test";

import config, { FONT_FILES } from "../../app.config";
import { fonts } from "../../src/ui/tokens";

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

test("iOS can ask only to add a photo, for Save Image, and has no entitlement", () => {
  assert.deepEqual(read("ios/Rill/Info.plist").match(/\w+UsageDescription|UIFileSharingEnabled/g), [
    "NSPhotoLibraryAddUsageDescription",
  ]);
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

const RESOURCES = "android/app/src/main/res";

test("iOS uses scenes", () => {
  assert.match(
    read("ios/Rill/Info.plist"),
    /UIApplicationSceneManifest.+UISceneDelegateClassName/s,
  );
});

test("Android breaks lines as React Native measures them", () => {
  const styles = read(`${RESOURCES}/values/styles.xml`);

  assert.match(styles, /"android:textViewStyle">@style\/RillTextView</);
  assert.match(
    styles,
    /"RillTextView" parent="Widget.AppCompat.TextView">\s*<item name="android:useBoundsForWidth"[^>]*>false/,
  );
});

test("Android's pickers have Rill's accent, by day and by night", () => {
  assert.match(read(`${RESOURCES}/values/styles.xml`), /"colorAccent">@color\/accent</);
  assert.match(read(`${RESOURCES}/values/colors.xml`), /"accent">#A34F2E/);
  assert.match(read(`${RESOURCES}/values-night/colors.xml`), /"accent">#DB9068/);
});

test("right-to-left layout is off", () => {
  assert.match(read("ios/Rill/Info.plist"), /ExpoLocalization_supportsRTL<\/key>\s*<false/);
  assert.doesNotMatch(read("ios/Rill/Info.plist"), /forcesRTL/);
  assert.match(read(`${RESOURCES}/values/strings.xml`), /ExpoLocalization_supportsRTL[^>]+>false/);
});

test("an Android release takes its key from the environment, after the template has set the debug key", () => {
  assert.match(
    read("android/app/build.gradle"),
    /signingConfig signingConfigs.debug.+getenv\("RILL_UPLOAD_KEYSTORE"\).+release.signingConfig = android.signingConfigs.upload/s,
  );
});

test("both phones list the twelve languages", () => {
  const ios = /CFBundleLocalizations<\/key>(.+?)<\/array>/s.exec(read("ios/Rill/Info.plist"))?.[1];
  const android = read(`${RESOURCES}/xml/locales_config.xml`);
  const expected = "en es pt fr de it nl pl tr ja ko zh-Hans".split(" ");

  assert.deepEqual(ios?.match(/(?<=<string>)[\w-]+/g), expected);
  assert.deepEqual(android.match(/(?<=name=")[\w-]+/g), expected);
});

test("iOS asks about Save Image in the phone's language", () => {
  assert.match(
    read("ios/Rill/Supporting/de.lproj/InfoPlist.strings"),
    /NSPhotoLibraryAddUsageDescription.+Fotos/,
  );
});

for (const name of Object.values(fonts)) {
  test(`Android has a font named ${name}`, () => {
    const folder = config.android?.package?.replaceAll(".", "/");
    const application = read(`android/app/src/main/java/${folder}/MainApplication.kt`);

    assert.ok(application.includes(`addCustomFont(this, "${name}"`));
  });

  test(`iOS has a font named ${name}`, () => {
    const file = require.resolve(FONT_FILES[name]!);
    const asFontsSpellIt = Buffer.from(name, "utf16le").swap16();

    assert.ok(read("ios/Rill/Info.plist").includes(path.basename(file)));
    assert.equal(path.basename(file, ".ttf").replace(/_\d+/, "-"), name);
    assert.ok(readFileSync(file).includes(asFontsSpellIt));
  });
}
