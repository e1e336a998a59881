import mapKeys from "lodash/mapKeys";
import { routeRequest } from "./driveRoutes";
import { createDriveAccount, createFakeAuthorizationModule } from "./fakeDrive";
import { createFakeICloud } from "./fakeICloud";

function installICloud() {
  const iCloud = createFakeICloud();
  globalThis.expo.modules.ICloudStore = iCloud.nativeModule;
  return {
    listKeys: () => [...iCloud.files.keys()],
    importSnapshot(snapshot) {
      iCloud.files = new Map(snapshot.map(([key, bytes]) => [key, { bytes, uploadErrorCode: "" }]));
    },
  };
}

function installDrive() {
  const drive = createDriveAccount();
  globalThis.expo.modules.DriveAuthorization = createFakeAuthorizationModule(drive);
  globalThis.fetch = async (url, { method, headers, body = "" }) => {
    const response = routeRequest(drive, {
      method,
      url: new URL(url),
      headers: mapKeys(headers, (value, name) => name.toLowerCase()),
      body: Buffer.from(body),
    });
    return new Response(response.body, response);
  };
  return {
    listKeys: () => drive.files.map(({ name }) => name),
    importSnapshot(snapshot) {
      drive.files = [];
      snapshot.forEach(([key, bytes]) => drive.addFile(key, bytes));
    },
  };
}

/** Installs, in memory, the native side of the cloud that `platform` has, and not the other. */
export function installPlatformCloud(platform) {
  return platform === "ios" ? installICloud() : installDrive();
}
