import { v4 as createUuid } from "uuid";

const UPLOAD_PATH = "/upload/drive/v3/files";
const MULTIPART_MAX_BYTE_COUNT = 5_000_000;
const JSON_CONTENT_TYPE = "application/json; charset=UTF-8";
const FILE_CONTENT_TYPE = "application/octet-stream";

function encodeMultipartBody(boundary, metadata, bytes) {
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `--${boundary}\r\nContent-Type: ${JSON_CONTENT_TYPE}\r\n\r\n${metadata}\r\n` +
      `--${boundary}\r\nContent-Type: ${FILE_CONTENT_TYPE}\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${boundary}--`);
  const body = new Uint8Array(prefix.length + bytes.length + suffix.length);
  body.set(prefix);
  body.set(bytes, prefix.length);
  body.set(suffix, prefix.length + bytes.length);
  return body;
}

async function uploadMultipart(client, metadata, bytes) {
  const boundary = createUuid();
  await client.sendRequest({
    url: client.buildUrl(UPLOAD_PATH, { uploadType: "multipart" }),
    method: "POST",
    headers: { "Content-Type": `multipart/related; boundary=${boundary}` },
    body: encodeMultipartBody(boundary, metadata, bytes),
    byteCount: bytes.length,
  });
}

async function uploadResumable(client, metadata, bytes) {
  const session = await client.sendRequest({
    url: client.buildUrl(UPLOAD_PATH, { uploadType: "resumable" }),
    method: "POST",
    headers: { "Content-Type": JSON_CONTENT_TYPE },
    body: metadata,
  });
  await client.sendRequest({
    url: session.headers.get("Location"),
    method: "PUT",
    headers: { "Content-Type": FILE_CONTENT_TYPE },
    body: bytes,
    byteCount: bytes.length,
  });
}

/** Both upload types create the file only once it is complete, so no failure leaves a part of it. */
export function uploadFile(client, name, bytes) {
  const metadata = JSON.stringify({ name, parents: ["appDataFolder"] });
  return bytes.length <= MULTIPART_MAX_BYTE_COUNT
    ? uploadMultipart(client, metadata, bytes)
    : uploadResumable(client, metadata, bytes);
}
