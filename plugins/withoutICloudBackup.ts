import { type ConfigPlugin, withAppDelegate } from "expo/config-plugins";

const ANCHOR =
  "return super.application(application, didFinishLaunchingWithOptions: launchOptions)";

// The flag goes on expo-sqlite's folder, so that it covers the journal as well as the database.
const EXCLUSION = `// Keep the diary out of iCloud and computer backups.
    do {
      var diaryFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: diaryFolder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try diaryFolder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the diary from backup: %@", error.localizedDescription)
    }

    `;

/** Throws if the template has changed: a build without this would upload the diary. */
export function addBackupExclusion(appDelegate: string): string {
  if (appDelegate.includes(EXCLUSION)) return appDelegate;
  if (!appDelegate.includes(ANCHOR)) throw new Error(`AppDelegate.swift no longer has "${ANCHOR}"`);
  return appDelegate.replace(ANCHOR, EXCLUSION + ANCHOR);
}

const withoutICloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modded) => {
    modded.modResults.contents = addBackupExclusion(modded.modResults.contents);
    return modded;
  });

export default withoutICloudBackup;
