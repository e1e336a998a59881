import { Switch } from "react-native-paper";
import { SPACING } from "@/constants/theme";

/** The platform's switch in the theme's colour. `label` is read by screen readers only. */
export function AppSwitch({ label, value, onChange }) {
  // The native switch does not translate `aria-label`, as a View does.
  return (
    <Switch
      accessible
      accessibilityLabel={label}
      value={value}
      hitSlop={SPACING.md}
      onValueChange={onChange}
    />
  );
}
