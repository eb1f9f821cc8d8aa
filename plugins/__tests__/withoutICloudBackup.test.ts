import { addBackupExclusion } from "../withoutICloudBackup";

jest.mock("expo/config-plugins", () => ({}));

const LAUNCH =
  "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

test("the exclusion is added once, however often the project is generated", () => {
  const twice = addBackupExclusion(addBackupExclusion(LAUNCH));

  expect(twice.match(/isExcludedFromBackup/g)).toHaveLength(1);
});

test("a template without the launch method stops the build", () => {
  expect(() => addBackupExclusion("class AppDelegate {}")).toThrow(
    "AppDelegate.swift no longer has",
  );
});
