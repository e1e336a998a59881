import { ChipButton } from "@/components/button/ChipButton";
import { ChipRow } from "@/components/input/ChipRow";
import { useTranslation } from "@/hooks/useTranslation";

export const TOOL_ICONS = { rectangle: "selection-drag", corners: "vector-square" };

export function MarkingTools({ disabled, onSelect }) {
  const { t } = useTranslation();

  return (
    <ChipRow>
      {Object.entries(TOOL_ICONS).map(([tool, icon]) => (
        <ChipButton
          key={tool}
          icon={icon}
          label={t(`marking.${tool}.title`)}
          disabled={disabled}
          onPress={() => onSelect(tool)}
        />
      ))}
    </ChipRow>
  );
}
