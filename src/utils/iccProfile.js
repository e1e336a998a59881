import { buf as computeCrc32 } from "crc-32";
import { strToU8, unzlibSync, zlibSync } from "fflate";
import { hasSequenceAt, readJpegHeader } from "./imageBytes";

// A profile that fits in one APP2 segment, as every camera's does, is part 1 of 1.
const JPEG_PROFILE_PREFIX = "ICC_PROFILE\x00\x01\x01";
const PROFILE_COLOR_SPACE_OFFSET = 16;

// The signature and the IHDR chunk.
const PNG_HEADER_LENGTH = 33;
// A chunk's length, type and checksum fields are each this long.
const PNG_FIELD_LENGTH = 4;
// The chunk's type, the profile's name and the compression method.
const PNG_PROFILE_PREFIX = "iCCPphoto\x00\x00";

function getDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** The RGB profile of the file `jpegBytes`, or null. */
export function readJpegProfile(jpegBytes) {
  const profile = readJpegHeader(jpegBytes)
    .segments.find((segment) => hasSequenceAt(segment, JPEG_PROFILE_PREFIX, 0))
    ?.subarray(JPEG_PROFILE_PREFIX.length);
  return profile && hasSequenceAt(profile, "RGB ", PROFILE_COLOR_SPACE_OFFSET) ? profile : null;
}

/** A copy of the file `pngBytes`, which has no profile, with `profile` in its second chunk. */
export function embedPngProfile(pngBytes, profile) {
  const typeAndData = Uint8Array.from([...strToU8(PNG_PROFILE_PREFIX), ...zlibSync(profile)]);
  const typeOffset = PNG_HEADER_LENGTH + PNG_FIELD_LENGTH;
  const checksumOffset = typeOffset + typeAndData.length;
  const bytes = new Uint8Array(pngBytes.length + typeAndData.length + 2 * PNG_FIELD_LENGTH);
  bytes.set(pngBytes.subarray(0, PNG_HEADER_LENGTH));
  getDataView(bytes).setUint32(PNG_HEADER_LENGTH, typeAndData.length - PNG_FIELD_LENGTH);
  bytes.set(typeAndData, typeOffset);
  getDataView(bytes).setInt32(checksumOffset, computeCrc32(typeAndData));
  bytes.set(pngBytes.subarray(PNG_HEADER_LENGTH), checksumOffset + PNG_FIELD_LENGTH);
  return bytes;
}

/** The profile that `embedPngProfile` added to the file `pngBytes`, or null. */
export function readPngProfile(pngBytes) {
  const typeOffset = PNG_HEADER_LENGTH + PNG_FIELD_LENGTH;
  if (!hasSequenceAt(pngBytes, PNG_PROFILE_PREFIX, typeOffset)) {
    return null;
  }
  const dataLength = getDataView(pngBytes).getUint32(PNG_HEADER_LENGTH);
  const checksumOffset = typeOffset + PNG_FIELD_LENGTH + dataLength;
  return unzlibSync(pngBytes.subarray(typeOffset + PNG_PROFILE_PREFIX.length, checksumOffset));
}
