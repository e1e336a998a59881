/** The built-in board backgrounds, by `backgroundRef`. */
export const BACKGROUND_IMAGES = {
  steel: require("../../assets/backgrounds/steel.jpg"),
  mint: require("../../assets/backgrounds/mint.jpg"),
  cream: require("../../assets/backgrounds/cream.jpg"),
  coral: require("../../assets/backgrounds/coral.jpg"),
  sky: require("../../assets/backgrounds/sky.jpg"),
  graphite: require("../../assets/backgrounds/graphite.jpg"),
  cork: require("../../assets/backgrounds/cork.jpg"),
  oak: require("../../assets/backgrounds/oak.jpg"),
  chalkboard: require("../../assets/backgrounds/chalkboard.jpg"),
};

export const BUILTIN_BACKGROUNDS = Object.keys(BACKGROUND_IMAGES).map((backgroundRef) => ({
  backgroundType: "builtin",
  backgroundRef,
}));
