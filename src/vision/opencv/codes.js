// Values of OpenCV's C++ enumerations, which both backends share.

export const DEPTH_CODES = { uint8: 0, int32: 4, float32: 5 };
export const BORDER_CODES = { constant: 0, replicate: 1 };
export const INTERPOLATION_CODES = { nearest: 0, linear: 1, cubic: 2, area: 3 };
export const LINE_8_CONNECTED = 8;

export const ARRAY_TYPES = { uint8: Uint8Array, int32: Int32Array, float32: Float32Array };

/** The equivalent of the CV_MAKETYPE macro. */
export function getTypeCode({ depth, channelCount }) {
  return DEPTH_CODES[depth] + 8 * (channelCount - 1);
}
