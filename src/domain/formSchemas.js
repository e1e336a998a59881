import pickBy from "lodash/pickBy";
import { z } from "zod";
import { isFutureDate } from "./dates";
import { parsePrice } from "./price";
import { magnetFieldSchemas, requireCurrency } from "./schemas";

// A form holds prices as typed. Its schema reads them, then applies the stored record's rules.

function createPriceTextSchema(locale) {
  return z
    .string()
    .transform((text, context) => {
      const { price, errorCode } = parsePrice(text, locale);
      if (errorCode) {
        context.addIssue(errorCode);
        return z.NEVER;
      }
      return price;
    })
    .pipe(magnetFieldSchemas.price);
}

/** `storedDate` stays valid even if the phone has since moved to a zone where it is tomorrow. */
export function createMagnetFormSchema(locale, storedDate) {
  const isAllowedDate = (date) => !date || date === storedDate || !isFutureDate(date, Date.now());
  const fieldsSchema = z.object({
    ...magnetFieldSchemas,
    purchaseDate: magnetFieldSchemas.purchaseDate.refine(isAllowedDate, "dateInFuture"),
    price: createPriceTextSchema(locale),
    appliesToBatch: z.boolean(),
  });
  // The form preselects a currency, which is stored only beside a price.
  return requireCurrency(fieldsSchema).transform((values) =>
    values.price === null ? { ...values, currency: null } : values,
  );
}

/**
 * Returns the `details` that differ from `magnet`, so that saving keeps what another device changed
 * meanwhile. A price and its currency change together.
 */
export function getChangedDetails(magnet, details) {
  const changes = pickBy(details, (value, field) => value !== magnet[field]);
  const { price, currency } = details;
  return "price" in changes || "currency" in changes ? { ...changes, price, currency } : changes;
}

/** Returns the `details` that a batch shares. An empty field clears nothing in the other magnets. */
export function getBatchDetails({ place, purchaseDate }) {
  return pickBy({ place, purchaseDate });
}

export const placeFormSchema = z.object({
  place: magnetFieldSchemas.place.refine(Boolean, "placeRequired"),
});

export function createFilterFormSchema(locale) {
  const priceSchema = createPriceTextSchema(locale);
  return z
    .looseObject({ minPrice: priceSchema, maxPrice: priceSchema })
    .refine(({ minPrice, maxPrice }) => (minPrice ?? 0) <= (maxPrice ?? Infinity), {
      message: "priceRangeReversed",
      path: ["maxPrice"],
    });
}
