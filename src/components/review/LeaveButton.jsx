import { AppButton } from "@/components/button/AppButton";
import { useGoBack } from "@/hooks/useGoBack";

export function LeaveButton({ label, variant = "neutral" }) {
  const goBack = useGoBack();

  return <AppButton variant={variant} label={label} onPress={goBack} />;
}
