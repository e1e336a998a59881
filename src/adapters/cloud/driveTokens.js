import { AppError } from "@/domain/AppError";
import { applyCloudTimeout, CLOUD_TIMEOUT_MS, mapNativeError } from "./cloudCalls";

const APP_ERROR_CODES = {
  API_NOT_CONNECTED: "cloudNoAccount", // The phone has no Play services.
  CANCELED: "cloudNoAccount",
  INVALID_ACCOUNT: "cloudNoAccount",
  SIGN_IN_REQUIRED: "cloudNoAccount",
  NETWORK_ERROR: "cloudTimeout",
  TIMEOUT: "cloudTimeout",
};

function callPlayServices(promise) {
  return applyCloudTimeout(mapNativeError(promise, APP_ERROR_CODES), CLOUD_TIMEOUT_MS);
}

/** Caches the access token of modules/drive-authorization in memory. */
export function createDriveTokens(nativeModule) {
  let accessToken = null;

  function requireToken() {
    if (!accessToken) {
      throw new AppError("cloudNoAccount", "No Google account has granted the drive.appdata scope");
    }
    return accessToken;
  }

  return {
    async getToken() {
      accessToken ??= await callPlayServices(nativeModule.getAccessToken());
      return requireToken();
    },

    /** Has no timeout, because it waits for the user. */
    async requestConsent() {
      accessToken = await mapNativeError(nativeModule.requestAccessToken(), APP_ERROR_CODES);
      return requireToken();
    },

    async discardToken(rejectedToken) {
      await callPlayServices(nativeModule.clearAccessToken(rejectedToken));
      if (accessToken === rejectedToken) {
        accessToken = null;
      }
    },
  };
}
