import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { type ConfigPlugin, withDangerousMod } from "expo/config-plugins";

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
</manifest>
`;

/** Gradle merges this manifest into release builds only, so a debug build still reaches Metro. */
const withoutInternetInRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    (modded) => {
      const folder = path.join(modded.modRequest.platformProjectRoot, "app/src/release");
      mkdirSync(folder, { recursive: true });
      writeFileSync(path.join(folder, "AndroidManifest.xml"), RELEASE_MANIFEST);
      return modded;
    },
  ]);

export default withoutInternetInRelease;
