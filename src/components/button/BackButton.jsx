import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "@/hooks/useTranslation";
import { IconButton } from "./IconButton";

const ICONS = { back: "chevron-left", close: "close" };

/** Leaves the screen. `variant` is "back" or "close". */
export function BackButton({ variant = "back" }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack() {
    // The second tap of a double tap arrives while the screen is animating out.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <IconButton icon={ICONS[variant]} label={t(`common.${variant}`)} onPress={goBack} />;
}
