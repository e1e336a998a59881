/** Returns the fill and border colours of an outlined control that is on or off. */
export function getToggleStyle(colors, isOn) {
  return isOn
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
}
