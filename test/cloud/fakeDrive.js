import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";
import { createDriveStore } from "@/adapters/cloud/driveStore";
import { routeRequest } from "./driveRoutes";

/** Like Play services, it returns its cached token, valid or not, until that token is cleared. */
export function createFakeAuthorizationModule(drive) {
  let cachedToken = null;

  async function getAccessToken() {
    if (drive.authorizationErrorCode) {
      throw Object.assign(new Error("ApiException"), { code: drive.authorizationErrorCode });
    }
    cachedToken ??= drive.validToken;
    return cachedToken;
  }

  return {
    getAccessToken,

    async requestAccessToken() {
      if (!(await getAccessToken())) {
        drive.promptCount += 1;
        drive.validToken = drive.acceptsPrompt ? randomUUID() : null;
      }
      return getAccessToken();
    },

    async clearAccessToken(accessToken) {
      cachedToken = cachedToken === accessToken ? null : cachedToken;
    },
  };
}

/** Returns the mutable state of a Drive account. `validToken` is null without consent. */
export function createDriveAccount() {
  const drive = {
    files: [],
    accountId: "first-account",
    validToken: randomUUID(),
    acceptsPrompt: false,
    authorizationErrorCode: null,
    isFull: false,
    maxPageSize: 100,
    hasEmptyFirstPage: false,
    promptCount: 0,

    addFile(name, bytes) {
      const id = randomUUID();
      drive.files.push({ id, name, bytes });
      return id;
    },
  };
  return drive;
}

/**
 * Serves a Drive account on the loopback interface and returns its state. `scriptedResponses`
 * replace the next responses; a null one never arrives.
 */
export async function startFakeDrive() {
  const drive = createDriveAccount();
  const server = createServer(async (request, response) => {
    const { method, headers } = request;
    const url = new URL(request.url, `http://${headers.host}`);
    const body = await buffer(request);
    drive.requestCount += 1;
    const result =
      drive.scriptedResponses.length > 0
        ? drive.scriptedResponses.shift()
        : routeRequest(drive, { method, url, headers, body });
    if (result) {
      response.writeHead(result.status, result.headers).end(result.body);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const origin = `http://127.0.0.1:${server.address().port}`;

  return Object.assign(drive, {
    scriptedResponses: [],
    requestCount: 0,

    createStore: (clientOptions) =>
      createDriveStore(createFakeAuthorizationModule(drive), {
        origin,
        firstRetryDelayMs: 1,
        writeIntervalMs: 0,
        ...clientOptions,
      }),

    stopServer() {
      server.close();
      server.closeAllConnections();
    },
  });
}
