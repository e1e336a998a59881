import { FAKE_ACCOUNT_ID } from "../fakeCloudStore";
import { createSampleSnapshot } from "../samples/createSampleSnapshot";

const SLOW_REPLY_MS = 800;
const ACCOUNT_IDS = { default: FAKE_ACCOUNT_ID, none: null, different: "different-account" };
const ERROR_CODES = { refusal: "cloudRefused", timeout: "cloudTimeout" };

/** Returns the fake cloud's options for the preview's switches. */
export function getCloudOptions({ cloudAccount, cloudReply, emptyCloud, slowCloud }) {
  return {
    accountId: ACCOUNT_IDS[cloudAccount],
    isEmpty: emptyCloud,
    isFull: cloudReply === "full",
    errorCode: ERROR_CODES[cloudReply] ?? null,
    delayMs: slowCloud ? SLOW_REPLY_MS : 0,
  };
}

/** A profile that the URL seeds has the samples already, so its cloud starts empty. */
export async function loadPreviewSnapshot() {
  return new URLSearchParams(window.location.search).has("magnets") ? [] : createSampleSnapshot();
}
