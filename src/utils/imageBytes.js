export const JPEG_START_OF_IMAGE = "\xff\xd8";

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;

/** `sequence` is a string with one character for each byte. */
export function hasSequenceAt(bytes, sequence, offset) {
  return [...sequence].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}

/** Returns the payloads of a JPEG file's header `segments`, and the `scanOffset` after them. */
export function readJpegHeader(bytes) {
  const segments = [];
  let offset = JPEG_START_OF_IMAGE.length;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    const segmentLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
    const endOffset = offset + (isFillByte ? 1 : 2 + segmentLength);
    segments.push(bytes.subarray(offset + 4, endOffset));
    offset = endOffset;
  }
  return { segments, scanOffset: offset };
}
