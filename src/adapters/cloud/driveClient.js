import pLimit from "p-limit";
import pRetry from "p-retry";
import { AppError } from "@/domain/AppError";
import {
  applyCloudTimeout,
  CLOUD_TIMEOUT_MS,
  getTransferTimeMs,
  waitForDuration,
} from "./cloudCalls";

const RETRY_COUNT = 4;
const RATE_LIMIT_REASONS = ["rateLimitExceeded", "userRateLimitExceeded"];
const APP_ERROR_CODES = { 401: "cloudNoAccount", 404: "cloudNotFound" };

const DEFAULT_OPTIONS = {
  origin: "https://www.googleapis.com",
  timeoutMs: CLOUD_TIMEOUT_MS,
  firstRetryDelayMs: 1000,
  // Drive sustains three writes a second for each account.
  writeIntervalMs: 334,
};

class DriveResponseError extends AppError {
  constructor(status, reason) {
    const code = reason === "storageQuotaExceeded" ? "cloudStorageFull" : APP_ERROR_CODES[status];
    super(code ?? "cloudRefused", `Drive responded with status ${status}, reason ${reason}`);
    this.isTransient = status === 429 || status >= 500 || RATE_LIMIT_REASONS.includes(reason);
  }
}

/** Returns null for a body that is not JSON, such as a gateway's error page. */
function parseJson(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

async function fetchBytes(url, requestInit) {
  try {
    const response = await fetch(url, requestInit);
    const { ok, status, headers } = response;
    return { ok, status, headers, bytes: new Uint8Array(await response.arrayBuffer()) };
  } catch (error) {
    throw new AppError("cloudTimeout", `Drive is unreachable: ${error.message}`, { cause: error });
  }
}

/**
 * Sends authorized requests to the Drive REST API, with timeouts, write pacing and backoff.
 * A request is `{ url, method, headers, body, byteCount }`; `byteCount` extends its timeout.
 */
export function createDriveClient(tokens, options) {
  const { origin, timeoutMs, firstRetryDelayMs, writeIntervalMs } = {
    ...DEFAULT_OPTIONS,
    ...options,
  };
  const enqueueWrite = pLimit(1);

  async function sendWithToken({ url, method = "GET", headers, body, byteCount }) {
    if (method !== "GET") {
      await enqueueWrite(() => waitForDuration(writeIntervalMs));
    }
    const token = await tokens.getToken();
    const controller = new AbortController();
    const pendingResponse = fetchBytes(url, {
      method,
      headers: { ...headers, Authorization: `Bearer ${token}` },
      body,
      signal: controller.signal,
    });
    try {
      const requestTimeoutMs = timeoutMs + getTransferTimeMs(byteCount);
      return { ...(await applyCloudTimeout(pendingResponse, requestTimeoutMs)), token };
    } catch (error) {
      controller.abort();
      throw error;
    }
  }

  async function sendAttempt(request) {
    let response = await sendWithToken(request);
    if (response.status === 401) {
      await tokens.discardToken(response.token);
      response = await sendWithToken(request);
    }
    if (!response.ok) {
      const reason = parseJson(response.bytes)?.error?.errors?.[0]?.reason;
      throw new DriveResponseError(response.status, reason);
    }
    return response;
  }

  function sendRequest(request) {
    return pRetry(() => sendAttempt(request), {
      retries: RETRY_COUNT,
      minTimeout: firstRetryDelayMs,
      randomize: true,
      shouldRetry: ({ error }) => error.isTransient,
    });
  }

  return {
    buildUrl: (path, query) => `${origin}${path}?${new URLSearchParams(query)}`,
    sendRequest,

    async fetchJson(url) {
      const json = parseJson((await sendRequest({ url })).bytes);
      if (!json) {
        throw new AppError("cloudRefused", `The response from ${url} is not JSON`);
      }
      return json;
    },
  };
}
