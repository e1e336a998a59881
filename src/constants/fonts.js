import { FONT_FAMILIES, WORDMARK_FONT_FAMILY } from "./theme";

export const FONT_ASSETS = {
  [FONT_FAMILIES[400]]: require("../../assets/fonts/PlusJakartaSans-Regular.ttf"),
  [FONT_FAMILIES[600]]: require("../../assets/fonts/PlusJakartaSans-SemiBold.ttf"),
  [FONT_FAMILIES[700]]: require("../../assets/fonts/PlusJakartaSans-Bold.ttf"),
  [FONT_FAMILIES[800]]: require("../../assets/fonts/PlusJakartaSans-ExtraBold.ttf"),
  [WORDMARK_FONT_FAMILY]: require("../../assets/fonts/Pacifico-Regular.ttf"),
};
