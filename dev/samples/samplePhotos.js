export const SAMPLE_PHOTOS = [
  {
    id: "two-magnets",
    label: "Two magnets",
    magnetCount: 2,
    source: require("./photos/two-magnets.jpg"),
  },
  { id: "table", label: "On the table", magnetCount: 5, source: require("./photos/table.jpg") },
  {
    id: "fridge-door",
    label: "Fridge door",
    magnetCount: 12,
    source: require("./photos/fridge-door.jpg"),
  },
  { id: "single", label: "One magnet", magnetCount: 1, source: require("./photos/single.jpg") },
  { id: "empty", label: "Empty tablecloth", magnetCount: 0, source: require("./photos/empty.jpg") },
];
