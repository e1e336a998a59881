import * as fc from "fast-check";

/** Scene options for any phone lens, at any tilt up to 45° in any direction. */
export const anyView = fc.record({
  seed: fc.nat(),
  focalLength35mm: fc.constantFrom(24, 26, 28, 48, 70),
  tiltDegrees: fc.integer({ min: 0, max: 45 }),
  tiltAxisDegrees: fc.integer({ min: 0, max: 359 }),
});
