export const ILLUSTRATIONS = {
  onboarding: require("../../assets/illustrations/onboarding.png"),
  collector: require("../../assets/illustrations/collector.png"),
  emptyLibrary: require("../../assets/illustrations/empty-library.png"),
  emptyBoards: require("../../assets/illustrations/empty-boards.png"),
  noMatches: require("../../assets/illustrations/no-matches.png"),
  captureTip: require("../../assets/illustrations/capture-tip.png"),
  permission: require("../../assets/illustrations/permission.png"),
  cloud: require("../../assets/illustrations/cloud.png"),
  offline: require("../../assets/illustrations/offline.png"),
  error: require("../../assets/illustrations/error.png"),
};
