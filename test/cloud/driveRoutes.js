// The part of the Drive REST API v3 that the app calls, as its reference describes it.
const MULTIPART_MAX_BYTE_COUNT = 5 * 1024 * 1024;

export function createErrorResponse(status, reason) {
  return { status, body: JSON.stringify({ error: { code: status, errors: [{ reason }] } }) };
}

function createJsonResponse(json) {
  return { status: 200, body: JSON.stringify(json) };
}

function listFiles(drive, query) {
  const name = query.get("q")?.match(/^name = '(.+)'$/)[1];
  const spaceFiles = query.get("spaces") === "appDataFolder" ? drive.files : [];
  const matches = spaceFiles.filter((file) => !name || file.name === name);
  if (drive.hasEmptyFirstPage && !query.has("pageToken")) {
    return createJsonResponse({ files: [], nextPageToken: "0" });
  }
  const startIndex = Number(query.get("pageToken"));
  const endIndex = startIndex + Math.min(Number(query.get("pageSize")), drive.maxPageSize);
  return createJsonResponse({
    files: matches
      .slice(startIndex, endIndex)
      .map((file) => ({ id: file.id, name: file.name, size: String(file.bytes.length) })),
    nextPageToken: endIndex < matches.length ? String(endIndex) : undefined,
  });
}

function createFile(drive, { name, parents }, bytes) {
  if (parents?.[0] !== "appDataFolder") {
    return createErrorResponse(403, "insufficientFilePermissions");
  }
  if (drive.isFull) {
    return createErrorResponse(403, "storageQuotaExceeded");
  }
  return createJsonResponse({ id: drive.addFile(name, bytes), name });
}

function uploadMultipart(drive, { headers, body }) {
  const boundary = headers["content-type"].match(/^multipart\/related; boundary=(.+)$/)[1];
  const [metadata, content] = `\r\n${body.toString("latin1")}`
    .split(`\r\n--${boundary}`)
    .slice(1, -1)
    .map((part) => part.slice(part.indexOf("\r\n\r\n") + "\r\n\r\n".length));
  return content.length > MULTIPART_MAX_BYTE_COUNT
    ? createErrorResponse(413, "uploadTooLarge")
    : createFile(drive, JSON.parse(metadata), Buffer.from(content, "latin1"));
}

function uploadResumable(drive, { method, url, body }) {
  if (method === "POST") {
    const sessionUrl = `${url}&upload_id=${body.toString("base64url")}`;
    return { status: 200, headers: { Location: sessionUrl } };
  }
  const metadata = JSON.parse(Buffer.from(url.searchParams.get("upload_id"), "base64url"));
  return createFile(drive, metadata, body);
}

function accessFile(drive, { method, url }) {
  const file = drive.files.find(({ id }) => url.pathname === `/drive/v3/files/${id}`);
  if (!file) {
    return createErrorResponse(404, "notFound");
  }
  if (method === "DELETE") {
    drive.files = drive.files.filter((otherFile) => otherFile !== file);
    return { status: 204 };
  }
  return url.searchParams.get("alt") === "media"
    ? { status: 200, body: file.bytes }
    : createJsonResponse({ id: file.id, name: file.name });
}

export function routeRequest(drive, request) {
  const { pathname, searchParams } = request.url;
  if (request.headers.authorization !== `Bearer ${drive.validToken}`) {
    return createErrorResponse(401, "authError");
  }
  switch (pathname) {
    case "/drive/v3/about":
      return createJsonResponse({ user: { permissionId: drive.accountId } });
    case "/drive/v3/files":
      return listFiles(drive, searchParams);
    case "/upload/drive/v3/files":
      return searchParams.get("uploadType") === "multipart"
        ? uploadMultipart(drive, request)
        : uploadResumable(drive, request);
    default:
      return accessFile(drive, request);
  }
}
