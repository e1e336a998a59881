import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAppTheme } from "@/contexts/AppThemeContext";
import { AdjustScreen } from "@/screens/AdjustScreen";
import { BoardEditorScreen } from "@/screens/BoardEditorScreen";
import { CaptureScreen } from "@/screens/CaptureScreen";
import { ImportScreen } from "@/screens/ImportScreen";
import { MagnetDetailScreen } from "@/screens/MagnetDetailScreen";
import { MagnetEditScreen } from "@/screens/MagnetEditScreen";
import { OnboardingScreen } from "@/screens/OnboardingScreen";
import { ReviewScreen } from "@/screens/ReviewScreen";
import { UpgradeScreen } from "@/screens/UpgradeScreen";
import { useSettingsStore } from "@/stores/settingsStore";
import { MainTabs } from "./MainTabs";

const Stack = createNativeStackNavigator();

// No screen is a native modal, because one would cover the sheets, dialogs and snackbar.
const SLIDE_UP = { animation: "slide_from_bottom", gestureEnabled: false };
// On these screens a drag near the edge edits the content.
const NO_SWIPE_BACK = { gestureEnabled: false };

export function RootNavigator() {
  const { navigationTheme } = useAppTheme();
  const onboardingCompleted = useSettingsStore((settings) => settings.onboardingCompleted);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboardingCompleted ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} />
            <Stack.Screen name="Capture" component={CaptureScreen} options={SLIDE_UP} />
            <Stack.Screen name="Review" component={ReviewScreen} options={NO_SWIPE_BACK} />
            <Stack.Screen name="Adjust" component={AdjustScreen} options={NO_SWIPE_BACK} />
            <Stack.Screen name="MagnetDetail" component={MagnetDetailScreen} />
            <Stack.Screen name="MagnetEdit" component={MagnetEditScreen} options={SLIDE_UP} />
            <Stack.Screen
              name="BoardEditor"
              component={BoardEditorScreen}
              options={NO_SWIPE_BACK}
            />
            <Stack.Screen name="Upgrade" component={UpgradeScreen} options={SLIDE_UP} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
        <Stack.Screen
          name="Import"
          component={ImportScreen}
          navigationKey={onboardingCompleted ? "settings" : "onboarding"}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
