import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { ICON_SIZES } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";

/** A decorative icon. `size` names one of ICON_SIZES and `color` a colour token. */
export function AppIcon({ name, size = "medium", color = "onSurface" }) {
  const { colors } = useAppTheme();

  return (
    <MaterialCommunityIcons aria-hidden name={name} size={ICON_SIZES[size]} color={colors[color]} />
  );
}
