import { ChipButton } from "@/components/button/ChipButton";

export function ChoiceChips({ labels, role = "checkbox", isChecked, onPress }) {
  return labels.map((label) => (
    <ChipButton
      key={label}
      role={role}
      aria-checked={isChecked(label)}
      label={label}
      icon={isChecked(label) && "check"}
      isActive={isChecked(label)}
      onPress={() => onPress(label)}
    />
  ));
}
