import { z } from "zod";
import { MAX_SCALE, MIN_SCALE } from "@/constants/canvas";
import {
  BOARD_NAME_MAX_LENGTH,
  MAGNET_NAME_MAX_LENGTH,
  MAX_PRICE,
  PLACE_MAX_LENGTH,
  STORY_MAX_LENGTH,
} from "@/constants/limits";
import { AppError } from "./AppError";
import { ASSET_NAME_PATTERN } from "./assetNames";

// The message of each rule that a user can break is an AppError code.

/** Counts code points, so that a simple emoji or a rare Chinese character is one character. */
export function countCharacters(text) {
  return [...text].length;
}

function createTextSchema(maxLength, errorCode) {
  return z
    .string()
    .trim()
    .refine((text) => countCharacters(text) <= maxLength, errorCode);
}

export const magnetFieldSchemas = {
  name: createTextSchema(MAGNET_NAME_MAX_LENGTH, "nameTooLong").min(1, "nameRequired"),
  place: createTextSchema(PLACE_MAX_LENGTH, "placeTooLong")
    .nullish()
    .transform((place) => place || null),
  purchaseDate: z.iso.date().nullable().default(null),
  price: z
    .number()
    .min(0, "priceNegative")
    .max(MAX_PRICE, "priceTooLarge")
    .refine((price) => Number(price.toFixed(2)) === price, "priceTooManyDecimals")
    .nullable()
    .default(null),
  currency: z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable()
    .default(null),
  story: createTextSchema(STORY_MAX_LENGTH, "storyTooLong").default(""),
};

/** Adds the rule that a price needs a currency to `objectSchema`. */
export function requireCurrency(objectSchema) {
  return objectSchema.refine(({ price, currency }) => price === null || currency !== null, {
    message: "currencyRequired",
    path: ["currency"],
  });
}

export const magnetDetailsSchema = requireCurrency(z.object(magnetFieldSchemas));

const assetNameSchema = z.string().regex(ASSET_NAME_PATTERN);

export const magnetImageSchema = z.object({
  cutoutPath: assetNameSchema,
  originalPath: assetNameSchema,
  // The quad around a magnet at the edge of the photo can extend past the range 0 to 1.
  cropQuad: z.array(z.object({ x: z.number(), y: z.number() })).length(4),
  cropOptions: z.record(z.string(), z.unknown()),
  aspectRatio: z.number().positive(),
});

export const boardNameSchema = createTextSchema(BOARD_NAME_MAX_LENGTH, "boardNameTooLong").min(
  1,
  "nameRequired",
);

export const backgroundSchema = z.discriminatedUnion("backgroundType", [
  z.object({ backgroundType: z.literal("builtin"), backgroundRef: z.string().regex(/^\w{1,40}$/) }),
  z.object({ backgroundType: z.literal("photo"), backgroundRef: assetNameSchema }),
]);

export const transformSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  scale: z.number().min(MIN_SCALE).max(MAX_SCALE),
  rotation: z.number().min(-180).max(180),
  z: z.int(),
});

/** Returns `input` as parsed by `schema`, or throws an AppError for the first broken rule. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input, { error: () => "invalidInput" });
  if (!success) {
    const [{ message: errorCode, code: ruleName, path }] = error.issues;
    throw new AppError(errorCode, `Field "${path.join(".")}" failed: ${errorCode} (${ruleName})`);
  }
  return data;
}
