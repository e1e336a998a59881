import { z } from "zod";
import { MASK_MODES, MAX_STRAIGHTEN_DEGREES } from "@/domain/capture/crop";

const positiveNumber = z.number().positive();
const poseSchema = z.object({
  slopeX: z.number(),
  slopeY: z.number(),
  focalLength35mm: positiveNumber,
});
const ringSchema = z.custom(
  (steps) => Array.isArray(steps) && steps.length % 2 === 0 && steps.every(Number.isInteger),
);

const cropOptionsSchema = z.looseObject({
  maskMode: z.enum(MASK_MODES).catch("outline"),
  quarterTurns: z.int().catch(0),
  straightenDegrees: z.number().min(-MAX_STRAIGHTEN_DEGREES).max(MAX_STRAIGHTEN_DEGREES).catch(0),
  rectifiedAspectRatio: positiveNumber.nullable().catch(null),
  focalLength35mm: positiveNumber.nullable().catch(null),
  /** The outline and its holes, as ringEncoding.js writes them. Empty when none was found. */
  rings: z.array(ringSchema).catch([]),
  /** The pose of the surface, or null when the photo gave no reliable cue. */
  planePose: poseSchema.nullable().catch(null),
  /**
   * The outline is clipped to `cropQuad` scaled by this factor. It exceeds 1 where the magnet's
   * frame leaves the photo, because `cropQuad` has to stay inside.
   */
  clipScale: z.number().min(1).catch(1),
});

/** Options may have been synced from another device, so a missing or invalid one gets its default. */
export function completeCropOptions(cropOptions) {
  return cropOptionsSchema.parse(cropOptions);
}
