import { useGoBack } from "@/hooks/useGoBack";
import { useTranslation } from "@/hooks/useTranslation";
import { IconButton } from "./IconButton";

const ICONS = { back: "chevron-left", close: "close" };

/** Leaves the screen. `variant` is "back" or "close". */
export function BackButton({ variant = "back" }) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return <IconButton icon={ICONS[variant]} label={t(`common.${variant}`)} onPress={goBack} />;
}
