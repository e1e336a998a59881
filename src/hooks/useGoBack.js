import { useNavigation } from "@react-navigation/native";

/** Returns `goBack()`, which does nothing once the screen is leaving, as in a double tap. */
export function useGoBack() {
  const navigation = useNavigation();

  return function goBack() {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
