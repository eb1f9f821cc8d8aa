import { type ConfigPlugin, withAppBuildGradle } from "expo/config-plugins";

// Gradle reads the environment as it builds, so no secret is written into the project.
const SIGNING = `
if (System.getenv("RILL_UPLOAD_KEYSTORE")) {
    android.signingConfigs.create("upload") {
        storeFile = file(System.getenv("RILL_UPLOAD_KEYSTORE"))
        storePassword = System.getenv("RILL_UPLOAD_KEYSTORE_PASSWORD")
        keyAlias = System.getenv("RILL_UPLOAD_KEY_ALIAS")
        keyPassword = System.getenv("RILL_UPLOAD_KEY_PASSWORD")
    }
    android.buildTypes.release.signingConfig = android.signingConfigs.upload
}
`;

/** Signs a release with the upload key. Without one it has the debug key, which Play refuses. */
const withUploadKey: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modded) => {
    if (!modded.modResults.contents.includes(SIGNING)) modded.modResults.contents += SIGNING;
    return modded;
  });

export default withUploadKey;
