/** `poses` maps the id of a sample magnet to its pose, from back to front. */
export const SAMPLE_BOARDS = [
  {
    name: "Kitchen",
    backgroundRef: "steel",
    poses: {
      colosseum: { x: 0.17, y: 0.165, scale: 1.36, rotation: -6 },
      "amalfi-lemons": { x: 0.495, y: 0.148, scale: 1.44, rotation: 3 },
      "azulejo-tile": { x: 0.825, y: 0.135, scale: 0.94, rotation: 8 },
      "venice-gondola": { x: 0.195, y: 0.408, scale: 1.2, rotation: -9 },
      "mount-fuji": { x: 0.545, y: 0.392, scale: 1.34, rotation: 4 },
      "cappadocia-balloon": { x: 0.855, y: 0.368, scale: 1.12, rotation: 7 },
      "lisbon-tram": { x: 0.19, y: 0.642, scale: 1.2, rotation: -3 },
      "kyoto-torii": { x: 0.485, y: 0.61, scale: 0.98, rotation: -7 },
      "canal-houses": { x: 0.8, y: 0.612, scale: 1.26, rotation: 3 },
      "california-plate": { x: 0.228, y: 0.87, scale: 1.4, rotation: 6 },
      "lucky-cat": { x: 0.558, y: 0.845, scale: 1.2, rotation: -4 },
      "golden-gate": { x: 0.84, y: 0.858, scale: 1.12, rotation: 6 },
    },
  },
  {
    name: "Favourites",
    backgroundRef: "mint",
    poses: {
      colosseum: { x: 0.225, y: 0.205, scale: 1.68, rotation: -7 },
      santorini: { x: 0.69, y: 0.172, scale: 1.84, rotation: 6 },
      "venice-gondola": { x: 0.285, y: 0.82, scale: 1.9, rotation: -8 },
      "cappadocia-balloon": { x: 0.79, y: 0.8, scale: 1.66, rotation: 8 },
      "amalfi-lemons": { x: 0.5, y: 0.482, scale: 1.9, rotation: -3 },
    },
  },
  {
    name: "Japan 2024",
    backgroundRef: "cream",
    poses: {
      "mount-fuji": { x: 0.47, y: 0.25, scale: 2.8, rotation: -5 },
      "kyoto-torii": { x: 0.74, y: 0.655, scale: 1.7, rotation: 8 },
      "lucky-cat": { x: 0.285, y: 0.73, scale: 2.26, rotation: -4 },
    },
  },
  {
    name: "Far from home",
    backgroundRef: "cork",
    poses: {
      "monument-valley": { x: 0.33, y: 0.185, scale: 2.1, rotation: -5 },
      "banff-shield": { x: 0.795, y: 0.225, scale: 1.56, rotation: 8 },
      "golden-gate": { x: 0.205, y: 0.54, scale: 1.62, rotation: -6 },
      "california-plate": { x: 0.67, y: 0.495, scale: 2.06, rotation: 4 },
      "northern-lights": { x: 0.785, y: 0.795, scale: 1.68, rotation: 7 },
      "mount-fuji": { x: 0.33, y: 0.835, scale: 1.86, rotation: -3 },
    },
  },
];
