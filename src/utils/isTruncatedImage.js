const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_START_OF_IMAGE = "\xff\xd8";
const JPEG_END_OF_IMAGE = "\xff\xd9";
const PNG_SIGNATURE = "\x89PNG";
const PNG_END_CHUNK = "IEND\xae\x42\x60\x82";
const RIFF_SIGNATURE = "RIFF";
const RIFF_HEADER_LENGTH = 8;

/** `sequence` is a string with one character for each byte. */
function hasSequenceAt(bytes, sequence, offset) {
  return [...sequence].every(
    (character, index) => bytes[offset + index] === character.charCodeAt(0),
  );
}

/** Searches backwards, because a complete file has `sequence` at or near its end. */
function hasSequenceAfter(bytes, sequence, startOffset) {
  const firstByte = sequence.charCodeAt(0);
  let offset = bytes.lastIndexOf(firstByte);
  while (offset > startOffset && !hasSequenceAt(bytes, sequence, offset)) {
    offset = bytes.lastIndexOf(firstByte, offset - 1);
  }
  return offset > startOffset;
}

/** Skips the header segments, where an EXIF thumbnail has an end marker of its own. */
function findJpegScanOffset(bytes) {
  let offset = JPEG_START_OF_IMAGE.length;
  while (bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_START_OF_SCAN) {
    const isFillByte = bytes[offset + 1] === JPEG_MARKER_PREFIX;
    const segmentLength = (bytes[offset + 2] << 8) | bytes[offset + 3];
    offset += isFillByte ? 1 : 2 + segmentLength;
  }
  return offset;
}

function readRiffLength(bytes) {
  const littleEndianBytes = bytes.subarray(RIFF_SIGNATURE.length, RIFF_HEADER_LENGTH);
  return RIFF_HEADER_LENGTH + littleEndianBytes.reduceRight((total, byte) => total * 256 + byte, 0);
}

/** Whether a JPEG, PNG or WebP file ends before its image does. False for any other format. */
export function isTruncatedImage(bytes) {
  if (hasSequenceAt(bytes, JPEG_START_OF_IMAGE, 0)) {
    return !hasSequenceAfter(bytes, JPEG_END_OF_IMAGE, findJpegScanOffset(bytes));
  }
  if (hasSequenceAt(bytes, PNG_SIGNATURE, 0)) {
    return !hasSequenceAfter(bytes, PNG_END_CHUNK, 0);
  }
  return hasSequenceAt(bytes, RIFF_SIGNATURE, 0) && bytes.length < readRiffLength(bytes);
}
