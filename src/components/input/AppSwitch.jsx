import { Switch } from "react-native-paper";
import { SPACING } from "@/constants/theme";

/** The platform's switch in the theme's colour. `label` is read by screen readers only. */
export function AppSwitch({ label, value, onChange }) {
  return <Switch aria-label={label} value={value} hitSlop={SPACING.md} onValueChange={onChange} />;
}
