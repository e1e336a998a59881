import { Appearance } from "react-native";

/** Applies the Appearance setting to native views: the keyboard, text menus, pickers and alerts. */
export function applyAppearance(appearance) {
  Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
}
