/** The icon that stands for each of a magnet's details, wherever it appears. */
export const FIELD_ICONS = {
  place: "map-marker-outline",
  date: "calendar-blank-outline",
  price: "tag-outline",
  story: "text-long",
  boards: "fridge-outline",
};

export const EARLIEST_PURCHASE_DATE = "1900-01-01";
