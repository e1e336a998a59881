import { useNavigation } from "@react-navigation/native";
import { AppButton } from "@/components/button/AppButton";

export function LeaveButton({ label, variant = "neutral" }) {
  const navigation = useNavigation();

  return (
    <AppButton
      variant={variant}
      label={label}
      onPress={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
