import { existsSync } from "node:fs";
import path from "node:path";
import { XML } from "expo/config-plugins";
import difference from "lodash/difference";
import { compareNames } from "./compareNames";
import { listLinkedModules, runExpoTool } from "./runExpoTool";

const ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.CAMERA",
  "android.permission.INTERNET",
  "android.permission.VIBRATE",
  "android.permission.WRITE_EXTERNAL_STORAGE", // For the camera before Android 10.
];

const IOS_USAGE_DESCRIPTIONS = [
  "NSCameraUsageDescription",
  "NSLocalNetworkUsageDescription", // expo-dev-client removes it from a release build.
  "NSPhotoLibraryUsageDescription",
];

function listLibraryManifestPaths() {
  const output = runExpoTool("autolinking", ["react-native-config", "-p", "android", "--json"]);
  const projects = [
    ...listLinkedModules("android").flatMap((linkedModule) => linkedModule.projects ?? []),
    ...Object.values(JSON.parse(output).dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => existsSync(manifestPath));
}

/** Gradle merges the libraries' permissions into the app's, except those that the app removes. */
async function getMergedPermissions(appManifest) {
  const libraryManifests = await Promise.all(
    listLibraryManifestPaths().map((manifestPath) => XML.readXMLAsync({ path: manifestPath })),
  );
  const elements = [appManifest, ...libraryManifests].flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const getName = (element) => element.$["android:name"];
  const removedElements = elements.filter((element) => element.$["tools:node"] === "remove");
  return difference(elements.map(getName), removedElements.map(getName));
}

async function checkAndroidConfig({ manifest: appManifest }) {
  const permissions = await getMergedPermissions(appManifest);
  const problems = compareNames("Android permissions", permissions, ANDROID_PERMISSIONS);
  if (appManifest.manifest.application[0].$["android:allowBackup"] !== "false") {
    problems.push("Android manifest: allowBackup must be false");
  }
  return problems;
}

function checkIosConfig({ infoPlist, entitlements }, bundleIdentifier) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  const entitlementLines = Object.entries(entitlements).map(([key, value]) => `${key}=${value}`);
  return [
    ...compareNames("iOS usage descriptions", usageKeys, IOS_USAGE_DESCRIPTIONS),
    ...compareNames("iOS entitlements", entitlementLines, [
      "com.apple.developer.icloud-services=CloudDocuments",
      `com.apple.developer.icloud-container-identifiers=iCloud.${bundleIdentifier}`,
      `com.apple.developer.ubiquity-container-identifiers=iCloud.${bundleIdentifier}`,
    ]),
  ];
}

/** Checks that the generated native projects request exactly what the app uses. */
export async function checkAppConfig() {
  const config = JSON.parse(runExpoTool("cli", ["config", "--type", "introspect", "--json"]));
  const { android, ios } = config._internal.modResults;
  return [
    ...(await checkAndroidConfig(android)),
    ...checkIosConfig(ios, config.ios.bundleIdentifier),
  ];
}
