import { StyleSheet, View } from "react-native";
import { RADII } from "@/constants/theme";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { AppIcon } from "./AppIcon";

/** An icon on a tinted shape. `tone` is "primary" or "error"; `size` is "medium" or "large". */
export function IconBadge({ icon, tone = "primary", size = "medium" }) {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[`${tone}Container`] }]}>
      <AppIcon name={icon} size={size} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center" },
  medium: { width: 38, height: 38, borderRadius: RADII.control },
  large: { width: 56, height: 56, borderRadius: RADII.pill, alignSelf: "center" },
});
