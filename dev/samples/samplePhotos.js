export const SAMPLE_PHOTOS = [
  { id: "two-magnets", label: "Two magnets", source: require("./photos/two-magnets.jpg") },
  { id: "table", label: "On the table", source: require("./photos/table.jpg") },
  { id: "fridge-door", label: "Fridge door", source: require("./photos/fridge-door.jpg") },
  { id: "single", label: "One magnet", source: require("./photos/single.jpg") },
  { id: "empty", label: "Empty tablecloth", source: require("./photos/empty.jpg") },
];
