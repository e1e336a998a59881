import { hasSequenceAt, JPEG_START_OF_IMAGE, readJpegHeader } from "./imageBytes";

const JPEG_END_OF_IMAGE = "\xff\xd9";
const PNG_SIGNATURE = "\x89PNG";
const PNG_END_CHUNK = "IEND\xae\x42\x60\x82";
const RIFF_SIGNATURE = "RIFF";
const RIFF_HEADER_LENGTH = 8;

/** Searches backwards, because a complete file has `sequence` at or near its end. */
function hasSequenceAfter(bytes, sequence, startOffset) {
  const firstByte = sequence.charCodeAt(0);
  let offset = bytes.lastIndexOf(firstByte);
  while (offset > startOffset && !hasSequenceAt(bytes, sequence, offset)) {
    offset = bytes.lastIndexOf(firstByte, offset - 1);
  }
  return offset > startOffset;
}

function readRiffLength(bytes) {
  const littleEndianBytes = bytes.subarray(RIFF_SIGNATURE.length, RIFF_HEADER_LENGTH);
  return RIFF_HEADER_LENGTH + littleEndianBytes.reduceRight((total, byte) => total * 256 + byte, 0);
}

/** Whether a JPEG, PNG or WebP file ends before its image does. False for any other format. */
export function isTruncatedImage(bytes) {
  if (hasSequenceAt(bytes, JPEG_START_OF_IMAGE, 0)) {
    // An EXIF thumbnail in the header has an end marker of its own.
    return !hasSequenceAfter(bytes, JPEG_END_OF_IMAGE, readJpegHeader(bytes).scanOffset);
  }
  if (hasSequenceAt(bytes, PNG_SIGNATURE, 0)) {
    return !hasSequenceAfter(bytes, PNG_END_CHUNK, 0);
  }
  return hasSequenceAt(bytes, RIFF_SIGNATURE, 0) && bytes.length < readRiffLength(bytes);
}
