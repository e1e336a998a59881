import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppIcon } from "@/components/common/AppIcon";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { usePendingPhotoRecovery } from "@/hooks/capture/usePendingPhotoRecovery";
import { useTranslation } from "@/hooks/useTranslation";
import { BoardsScreen } from "@/screens/BoardsScreen";
import { LibraryScreen } from "@/screens/LibraryScreen";
import { SettingsScreen } from "@/screens/SettingsScreen";

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator();

function getTabOptions(title, icon) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <AppIcon
        name={focused ? icon : `${icon}-outline`}
        size="large"
        color={focused ? "primary" : "onSurfaceVariant"}
      />
    ),
  };
}

export function MainTabs() {
  const { t } = useTranslation();
  const { colors, typography } = useAppTheme();
  const insets = useSafeAreaInsets();
  usePendingPhotoRecovery();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelStyle: typography.captionStrong,
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: 2,
          // A selection shows its own toolbar.
          display: route.params?.isSelecting ? "none" : "flex",
        },
      })}
    >
      <Tabs.Screen
        name="Library"
        component={LibraryScreen}
        options={getTabOptions(t("tabs.library"), "view-grid")}
      />
      <Tabs.Screen
        name="Boards"
        component={BoardsScreen}
        options={getTabOptions(t("tabs.boards"), "fridge")}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={getTabOptions(t("tabs.settings"), "cog")}
      />
    </Tabs.Navigator>
  );
}
